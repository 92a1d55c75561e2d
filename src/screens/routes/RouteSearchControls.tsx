import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { getRegionChoices } from '../../components/form/commonChoices';
import { NearMeChip, NearMeNotice } from '../../components/NearMe';
import { useOverlay } from '../../components/overlays/OverlayHost';
import SearchField from '../../components/SearchField';
import { useSavedRoutes } from '../../savedRoutes/useSavedRoutes';
import { spacing } from '../../theme';
import { countFilters, toggleFilter } from '../../utils/filters';
import RouteFilterSheet from './RouteFilterSheet';
import type { RouteSearch } from './useRouteSearch';

export default function RouteSearchControls({ search }: { search: RouteSearch }) {
  const { searchText, nearMe, filters, setFilters, isMineOnly, setIsMineOnly } = search;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const hasSavedRoutes = useSavedRoutes().length > 0;
  const filterCount = countFilters(filters);

  const handleFilterPress = () =>
    showOverlay((close) => (
      <RouteFilterSheet initialFilters={filters} onChange={setFilters} onClose={close} />
    ));

  return (
    <>
      <SearchField
        value={searchText.text}
        onChange={searchText.setText}
        placeholder={t('routes.search')}
        style={styles.search}
      />
      <ChipRow>
        <Chip
          icon="options-outline"
          label={
            filterCount > 0
              ? t('routes.filters.active', { total: filterCount })
              : t('common.actions.filter')
          }
          isSelected={filterCount > 0}
          onPress={handleFilterPress}
        />
        <NearMeChip nearMe={nearMe} />
        <Chip
          label={t('routes.mine')}
          isSelected={isMineOnly}
          onPress={() => setIsMineOnly(!isMineOnly)}
        />
        {hasSavedRoutes && (
          <Chip
            icon="download-outline"
            label={t('routes.saved.chip')}
            onPress={() => navigation.navigate('SavedRoutes')}
          />
        )}
        {getRegionChoices().map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={filters.region === value}
            onPress={() => setFilters(toggleFilter(filters, 'region', value))}
          />
        ))}
      </ChipRow>
      <NearMeNotice nearMe={nearMe} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginTop: spacing.md, marginHorizontal: spacing.gutter },
});
