import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSearchDomainsQuery } from '../../api/generated/endpoints';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import EmptyState from '../../components/EmptyState';
import type { EmptyStateProps } from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import List from '../../components/List';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SearchField, { useSearchText } from '../../components/SearchField';
import Section from '../../components/Section';
import Skeleton from '../../components/Skeleton';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { colors, spacing } from '../../theme';
import { LIST_ENDPOINTS, SEARCH_DOMAINS, SearchRow } from './searchDomains';
import type { SearchDomain } from './searchDomains';

interface ResultsProps {
  q: string;
  empty: EmptyStateProps;
}

function AllResults({
  q,
  empty,
  onSeeAll,
}: ResultsProps & { onSeeAll: (domain: SearchDomain) => void }) {
  const { t } = useTranslation();
  const { currentData: results, error, refetch } = useSearchDomainsQuery({ q });
  if (!results) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton shape="plainRows" />;
  }
  const matchedDomains = SEARCH_DOMAINS.filter((domain) => results[domain].items.length > 0);
  if (matchedDomains.length === 0) return <EmptyState {...empty} />;
  return matchedDomains.map((domain) => {
    const { items, nextCursor } = results[domain];
    const seeAll = { label: t('common.actions.seeAll'), onPress: () => onSeeAll(domain) };
    return (
      <Section
        key={domain}
        title={t(`home.search.domains.${domain}`)}
        action={nextCursor ? seeAll : undefined}
      >
        <View style={styles.rows}>
          {items.map((item) => (
            <SearchRow
              key={item.id}
              domain={domain}
              item={item}
              hasDivider={item !== items.at(-1)}
            />
          ))}
        </View>
      </Section>
    );
  });
}

function DomainResults({ q, empty, domain }: ResultsProps & { domain: SearchDomain }) {
  const source = usePagedQuery(LIST_ENDPOINTS[domain], { q });
  return (
    <List
      source={source}
      renderItem={(item) => <SearchRow domain={domain} item={item} hasDivider />}
      empty={empty}
      gap={0}
      paddingTop={0}
    />
  );
}

export default function SearchScreen() {
  const { t } = useTranslation();
  const { text, setText, query } = useSearchText();
  const [domain, setDomain] = useState<SearchDomain>();
  const empty: EmptyStateProps = {
    icon: 'search-outline',
    title: t('home.search.emptyTitle'),
    message: t('home.search.emptyMessage'),
    action: domain
      ? { label: t('home.search.searchAll'), onPress: () => setDomain(undefined) }
      : { label: t('common.actions.clearSearch'), onPress: () => setText('') },
  };

  return (
    <Screen title={t('home.search.title')} background={colors.card}>
      <SearchField
        value={text}
        onChange={setText}
        placeholder={t('home.search.fieldLabel')}
        autoFocus
        style={styles.field}
      />
      <ChipRow>
        {[undefined, ...SEARCH_DOMAINS].map((value) => (
          <Chip
            key={value ?? 'all'}
            role="radio"
            label={t(value ? `home.search.domains.${value}` : 'common.all')}
            isSelected={value === domain}
            onPress={() => setDomain(value)}
          />
        ))}
      </ChipRow>
      {query && domain ? (
        // The key remounts the list, because each domain calls a different query hook.
        <DomainResults key={domain} q={query} empty={empty} domain={domain} />
      ) : (
        <ScrollContent keyboardDismissMode="on-drag">
          {query ? (
            <AllResults q={query} empty={empty} onSeeAll={setDomain} />
          ) : (
            <EmptyState
              icon="search-outline"
              region="north"
              title={t('home.search.startTitle')}
              message={t('home.search.startMessage')}
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.md, marginHorizontal: spacing.gutter },
  rows: { marginTop: -spacing.sm },
});
