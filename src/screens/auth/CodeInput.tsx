import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import Text from '../../components/Text';
import { useDirection } from '../../hooks/useDirection';
import { colors, radii, spacing, tones } from '../../theme';

export const CODE_LENGTH = 6;
// Room for a pasted code with spaces or bidi marks around its digits.
const MAX_PASTE_LENGTH = 200;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

export default function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const isRtl = useDirection() === 'rtl';

  const handleChangeText = (text: string) => {
    const digits = text.replace(/\D/g, '');
    // Typing or pasting after a refused code replaces it.
    const startIndex = hasError && digits.length > CODE_LENGTH ? CODE_LENGTH : 0;
    onChange(digits.slice(startIndex, startIndex + CODE_LENGTH));
  };

  return (
    <CodeField
      aria-label={t('auth.code.label')}
      value={code}
      onChangeText={handleChangeText}
      cellCount={CODE_LENGTH}
      maxLength={MAX_PASTE_LENGTH}
      autoFocus
      keyboardType="number-pad"
      textContentType="oneTimeCode"
      autoComplete="one-time-code"
      // Digits read left to right in Hebrew too.
      rootStyle={[styles.row, isRtl && styles.reversedRow]}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.cell,
            isFocused && styles.focused,
            !!symbol && styles.filled,
            hasError && styles.invalid,
          ]}
        >
          <Text variant="title">{symbol}</Text>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  reversedRow: { flexDirection: 'row-reverse' },
  cell: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.heading },
  filled: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  invalid: { borderColor: tones.red.text, backgroundColor: tones.red.tint },
});
