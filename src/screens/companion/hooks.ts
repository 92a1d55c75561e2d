import { useEffect } from 'react';

import { isActive, type StoredLiveRide } from '../../companion/LiveRideStore';
import type { FollowStatus } from '../../companion/RouteFollower';
import { useObservable } from '../../hooks/useObservable';
import { useRuntime } from '../../hooks/useRuntime';
import { useSynchronization } from '../../hooks/useSynchronization';
import { useRouteHazards } from '../../savedRoutes/useSavedRoutes';
import { splitSegments } from '../../utils/geo';
import { useRoute } from '../routes/useRoute';
import { useRecorder } from '../trips/useRecorder';

export function useLiveRide(): StoredLiveRide {
  return useObservable(useRuntime().liveRide.store);
}

/** During a ride with no link and no alert, the map needs the space of the summary. */
export function useIsSafetyCollapsed(): boolean {
  const hasRide = useRecorder(({ ride }) => ride !== null);
  const liveRide = useLiveRide();
  return hasRide && !isActive(liveRide);
}

export function useFollowStatus(): FollowStatus {
  return useObservable(useRuntime().routeGuide);
}

export function useLiveRideSynchronization(): void {
  useSynchronization(useRuntime().liveRide);
}

/** Hands the ride's route, from wherever it is, to the guide. */
export function useRouteGuidance(): void {
  const { device, routeGuide } = useRuntime();
  const routeId = useRecorder(({ ride }) => ride?.routeId ?? undefined);
  const route = useRoute(routeId).currentData;
  const { hazards } = useRouteHazards(routeId);

  useEffect(() => {
    if (route) void routeGuide.setRoute(route.id, splitSegments(route), hazards);
  }, [hazards, route, routeGuide]);

  useEffect(() => {
    if (routeId) void device.pushScheduler.requestPermission();
  }, [device, routeId]);
}
