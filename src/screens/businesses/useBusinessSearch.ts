import { useState } from 'react';

import type { BusinessType } from '../../api/generated/endpoints';
import { useSearchText } from '../../components/SearchField';
import { useNearMe } from '../../hooks/useNearMe';

export type BusinessSearch = ReturnType<typeof useBusinessSearch>;

/** One search and one type filter, for both the list and the map. */
export function useBusinessSearch() {
  const searchText = useSearchText();
  const nearMe = useNearMe({ startsWhenAllowed: true });
  const [type, setType] = useState<BusinessType>();
  return {
    searchText,
    nearMe,
    setType,
    query: { type, q: searchText.query },
    isFiltered: !!type || !!searchText.query,
    clearFilters: () => {
      setType(undefined);
      searchText.setText('');
    },
  };
}
