import { useTranslation } from 'react-i18next';

import type { EventType, Region } from '../../api/generated/endpoints';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Choices from '../../components/form/Choices';
import { getRegionChoices } from '../../components/form/commonChoices';
import { useOverlay } from '../../components/overlays/OverlayHost';
import Sheet from '../../components/overlays/Sheet';
import { getTypeChoices } from './presentation';

export interface EventFilters {
  type?: EventType;
  region?: Region;
  onlyInterested?: true;
}

interface EventFilterChipsProps {
  filters: EventFilters;
  onChange: (filters: EventFilters) => void;
}

export default function EventFilterChips({ filters, onChange }: EventFilterChipsProps) {
  const { t } = useTranslation();
  const showOverlay = useOverlay();
  const { type, region, onlyInterested } = filters;

  const handleRegionPress = async () => {
    const selection = await showOverlay<Region | 'all'>((close) => (
      <Sheet title={t('events.fields.region')} onDismiss={close}>
        <Choices<Region | 'all'>
          label={t('events.fields.region')}
          choices={[{ value: 'all', label: t('events.allRegions') }, ...getRegionChoices()]}
          selectedValues={[region ?? 'all']}
          onPress={close}
        />
      </Sheet>
    ));
    if (selection) onChange({ ...filters, region: selection === 'all' ? undefined : selection });
  };

  return (
    <ChipRow>
      <Chip
        icon="location-outline"
        label={region ? t(`common.regions.${region}`) : t('events.allRegions')}
        isSelected={!!region}
        onPress={handleRegionPress}
      />
      {getTypeChoices().map(({ value, label }) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          isSelected={value === type}
          onPress={() => onChange({ ...filters, type: value === type ? undefined : value })}
        />
      ))}
      <Chip
        role="checkbox"
        icon="star-outline"
        label={t('events.interested')}
        isSelected={onlyInterested}
        onPress={() => onChange({ ...filters, onlyInterested: onlyInterested ? undefined : true })}
      />
    </ChipRow>
  );
}
