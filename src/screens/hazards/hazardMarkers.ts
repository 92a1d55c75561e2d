import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useGetHazardMapQuery } from '../../api/generated/endpoints';
import { useRouteHazards } from '../../savedRoutes/useSavedRoutes';
import type { Bounds, MapMarker } from '../../services/map';
import { toHazardMarker } from './presentation';

/** About 80 km. In a wider view, hazards would cover the routes. */
const MAX_VIEW_SPAN_DEGREES = 0.75;

/** A marker's id is its report's id. */
export function useRouteHazardMarkers(routeId: string | undefined): MapMarker[] {
  const { hazards } = useRouteHazards(routeId);
  return useMemo(() => hazards?.map(toHazardMarker) ?? [], [hazards]);
}

/** Keeps the previous markers while those of new `bounds` load. */
export function useMapHazardMarkers(bounds: Bounds): MapMarker[] {
  const isZoomedIn = bounds.north - bounds.south <= MAX_VIEW_SPAN_DEGREES;
  const { data } = useGetHazardMapQuery(isZoomedIn ? bounds : skipToken);
  const items = isZoomedIn ? data?.items : undefined;
  return useMemo(() => items?.map(toHazardMarker) ?? [], [items]);
}
