import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useGetHazardMapQuery, useListRouteHazardsQuery } from '../../api/generated/endpoints';
import type { Bounds, MapMarker } from '../../services/map';
import { toHazardMarker } from './presentation';

/** A marker's id is its report's id. */
export function useRouteHazardMarkers(routeId: string | null | undefined): MapMarker[] {
  const { currentData } = useListRouteHazardsQuery(routeId ? { routeId } : skipToken);
  return useMemo(() => currentData?.items.map(toHazardMarker) ?? [], [currentData]);
}

/** Keeps the previous markers while those of new `bounds` load. */
export function useMapHazardMarkers(bounds: Bounds | null): MapMarker[] {
  const { data } = useGetHazardMapQuery(bounds ?? skipToken);
  const items = bounds ? data?.items : undefined;
  return useMemo(() => items?.map(toHazardMarker) ?? [], [items]);
}
