import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useGetTripQuery } from '../../api/generated/endpoints';
import type { Region } from '../../api/generated/endpoints';
import type { QueryResult } from '../../components/QueryScreen';
import { useOperations } from '../../outbox/useOperations';
import type { Track } from '../../utils/geo';

/** The untrimmed track that a route is made from. */
export interface RouteSource extends Track {
  title: string;
  region?: Region;
  /** Set when the server already holds the track. */
  sentTripId?: string;
  publishedRouteId?: string | null;
}

/** One of the rider's trips, sent or not. */
export function useTripSource(tripId: string | null | undefined): QueryResult<RouteSource> {
  const query = useGetTripQuery(tripId ? { tripId } : skipToken);
  const sentTrip = query.currentData;
  const pendingTrip = useOperations('createTrip').find(({ entityId }) => entityId === tripId)?.args
    .tripCreate;
  const currentData = useMemo(
    () => (sentTrip ? { ...sentTrip, sentTripId: sentTrip.id } : pendingTrip),
    [pendingTrip, sentTrip],
  );
  return { ...query, currentData, error: pendingTrip ? undefined : query.error };
}
