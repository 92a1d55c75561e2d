import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Choices from '../../components/form/Choices';
import type { Choice } from '../../components/form/Choices';
import { getRegionChoices } from '../../components/form/commonChoices';
import Sheet from '../../components/overlays/Sheet';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { toggleFilter } from '../../utils/filters';
import { LENGTH_RANGES } from './routeFilters';
import type { RouteFilters, RouteLength } from './routeFilters';
import { getDifficultyChoices, getRidingTypeChoices } from './routeLabels';

interface RouteFilterSheetProps {
  initialFilters: RouteFilters;
  /** Called at each choice, so that dismissing the sheet loses none. */
  onChange: (filters: RouteFilters) => void;
  onClose: () => void;
}

export default function RouteFilterSheet({
  initialFilters,
  onChange,
  onClose,
}: RouteFilterSheetProps) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(initialFilters);
  const handleChange = (nextFilters: RouteFilters) => {
    setFilters(nextFilters);
    onChange(nextFilters);
  };
  const lengthChoices = (Object.keys(LENGTH_RANGES) as RouteLength[]).map((value) => ({
    value,
    label: t(`routes.lengths.${value}`),
  }));

  const renderFilter = <Name extends keyof RouteFilters>(
    name: Name,
    label: string,
    choices: Choice<NonNullable<RouteFilters[Name]>>[],
  ) => (
    <Section title={label}>
      <Choices
        label={label}
        choices={choices}
        tileColumnCount={name === 'type' ? choices.length : undefined}
        selectedValues={[filters[name] ?? null]}
        onPress={(value) => handleChange(toggleFilter(filters, name, value))}
      />
    </Section>
  );

  const footer = (
    <Row>
      <Button label={t('routes.filters.apply')} onPress={onClose} style={styles.apply} />
      <Button
        variant="outline"
        label={t('common.actions.clear')}
        onPress={() => handleChange({})}
      />
    </Row>
  );
  return (
    <Sheet title={t('routes.filters.title')} onDismiss={onClose} footer={footer}>
      {renderFilter('region', t('routes.fields.region'), getRegionChoices())}
      {renderFilter('difficulty', t('routes.fields.difficulty'), getDifficultyChoices())}
      {renderFilter('type', t('routes.fields.ridingType'), getRidingTypeChoices())}
      {renderFilter('length', t('routes.fields.length'), lengthChoices)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  apply: { flex: 1 },
});
