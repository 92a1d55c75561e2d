// eslint-disable-next-line no-restricted-imports -- the one wrapper of the primitive
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';

import { useDirection } from '../hooks/useDirection';
import { colors, typography } from '../theme';
import type { TextVariant } from '../theme';

export const MAX_FONT_SCALE = 1.6;

const DEFAULT_COLORS: Partial<Record<TextVariant, string>> = {
  body: colors.body,
  metadata: colors.secondary,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  /** For authored text, whose language can differ from the app's: it sets its own direction. */
  isAuthored?: boolean;
}

export default function Text({
  variant = 'body',
  color,
  isCentered,
  isAuthored,
  style,
  ...props
}: TextProps) {
  const direction = useDirection();
  const writingDirection = isAuthored ? 'auto' : direction;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: color ?? DEFAULT_COLORS[variant] ?? colors.heading, writingDirection },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
