import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { getRegionChoices } from '../../components/form/commonChoices';
import SearchField from '../../components/SearchField';
import { spacing } from '../../theme';
import type { DirectoryFilter } from './useDirectoryFilter';

interface DirectoryControlsProps {
  filter: DirectoryFilter;
  subject: 'groups' | 'friends';
  /** Chips that replace the regions in the user's own list. */
  children?: ReactNode;
}

export default function DirectoryControls({ filter, subject, children }: DirectoryControlsProps) {
  const { t } = useTranslation();
  const regionChips = getRegionChoices().map(({ value, label }) => (
    <Chip
      key={value}
      label={label}
      isSelected={filter.region === value}
      onPress={() => filter.setRegion(filter.region === value ? undefined : value)}
    />
  ));
  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={filter.text}
          onChange={filter.setText}
          placeholder={t(`community.${subject}.search`)}
        />
      </View>
      <ChipRow>
        <Chip
          label={t(`community.${subject}.mine`)}
          isSelected={!filter.isDiscovering}
          onPress={filter.showMine}
        />
        <Chip
          icon="compass-outline"
          label={t(`community.${subject}.discover`)}
          isSelected={filter.isDiscovering}
          onPress={filter.showAll}
        />
        {filter.isDiscovering ? regionChips : children}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
