import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { EMERGENCY_NUMBERS } from '../../config/emergency';
import type { EmergencyNumber } from '../../config/emergency';
import { colors, radii, spacing } from '../../theme';

const PALETTES = {
  onDistress: {
    selected: { text: colors.distress, fill: colors.card, border: colors.card },
    other: { text: colors.onDark, fill: colors.transparent, border: colors.onDark },
  },
  onPage: {
    selected: { text: colors.heading, fill: colors.accent, border: colors.accent },
    other: { text: colors.heading, fill: colors.card, border: colors.border },
  },
};

interface NumberPickerProps {
  value: EmergencyNumber;
  onChange: (number: EmergencyNumber) => void;
  palette: keyof typeof PALETTES;
}

export default function NumberPicker({ value, onChange, palette }: NumberPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('distress.numberLabel')} style={styles.group}>
      {EMERGENCY_NUMBERS.map((number) => {
        const { text, fill, border } = PALETTES[palette][number === value ? 'selected' : 'other'];
        const service = t(`distress.services.${number}`);
        return (
          <Touchable
            key={number}
            role="radio"
            aria-label={`${service} ${number}`}
            aria-checked={number === value}
            onPress={() => onChange(number)}
            style={[styles.option, { backgroundColor: fill, borderColor: border }]}
          >
            <Text variant="header" color={text} maxFontSizeMultiplier={1.3}>
              {number}
            </Text>
            <Text variant="label" color={text} isCentered maxFontSizeMultiplier={1.3}>
              {service}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: 64,
    paddingVertical: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
