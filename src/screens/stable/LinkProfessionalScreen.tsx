import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { BusinessType, HorseDetail, Stable } from '../../api/generated/endpoints';
import { zBusinessType } from '../../api/generated/schemas/zod.gen';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import List from '../../components/List';
import ListRow from '../../components/ListRow';
import { useToast } from '../../components/overlays/ToastHost';
import QueryScreen from '../../components/QueryScreen';
import Screen from '../../components/Screen';
import SearchField, { useSearchText } from '../../components/SearchField';
import Section from '../../components/Section';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { colors, spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import { BUSINESS_TILES } from '../businesses/businessLabels';
import { isLinked, listKnownCandidates } from './linkCandidates';
import type { LinkCandidate } from './linkCandidates';
import { useHorse } from './useStable';
import { saveProfessional } from './writes';

function LinkProfessional({ stable, horse }: { stable: Stable; horse: HorseDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useRuntime();
  const toast = useToast();
  const search = useSearchText();
  const [type, setType] = useState<BusinessType>();
  const listings = usePagedQuery('listBusinesses', { q: search.query, type });
  const isSaving = useRef(false);
  const knownCandidates = listKnownCandidates(stable.professionals, horse.id).filter(
    ({ role }) => !search.query && (!type || role === type),
  );

  const handleLink = async ({ businessId, name, phone, role }: LinkCandidate) => {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      const body = { id: createUuid(), businessId, name, phone, role };
      await saveProfessional(outbox, horse, body, { isNew: true });
      toast.show(t('stable.professionals.linkedToast', { name }));
      navigation.goBack();
    } catch (cause) {
      isSaving.current = false;
      toast.showError(cause);
    }
  };

  const createListingHandler = ({ businessId }: LinkCandidate) =>
    businessId ? () => navigation.navigate('BusinessDetail', { businessId }) : undefined;

  const renderCandidate = (candidate: LinkCandidate, detail: string | false, key?: string) => (
    <ListRow
      key={key}
      title={candidate.name}
      subtitle={joinDetails(t(`businesses.types.${candidate.role}`), detail)}
      leading={<IconTile {...BUSINESS_TILES[candidate.role]} />}
      onPress={createListingHandler(candidate)}
      trailing={
        isLinked(stable.professionals, horse.id, candidate) ? (
          <Badge tone="green" icon="checkmark" label={t('stable.professionals.linked')} />
        ) : (
          <IconButton
            icon="add-circle"
            color={colors.accentText}
            label={t('stable.professionals.link', { name: candidate.name })}
            onPress={() => handleLink(candidate)}
          />
        )
      }
    />
  );

  const header = (
    <View style={styles.header}>
      <Section title={t('stable.professionals.known')}>
        <View>
          {knownCandidates.map((link) =>
            renderCandidate(
              link,
              !link.businessId && t('stable.professionals.privateContact'),
              link.id,
            ),
          )}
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
        renderItem={({ id, name, phone, type: role, serviceArea }) =>
          renderCandidate({ businessId: id, name, phone, role }, serviceArea)
        }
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
