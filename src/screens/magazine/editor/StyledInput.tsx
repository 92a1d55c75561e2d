import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Input from '../../../components/Input';
import type { InputProps } from '../../../components/Input';
import Text from '../../../components/Text';
import { colors, radii, sizes, spacing, typography } from '../../../theme';
import { applyTextChange, getPlainText, listRuns } from './styledText';
import type { StyledText } from './styledText';

// Text collapses a trailing empty line, on which the input has its caret.
const ZERO_WIDTH_SPACE = '\u200b';

interface StyledInputProps extends Omit<InputProps, 'value' | 'onChange' | 'onChangeText'> {
  value: StyledText;
  onChange: (value: StyledText) => void;
  isHeading: boolean;
  /** Return ends the editing, and the input starts one line high. */
  isSingleLine: boolean;
}

/** Edits plain text. Without the focus, formatted text covers the input and passes taps on. */
export default function StyledInput(props: StyledInputProps) {
  const { value, onChange, isHeading, isSingleLine, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  const variant = isHeading ? 'cardTitle' : 'body';
  const isFormattedShown = !isFocused && value.length > 0;
  return (
    <View style={isSingleLine ? styles.singleLine : styles.multiline}>
      <Input
        {...inputProps}
        multiline
        submitBehavior={isSingleLine ? 'blurAndSubmit' : 'newline'}
        value={getPlainText(value)}
        onChangeText={(text) => onChange(applyTextChange(value, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        frameStyle={StyleSheet.absoluteFill}
        style={[typography[variant], styles.input, value.length > 0 && styles.authored]}
      />
      {/* Always in the layout, so that the height does not change with the focus. */}
      <View aria-hidden style={[styles.formatted, !isFormattedShown && styles.transparent]}>
        <Text isAuthored variant={variant}>
          {listRuns(value).map(({ start, text, isBold, url }) => (
            <Text
              key={start}
              isAuthored
              variant={isBold ? 'cardTitle' : variant}
              color={url ? colors.accentText : undefined}
              style={!!url && styles.link}
            >
              {text}
            </Text>
          ))}
          {ZERO_WIDTH_SPACE}
        </Text>
      </View>
    </View>
  );
}

const VERTICAL_PADDING = 14;

const styles = StyleSheet.create({
  singleLine: { minHeight: sizes.input },
  multiline: { minHeight: 96 },
  input: { paddingVertical: VERTICAL_PADDING },
  // As in the formatted text, so that the focus does not move the lines to the other side.
  authored: { writingDirection: 'auto', textAlign: 'auto' },
  formatted: {
    flexGrow: 1,
    // Leaves the input's border visible.
    margin: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  transparent: { opacity: 0 },
  link: { textDecorationLine: 'underline' },
});
