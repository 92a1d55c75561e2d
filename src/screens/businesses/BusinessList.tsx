import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '../../components/EmptyState';
import List from '../../components/List';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { spacing } from '../../theme';
import BusinessCard from './BusinessCard';
import { applyBusinessChanges } from './pendingBusinesses';
import { useBusinessOperations } from './useBusinesses';
import type { BusinessSearch } from './useBusinessSearch';

export default function BusinessList({ search }: { search: BusinessSearch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const operations = useBusinessOperations();
  const { position } = search.nearMe;
  const nearest = usePagedQuery(
    'listBusinesses',
    { ...search.query, ...position },
    { skip: !position },
  );
  // With no signal in a new place, only the list by name can be in the cache.
  const isByName = !position || (!!nearest.error && !nearest.items);
  const byName = usePagedQuery('listBusinesses', search.query, { skip: !isByName });
  const source = isByName ? byName : nearest;

  const empty: EmptyStateProps = search.isFiltered
    ? {
        icon: 'search-outline',
        title: t('businesses.noMatches.title'),
        message: t('businesses.noMatches.message'),
        action: { label: t('businesses.noMatches.action'), onPress: search.clearFilters },
      }
    : {
        icon: 'horseshoe',
        title: t('businesses.empty.title'),
        message: t('businesses.empty.message'),
        action: {
          label: t('businesses.add'),
          icon: 'add',
          onPress: () => navigation.navigate('BusinessForm'),
        },
      };

  return (
    <List
      // A new search starts at the top.
      key={JSON.stringify([search.query, position])}
      source={{
        ...source,
        items: source.items && applyBusinessChanges(source.items, operations),
        refetch: () => Promise.all([nearest.refetch(), byName.refetch()]),
      }}
      paddingTop={0}
      gap={spacing.sm}
      empty={empty}
      renderItem={(business) => <BusinessCard business={business} />}
    />
  );
}
