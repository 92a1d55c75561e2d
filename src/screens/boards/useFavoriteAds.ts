import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { api } from '../../api/generated/endpoints';
import type { AdSummary } from '../../api/generated/endpoints';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ListSource } from '../../hooks/usePagedQuery';
import { useOperations } from '../../outbox/useOperations';
import { useAppDispatch, useAppSelector } from '../../stores/hooks';
import { prependPendingItems } from '../../utils/lists';
import { applyAdChanges } from './pendingAds';
import { useAdOperations } from './useAds';

/** An ad is marked on its detail screen, so the response cache has it without a connection. */
function useUnsentFavorites(): AdSummary[] {
  const dispatch = useAppDispatch();
  const changes = useOperations('setAdFavorite');
  const adIds = useMemo(
    () => changes.flatMap(({ args }) => (args.adFavoriteUpdate.isFavorite ? args.adId : [])),
    [changes],
  );

  useEffect(() => {
    const subscriptions = adIds.map((adId) => dispatch(api.endpoints.getAd.initiate({ adId })));
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [adIds, dispatch]);

  const ads = useAppSelector(
    (state) => adIds.flatMap((adId) => api.endpoints.getAd.select({ adId })(state).data ?? []),
    shallowEqual,
  );
  return ads.map((ad) => ({ ...ad, coverUrl: ad.photoUrls[0] ?? null }));
}

export function useFavoriteAds(): ListSource<AdSummary> {
  const source = usePagedQuery('listFavoriteAds', {});
  const operations = useAdOperations();
  const ads = prependPendingItems(useUnsentFavorites(), source.items);
  const items = ads && applyAdChanges(ads, operations).filter((ad) => ad.isFavorite !== false);
  return { ...source, items };
}
