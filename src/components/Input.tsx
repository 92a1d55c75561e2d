import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';

import { useDirection } from '../hooks/useDirection';
import { colors, radii, sizes, spacing, tones, typography } from '../theme';
import { MAX_FONT_SCALE } from './Text';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  /** For phone numbers, addresses and links, which read left to right in Hebrew too. */
  isLtr?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
}

export default function Input({
  leading,
  trailing,
  hasError,
  isLtr,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const appDirection = useDirection();
  const direction = isLtr ? 'ltr' : appDirection;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.frame,
        isFocused && styles.focused,
        hasError && inputStyles.invalid,
        frameStyle,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, styles[direction], style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

/** Shared with the fields that look like an input but open a picker. */
export const inputStyles = StyleSheet.create({
  frame: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: tones.red.text },
});

const styles = StyleSheet.create({
  // A phone otherwise aligns an input by its own language, its keyboard or the first letter.
  /* eslint-disable no-restricted-syntax -- unlike Text, TextInput does not swap sides in RTL */
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  /* eslint-enable no-restricted-syntax */
  focused: { borderColor: colors.heading },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.heading,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
