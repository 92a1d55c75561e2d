import { skipToken } from '@reduxjs/toolkit/query';

import { isGone } from '../../api/errors';
import { useGetBusinessQuery } from '../../api/generated/endpoints';
import type { BusinessDetail } from '../../api/generated/endpoints';
import type { QueryResult } from '../../components/QueryScreen';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ListSource } from '../../hooks/usePagedQuery';
import { useOperations } from '../../outbox/useOperations';
import { prependPendingItems } from '../../utils/lists';
import { applyBusinessChanges, buildPendingBusiness } from './pendingBusinesses';
import type { BusinessOperations } from './pendingBusinesses';

export function useBusinessOperations(): BusinessOperations {
  return {
    creations: useOperations('createBusiness'),
    updates: useOperations('updateBusiness'),
    deletions: useOperations('deleteBusiness'),
  };
}

/** A listing from the server or from the outbox, with its unsent edits. */
export function useBusiness(businessId: string | undefined): QueryResult<BusinessDetail> {
  const query = useGetBusinessQuery(businessId ? { businessId } : skipToken);
  const operations = useBusinessOperations();
  const creation = operations.creations.find(({ entityId }) => entityId === businessId);
  const fetchedBusiness = isGone(query.error) ? undefined : query.currentData;
  const business = fetchedBusiness ?? (creation && buildPendingBusiness(creation));
  return {
    ...query,
    currentData: business && applyBusinessChanges([business], operations)[0],
    error: business ? undefined : query.error,
  };
}

export function useMyBusinesses(): ListSource<BusinessDetail> {
  const source = usePagedQuery('listMyBusinesses', {});
  const operations = useBusinessOperations();
  const items = prependPendingItems(operations.creations.map(buildPendingBusiness), source.items);
  return { ...source, items: items && applyBusinessChanges(items, operations) };
}
