import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AdBoard } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import ChoiceField from '../../components/form/ChoiceField';
import Choices from '../../components/form/Choices';
import { FieldError } from '../../components/form/Field';
import { useAppForm } from '../../components/form/useAppForm';
import Sheet from '../../components/overlays/Sheet';
import Row from '../../components/Row';
import Section from '../../components/Section';
import {
  adFilterSchema,
  ANY_PRICE,
  getFilterChoices,
  getPriceTexts,
  NO_FILTERS,
} from './adFilters';
import type { AdFilterName, AdFilters } from './adFilters';
import PriceRangeFields from './PriceRangeFields';

interface FilterSheetProps {
  board: AdBoard;
  filters: AdFilters;
  onClose: (filters?: AdFilters) => void;
}

/** Applies a choice at once. */
function ChoiceSheet({
  board,
  filters,
  name,
  onClose,
}: FilterSheetProps & { name: 'region' | 'category' }) {
  const { t } = useTranslation();
  const title = t(`boards.fields.${name}`);
  const applyChoice = (value: string | null) => onClose({ ...filters, [name]: value });
  return (
    <Sheet title={title} onDismiss={onClose}>
      <Choices
        label={title}
        choices={getFilterChoices(board, name)}
        selectedValues={[filters[name]]}
        onPress={(value) => applyChoice(value === filters[name] ? null : value)}
      />
      <Button variant="outline" label={t('common.all')} onPress={() => applyChoice(null)} />
    </Sheet>
  );
}

function FormSheet({
  board,
  filters,
  isPriceOnly,
  onClose,
}: FilterSheetProps & { isPriceOnly: boolean }) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: adFilterSchema,
    defaultValues: { ...filters, ...getPriceTexts(filters) },
    onSubmit: async (values) => onClose(values),
  });
  const priceFields = <PriceRangeFields board={board} form={form} />;

  const renderChoiceSection = (name: 'region' | 'category') => (
    <Section title={t(`boards.fields.${name}`)}>
      <ChoiceField
        isOptional
        isLabelHidden
        control={form.control}
        name={name}
        label={t(`boards.fields.${name}`)}
        choices={getFilterChoices(board, name)}
      />
    </Section>
  );

  const footer = (
    <>
      <FieldError message={form.errorMessage} />
      <Row>
        <Button label={t('boards.filters.apply')} onPress={form.submit} style={styles.apply} />
        <Button
          variant="outline"
          label={t('common.actions.clear')}
          onPress={() => onClose(isPriceOnly ? { ...filters, ...ANY_PRICE } : NO_FILTERS)}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      title={t(isPriceOnly ? 'boards.fields.price' : 'boards.filters.title')}
      onDismiss={onClose}
      footer={footer}
    >
      {isPriceOnly ? (
        priceFields
      ) : (
        <>
          <Section title={t('boards.fields.price')}>{priceFields}</Section>
          {renderChoiceSection('region')}
          {renderChoiceSection('category')}
        </>
      )}
    </Sheet>
  );
}

/** Offers every filter, or with `onlyName` that one. */
export default function AdFilterSheet({
  onlyName,
  ...props
}: FilterSheetProps & { onlyName?: AdFilterName }) {
  return onlyName === 'region' || onlyName === 'category' ? (
    <ChoiceSheet {...props} name={onlyName} />
  ) : (
    <FormSheet {...props} isPriceOnly={onlyName === 'price'} />
  );
}

const styles = StyleSheet.create({
  apply: { flex: 1 },
});
