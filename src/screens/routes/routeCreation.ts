import type { RouteCreate } from '../../api/generated/endpoints';
import { i18n } from '../../i18n';
import type { OperationRequest } from '../../outbox/operations';
import type { Track } from '../../utils/geo';

/** The server enforces the same minimum. */
export const MIN_ROUTE_DISTANCE_KM = 0.2;

/** The untrimmed track that a route is made from. */
export interface RouteSource extends Track {
  title: string;
  distanceKm: number;
  /** Set when the server already holds the track. */
  sentTripId?: string;
}

export function buildRouteCreation(routeCreate: RouteCreate): OperationRequest<'createRoute'> {
  return {
    endpoint: 'createRoute',
    args: { routeCreate },
    entityId: routeCreate.id,
    title: i18n.t('routes.operations.create', { title: routeCreate.title }),
    dependsOn: routeCreate.tripId ? [routeCreate.tripId] : [],
    mediaUrls: routeCreate.photoUrls,
    invalidates: ['trips', 'hazards'],
  };
}
