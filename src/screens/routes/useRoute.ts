import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { isGone } from '../../api/errors';
import { useGetRouteQuery } from '../../api/generated/endpoints';
import type { RouteDetail } from '../../api/generated/endpoints';
import type { QueryResult } from '../../components/QueryScreen';
import { useMe } from '../../hooks/useMe';
import type { Operation } from '../../outbox/operations';
import { useOperations } from '../../outbox/useOperations';
import { useSavedCopy } from '../../savedRoutes/useSavedRoutes';
import { useTrip } from '../trips/useTrip';
import { applyRouteUpdates, buildPendingRoute } from './pendingRoutes';
import type { RouteView } from './pendingRoutes';

export interface RouteResult extends QueryResult<RouteView> {
  /** The server's current copy, without unsent edits. */
  fetchedRoute: RouteDetail | undefined;
  /** Set until the route has reached the server. */
  creation: Operation<'createRoute'> | undefined;
  /** The server no longer shows the route, and `currentData` is the saved copy. */
  isWithdrawn: boolean;
}

export function usePendingRoute(creation: Operation<'createRoute'> | undefined) {
  const me = useMe();
  const fields = creation?.args.routeCreate;
  const trip = useTrip(fields?.tripId ?? undefined).currentData;
  return useMemo(() => {
    const track = fields?.geometry ? { ...fields, geometry: fields.geometry } : trip;
    return creation && buildPendingRoute(creation, track, me);
  }, [creation, fields, me, trip]);
}

/** A route from wherever it is: the server or its cache, the saved routes, or the outbox. */
export function useRoute(routeId: string | undefined): RouteResult {
  const query = useGetRouteQuery(routeId ? { routeId } : skipToken);
  const fetchedRoute = isGone(query.error) ? undefined : query.currentData;
  const savedRoute = useSavedCopy(routeId, 'route', fetchedRoute);
  const creation = useOperations('createRoute').find(({ entityId }) => entityId === routeId);
  const pendingRoute = usePendingRoute(creation);
  const updates = useOperations('updateRoute');

  const route = fetchedRoute ?? savedRoute ?? pendingRoute;
  const currentData = useMemo(() => route && applyRouteUpdates(route, updates), [route, updates]);
  return {
    currentData,
    // A route that was just sent has a 404 from before, until its refetch ends.
    error: currentData || query.isFetching ? undefined : query.error,
    isUninitialized: query.isUninitialized,
    refetch: query.refetch,
    fetchedRoute,
    creation: fetchedRoute ? undefined : creation,
    isWithdrawn: !!savedRoute && isGone(query.error),
  };
}
