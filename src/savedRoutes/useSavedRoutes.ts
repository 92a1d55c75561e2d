import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useSyncExternalStore } from 'react';

import { useListRouteHazardsQuery } from '../api/generated/endpoints';
import type { RouteHazard } from '../api/generated/endpoints';
import { useRuntime } from '../hooks/useRuntime';
import type { SavedRoute } from './SavedRouteStore';

export function useSavedRoutes(): readonly SavedRoute[] {
  const { savedRoutes } = useRuntime();
  return useSyncExternalStore(savedRoutes.subscribe, savedRoutes.getAll);
}

export function useSavedRoute(routeId: string | undefined): SavedRoute | undefined {
  return useSavedRoutes().find(({ id }) => id === routeId);
}

export function useMapProgress(routeId: string): number | null {
  const { savedRoutes } = useRuntime();
  return useSyncExternalStore(savedRoutes.subscribe, () => savedRoutes.getMapProgress(routeId));
}

/** Copies `fetchedValue` into the saved route, if there is one, and returns the saved value. */
export function useSavedCopy<Name extends 'route' | 'hazards'>(
  routeId: string | undefined,
  name: Name,
  fetchedValue: SavedRoute[Name] | undefined,
): SavedRoute[Name] | undefined {
  const { savedRoutes } = useRuntime();
  const savedValue = useSavedRoute(routeId)?.[name];
  const isSaved = savedValue !== undefined;
  useEffect(() => {
    if (!routeId || !isSaved || !fetchedValue) return;
    savedRoutes
      .update(routeId, { [name]: fetchedValue })
      .catch((error) => console.warn(`Field ${name} of saved route ${routeId} is stale`, error));
  }, [fetchedValue, isSaved, name, routeId, savedRoutes]);
  return savedValue;
}

/** The open hazards along a route, fetched or saved. `hazards` is undefined while unknown. */
export function useRouteHazards(routeId: string | undefined): {
  hazards: RouteHazard[] | undefined;
  isError: boolean;
} {
  const { currentData, isError } = useListRouteHazardsQuery(routeId ? { routeId } : skipToken);
  const saved = useSavedCopy(routeId, 'hazards', currentData?.items);
  return { hazards: currentData?.items ?? saved ?? undefined, isError };
}
