import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AdBoard } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import Choices from '../../components/form/Choices';
import Sheet from '../../components/overlays/Sheet';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { toggleFilter } from '../../utils/filters';
import { AD_FILTER_NAMES, getFilterChoices } from './adFilters';
import type { AdFilterName, AdFilters } from './adFilters';

interface AdFilterSheetProps {
  board: AdBoard;
  initialFilters: AdFilters;
  /** Offers only this filter, and applies a choice at once. */
  onlyName?: AdFilterName;
  onClose: (filters?: AdFilters) => void;
}

export default function AdFilterSheet({
  board,
  initialFilters,
  onlyName,
  onClose,
}: AdFilterSheetProps) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(initialFilters);

  const renderChoices = (name: AdFilterName, onChange: (filters: AdFilters) => void) => (
    <Choices
      label={t(`boards.fields.${name}`)}
      choices={getFilterChoices(board, name)}
      selectedValues={[filters[name]]}
      onPress={(value) => onChange(toggleFilter(filters, name, value))}
    />
  );

  if (onlyName) {
    return (
      <Sheet title={t(`boards.fields.${onlyName}`)} onDismiss={onClose}>
        {renderChoices(onlyName, onClose)}
        <Button
          variant="outline"
          label={t('common.all')}
          onPress={() => onClose({ ...filters, [onlyName]: undefined })}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('boards.filters.title')} onDismiss={onClose}>
      {AD_FILTER_NAMES.map((name) => (
        <Section key={name} title={t(`boards.fields.${name}`)}>
          {renderChoices(name, setFilters)}
        </Section>
      ))}
      <Row>
        <Button
          label={t('boards.filters.apply')}
          onPress={() => onClose(filters)}
          style={styles.apply}
        />
        <Button variant="outline" label={t('common.actions.clear')} onPress={() => onClose({})} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  apply: { flex: 1 },
});
