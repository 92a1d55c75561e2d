import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zHorseSex } from '../../api/generated/schemas/zod.gen';
import ChoiceField from '../../components/form/ChoiceField';
import { getLevelChoices } from '../../components/form/commonChoices';
import TextField from '../../components/form/TextField';
import Section from '../../components/Section';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme';
import type { AdFormValues } from './adForm';

interface HorseFieldsProps<Output> {
  control: Control<AdFormValues, unknown, Output>;
}

export default function HorseFields<Output>({ control }: HorseFieldsProps<Output>) {
  const { t } = useTranslation();
  // A label that wraps would put the two inputs at different heights.
  const isSideBySide = !useIsNarrowLayout();
  return (
    <Section title={t('boards.form.horse')}>
      <View style={[styles.pair, isSideBySide && styles.row]}>
        <View style={isSideBySide && styles.column}>
          <TextField
            isOptional
            control={control}
            name="ageYears"
            label={t('boards.fields.age')}
            keyboardType="number-pad"
          />
        </View>
        <View style={isSideBySide && styles.column}>
          <TextField
            isOptional
            control={control}
            name="heightCm"
            label={t('boards.fields.height')}
            keyboardType="number-pad"
          />
        </View>
      </View>
      <TextField isOptional control={control} name="breed" label={t('boards.fields.breed')} />
      <ChoiceField
        isOptional
        control={control}
        name="sex"
        label={t('boards.fields.sex')}
        choices={zHorseSex.options.map((value) => ({ value, label: t(`stable.sexes.${value}`) }))}
      />
      <ChoiceField
        isOptional
        control={control}
        name="riderLevel"
        label={t('boards.fields.riderLevel')}
        choices={getLevelChoices()}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
