import { skipToken } from '@reduxjs/toolkit/query';

import { isGone } from '../../api/errors';
import { useGetAdQuery } from '../../api/generated/endpoints';
import type { AdDetail, AdSummary, ListAdsApiArg } from '../../api/generated/endpoints';
import type { QueryResult } from '../../components/QueryScreen';
import { useMe } from '../../hooks/useMe';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ListSource } from '../../hooks/usePagedQuery';
import { useOperations } from '../../outbox/useOperations';
import { prependPendingItems } from '../../utils/lists';
import { applyAdChanges, buildPendingAd } from './pendingAds';
import type { AdOperations } from './pendingAds';

export function useAdOperations(): AdOperations {
  return {
    creations: useOperations('createAd'),
    updates: useOperations('updateAd'),
    statusChanges: useOperations('setAdStatus'),
    favoriteChanges: useOperations('setAdFavorite'),
    deletions: useOperations('deleteAd'),
  };
}

function usePendingAds(creations: AdOperations['creations']) {
  const me = useMe();
  return me ? creations.map((creation) => buildPendingAd(creation, me)) : [];
}

/** An ad from the server or from the outbox, with its unsent changes. */
export function useAd(adId: string | undefined): QueryResult<AdDetail> {
  const query = useGetAdQuery(adId ? { adId } : skipToken);
  const operations = useAdOperations();
  const pendingAd = usePendingAds(operations.creations).find(({ id }) => id === adId);
  const ad = (isGone(query.error) ? undefined : query.currentData) ?? pendingAd;
  return {
    ...query,
    currentData: ad && applyAdChanges([ad], operations)[0],
    error: ad ? undefined : query.error,
  };
}

/** Only the server can tell whether an ad matches a filter, so a filtered board has no new ads. */
export function useBoardAds(query: ListAdsApiArg, isFiltered: boolean): ListSource<AdSummary> {
  const source = usePagedQuery('listAds', query);
  const operations = useAdOperations();
  const pendingAds = usePendingAds(operations.creations.filter(({ error }) => !error)).filter(
    ({ board }) => board === query.board && !isFiltered,
  );
  const ads = prependPendingItems(pendingAds, source.items);
  const items = ads && applyAdChanges(ads, operations).filter(({ status }) => status === 'active');
  return { ...source, items };
}

export function useMyAds(): ListSource<AdSummary> {
  const source = usePagedQuery('listMyAds', {});
  const operations = useAdOperations();
  const ads = prependPendingItems(usePendingAds(operations.creations), source.items);
  return { ...source, items: ads && applyAdChanges(ads, operations) };
}
