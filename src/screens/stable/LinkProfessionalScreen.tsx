import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type {
  BusinessSummary,
  BusinessType,
  HorseDetail,
  Stable,
} from '../../api/generated/endpoints';
import { zBusinessType } from '../../api/generated/schemas/zod.gen';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import List from '../../components/List';
import QueryScreen from '../../components/QueryScreen';
import Screen from '../../components/Screen';
import SearchField, { useSearchText } from '../../components/SearchField';
import Section from '../../components/Section';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { RootScreenProps } from '../../navigation/types';
import { colors, spacing } from '../../theme';
import LinkCandidateRow from './LinkCandidateRow';
import { isLinked, listKnownCandidates } from './linkCandidates';
import { useLinkProfessional } from './useLinkProfessional';
import { useHorse } from './useStable';

function LinkProfessional({ stable, horse }: { stable: Stable; horse: HorseDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const handleLink = useLinkProfessional(horse);
  const search = useSearchText();
  const [type, setType] = useState<BusinessType>();
  const listings = usePagedQuery('listBusinesses', { q: search.query, type });
  const knownCandidates = listKnownCandidates(stable.professionals, horse.id).filter(
    ({ role }) => !search.query && (!type || role === type),
  );

  const renderListing = ({ id, name, phone, type: role, serviceArea }: BusinessSummary) => {
    const candidate = { businessId: id, name, phone, role };
    return (
      <LinkCandidateRow
        {...candidate}
        serviceArea={serviceArea}
        isLinked={isLinked(stable.professionals, horse.id, candidate)}
        onLink={handleLink}
      />
    );
  };

  const header = (
    <View style={styles.header}>
      <Section title={t('stable.professionals.known')}>
        <View>
          {knownCandidates.map((link) => (
            <LinkCandidateRow key={link.id} {...link} isLinked={false} onLink={handleLink} />
          ))}
        </View>
      </Section>
      <Section title={t('stable.professionals.listings')} />
    </View>
  );
  const footer = (
    <Button
      variant="outline"
      icon="person-add-outline"
      label={t('stable.professionals.addContact')}
      onPress={() =>
        navigation.dispatch(StackActions.replace('ProfessionalContactForm', { horseId: horse.id }))
      }
    />
  );

  return (
    <Screen title={t('stable.professionals.linkTitle')} background={colors.card} footer={footer}>
      <SearchField
        value={search.text}
        onChange={search.setText}
        placeholder={t('businesses.search')}
        style={styles.search}
      />
      <ChipRow>
        <Chip label={t('common.all')} isSelected={!type} onPress={() => setType(undefined)} />
        {zBusinessType.options.map((option) => (
          <Chip
            key={option}
            label={t(`businesses.filters.${option}`)}
            isSelected={option === type}
            onPress={() => setType(option)}
          />
        ))}
      </ChipRow>
      <List
        source={listings}
        header={knownCandidates.length > 0 ? header : undefined}
        gap={0}
        paddingTop={spacing.xs}
        renderItem={renderListing}
        empty={{
          icon: 'search-outline',
          title: t('stable.professionals.noResults'),
          message: t('stable.professionals.noResultsMessage'),
        }}
      />
    </Screen>
  );
}

export default function LinkProfessionalScreen({ route }: RootScreenProps<'LinkProfessional'>) {
  const { t } = useTranslation();
  const query = useHorse(route.params.horseId);
  return (
    <QueryScreen query={query} title={t('stable.professionals.linkTitle')} skeleton="rows">
      {(data) => <LinkProfessional {...data} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
  header: { gap: spacing.section },
});
