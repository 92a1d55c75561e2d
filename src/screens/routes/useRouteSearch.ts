import { useState } from 'react';

import { useSearchText } from '../../components/SearchField';
import { useNearMe } from '../../hooks/useNearMe';
import { useAppSelector } from '../../stores/hooks';
import { countFilters } from '../../utils/filters';
import { buildRouteQuery } from './routeFilters';
import type { RouteFilters } from './routeFilters';

export type RouteSearch = ReturnType<typeof useRouteSearch>;

/** What the rider is looking for. It is kept across the list and the map. */
export function useRouteSearch() {
  const accountId = useAppSelector((state) => state.session.accountId);
  const searchText = useSearchText();
  const nearMe = useNearMe();
  const [filters, setFilters] = useState<RouteFilters>({});
  const [isMineOnly, setIsMineOnly] = useState(false);
  const authorId = isMineOnly && accountId ? accountId : undefined;
  return {
    searchText,
    nearMe,
    filters,
    setFilters,
    isMineOnly,
    setIsMineOnly,
    query: { ...buildRouteQuery(filters), q: searchText.query, authorId },
    isFiltered: countFilters(filters) > 0 || !!searchText.query,
    clearFilters: () => {
      setFilters({});
      searchText.setText('');
    },
  };
}
