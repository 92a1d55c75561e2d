import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AdBoard } from '../../api/generated/endpoints';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import type { EmptyStateProps } from '../../components/EmptyState';
import { useOverlay } from '../../components/overlays/OverlayHost';
import SearchField, { useSearchText } from '../../components/SearchField';
import { spacing } from '../../theme';
import { AD_FILTER_NAMES, buildAdQuery, describeFilter, NO_FILTERS } from './adFilters';
import type { AdFilterName, AdFilters } from './adFilters';
import AdFilterSheet from './AdFilterSheet';
import AdGrid from './AdGrid';
import { BOARD_ICONS } from './adLabels';
import { useBoardAds } from './useAds';

export default function AdBoardView({ board }: { board: AdBoard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const searchText = useSearchText();
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = { ...buildAdQuery(board, filters), q: searchText.query };
  const isFiltered = Object.values(filters).some((value) => value !== null) || !!query.q;
  const source = useBoardAds(query, isFiltered);

  const openFilterSheet = async (onlyName?: AdFilterName) => {
    const chosenFilters = await showOverlay<AdFilters>((close) => (
      <AdFilterSheet board={board} filters={filters} onlyName={onlyName} onClose={close} />
    ));
    if (chosenFilters) setFilters(chosenFilters);
  };

  const clearFilters = () => {
    setFilters(NO_FILTERS);
    searchText.setText('');
  };

  const empty: EmptyStateProps = isFiltered
    ? {
        icon: 'search-outline',
        title: t('boards.noMatches.title'),
        message: t('boards.noMatches.message'),
        action: { label: t('boards.noMatches.action'), onPress: clearFilters },
      }
    : {
        icon: BOARD_ICONS[board],
        title: t(`boards.${board}.empty`),
        message: t('boards.emptyMessage'),
        action: {
          label: t('boards.add'),
          icon: 'add',
          onPress: () => navigation.navigate('AdForm', { board }),
        },
      };

  return (
    <>
      <SearchField
        value={searchText.text}
        onChange={searchText.setText}
        placeholder={t(`boards.${board}.search`)}
        style={styles.search}
      />
      <ChipRow>
        <Chip icon="options-outline" label={t('common.actions.filter')} onPress={openFilterSheet} />
        {AD_FILTER_NAMES.map((name) => {
          const description = describeFilter(board, filters, name);
          return (
            <Chip
              key={name}
              label={description ?? t(`boards.fields.${name}`)}
              isSelected={!!description}
              onPress={() => openFilterSheet(name)}
            />
          );
        })}
      </ChipRow>
      {/* A new search starts at the top. */}
      <AdGrid key={JSON.stringify(query)} source={source} empty={empty} paddingTop={0} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginTop: spacing.md, marginHorizontal: spacing.gutter },
});
