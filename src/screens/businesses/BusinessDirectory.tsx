import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import IconButton from '../../components/IconButton';
import { NearMeChip, NearMeNotice } from '../../components/NearMe';
import SearchField from '../../components/SearchField';
import { spacing } from '../../theme';
import { getBusinessTypeChoices } from './businessLabels';
import BusinessList from './BusinessList';
import BusinessMapView from './BusinessMapView';
import { useBusinessSearch } from './useBusinessSearch';

interface BusinessDirectoryActionsProps {
  isMapShown: boolean;
  onToggleMap: () => void;
}

/** The header buttons of a screen that shows a BusinessDirectory. */
export function BusinessDirectoryActions({
  isMapShown,
  onToggleMap,
}: BusinessDirectoryActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon={isMapShown ? 'list-outline' : 'map-outline'}
        label={t(isMapShown ? 'businesses.showList' : 'businesses.showMap')}
        onPress={onToggleMap}
      />
      <IconButton
        icon="add"
        label={t('businesses.add')}
        onPress={() => navigation.navigate('BusinessForm')}
      />
    </>
  );
}

export default function BusinessDirectory({ isMapShown }: { isMapShown: boolean }) {
  const { t } = useTranslation();
  const search = useBusinessSearch();
  const { searchText, nearMe, query, setType } = search;
  return (
    <>
      <SearchField
        value={searchText.text}
        onChange={searchText.setText}
        placeholder={t('businesses.search')}
        style={styles.search}
      />
      <ChipRow>
        <NearMeChip nearMe={nearMe} />
        {getBusinessTypeChoices().map(({ value, icon }) => (
          <Chip
            key={value}
            icon={icon}
            label={t(`businesses.filters.${value}`)}
            isSelected={query.type === value}
            onPress={() => setType(query.type === value ? undefined : value)}
          />
        ))}
      </ChipRow>
      <NearMeNotice nearMe={nearMe} />
      {isMapShown ? <BusinessMapView search={search} /> : <BusinessList search={search} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginTop: spacing.md, marginHorizontal: spacing.gutter },
});
