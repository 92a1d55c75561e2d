import { useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AdBoard } from '../../api/generated/endpoints';
import Chip from '../../components/Chip';
import TextField from '../../components/form/TextField';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { spacing } from '../../theme';
import { ANY_PRICE, describePriceRange, getPriceTexts, PRICE_PRESETS } from './adFilters';
import type { AdFilters, AdFilterValues } from './adFilters';

const BOUND_NAMES = ['minPrice', 'maxPrice'] as const;

interface PriceRangeFieldsProps {
  board: AdBoard;
  form: UseFormReturn<AdFilterValues, unknown, AdFilters>;
}

/** A free minimum and maximum, and presets that fill them in. */
export default function PriceRangeFields({ board, form }: PriceRangeFieldsProps) {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = form;
  const values = useWatch({ control });

  const setBounds = (texts: ReturnType<typeof getPriceTexts>) => {
    BOUND_NAMES.forEach((name) => setValue(name, texts[name]));
    clearErrors();
  };

  return (
    <>
      <View style={styles.bounds}>
        {BOUND_NAMES.map((name) => (
          <View key={name} style={styles.bound}>
            <TextField
              control={control}
              name={name}
              label={t(`boards.prices.${name}`)}
              keyboardType="number-pad"
              leading={<Text variant="section">₪</Text>}
            />
          </View>
        ))}
      </View>
      <Row wraps role="radiogroup" aria-label={t('boards.fields.price')}>
        {PRICE_PRESETS[board].map((preset, index) => {
          const texts = getPriceTexts(preset);
          const isSelected = BOUND_NAMES.every((name) => values[name] === texts[name]);
          return (
            <Chip
              key={index}
              role="radio"
              label={describePriceRange(preset)}
              isSelected={isSelected}
              onPress={() => setBounds(isSelected ? getPriceTexts(ANY_PRICE) : texts)}
            />
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bounds: { flexDirection: 'row', gap: spacing.md },
  bound: { flex: 1 },
});
