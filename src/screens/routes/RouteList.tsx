import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '../../components/EmptyState';
import List from '../../components/List';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { Operation } from '../../outbox/operations';
import { useOperations } from '../../outbox/useOperations';
import { dedupeById } from '../../utils/lists';
import { applyPendingChanges, applyRouteUpdates } from './pendingRoutes';
import RouteCard from './RouteCard';
import type { RouteSearch } from './useRouteSearch';
import { usePendingRoute } from './useRoute';

function PendingRouteCard({ creation }: { creation: Operation<'createRoute'> }) {
  const route = usePendingRoute(creation);
  const updates = useOperations('updateRoute');
  return route && <RouteCard route={applyRouteUpdates(route, updates)} />;
}

export default function RouteList({ search }: { search: RouteSearch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = usePagedQuery('listRoutes', { ...search.query, ...search.nearMe.position });
  const creations = useOperations('createRoute');
  const updates = useOperations('updateRoute');
  const deletions = useOperations('deleteRoute');

  // Only the server can tell whether a route matches a search.
  const pendingItems = search.isFiltered
    ? []
    : creations.map((creation) => ({ id: creation.entityId, creation })).reverse();
  const sentItems = applyPendingChanges(source.items ?? [], updates, deletions);
  const items = dedupeById([...pendingItems, ...sentItems]);

  const empty: EmptyStateProps = search.isFiltered
    ? {
        icon: 'search-outline',
        title: t('routes.noMatches.title'),
        message: t('routes.noMatches.message'),
        action: { label: t('routes.noMatches.action'), onPress: search.clearFilters },
      }
    : {
        icon: 'trail-sign-outline',
        region: 'north',
        title: t(search.isMineOnly ? 'routes.empty.mineTitle' : 'routes.empty.title'),
        message: t('routes.empty.message'),
        action: {
          label: t('routes.record'),
          icon: 'play',
          onPress: () => navigation.navigate('Recorder'),
        },
      };

  return (
    <List
      // A new search starts at the top.
      key={JSON.stringify([search.query, search.nearMe.position])}
      source={{ ...source, items: source.items || items.length > 0 ? items : undefined }}
      skeleton="cards"
      paddingTop={0}
      empty={empty}
      renderItem={(item) =>
        'creation' in item ? (
          <PendingRouteCard key={item.id} creation={item.creation} />
        ) : (
          <RouteCard route={item} />
        )
      }
    />
  );
}
