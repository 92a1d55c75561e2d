// eslint-disable-next-line no-restricted-imports -- the one wrapper of the primitive
import { StyleSheet, Text as NativeText } from 'react-native';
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
  /** For a paragraph whose language can differ from the app's: it sets its own alignment. */
  isAuthored?: boolean;
}

/** False for an English sentence with a long Hebrew name, and for a line of isolated parts. */
function isHebrewText(content: unknown): boolean {
  if (typeof content !== 'string' || /^\P{L}*[a-z]|\u2068/iu.test(content)) return false;
  return (content.match(/[א-ת]/g)?.length ?? 0) > (content.match(/[a-z]/gi)?.length ?? 0);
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
      // On a phone, only View translates aria-live.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: color ?? DEFAULT_COLORS[variant] ?? colors.heading, writingDirection },
        !isAuthored && direction === 'ltr' && isHebrewText(props.children) && styles.hebrewInLtr,
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A Hebrew name or title is punctuated and truncated as Hebrew, but lines up with its row.
  // eslint-disable-next-line no-restricted-syntax -- applied in LTR only, where left never swaps
  hebrewInLtr: { writingDirection: 'rtl', textAlign: 'left' },
});
