import { useOperations } from '../../outbox/useOperations';
import type { ViewedTrip } from './pendingTrips';

/** The id of the route made from `trip`, also while that route is still in the outbox. */
export function usePublishedRouteId(trip: ViewedTrip | undefined): string | undefined {
  const creation = useOperations('createRoute').find(
    ({ args }) => trip && args.routeCreate.tripId === trip.id,
  );
  return creation?.entityId ?? trip?.publishedRouteId ?? undefined;
}
