import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../theme';
import Icon from './Icon';
import type { IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { text: colors.heading, fill: colors.accent, border: colors.accent },
  outline: { text: colors.heading, fill: colors.card, border: colors.heading },
  dark: { text: colors.onDark, fill: colors.dark, border: colors.dark },
  outlineOnDark: { text: colors.onDark, fill: colors.transparent, border: colors.onDark },
  danger: { text: colors.onDark, fill: tones.red.text, border: tones.red.text },
  link: { text: colors.accentText, fill: colors.transparent, border: colors.transparent },
  dangerLink: { text: tones.red.text, fill: colors.transparent, border: colors.transparent },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  style,
}: ButtonProps) {
  const { text, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={text} />
      ) : (
        icon && <Icon name={icon} size={20} color={text} />
      )}
      <Text
        variant={isCompact ? 'cardTitle' : 'section'}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.largeTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
