import type { RouteCreate } from '../../api/generated/endpoints';
import { i18n } from '../../i18n';
import type { OperationRequest } from '../../outbox/operations';
import { getTrackLengthM, splitSegments } from '../../utils/geo';
import type { Track } from '../../utils/geo';

export const MIN_ROUTE_DISTANCE_KM = 0.2;

/** Rounded to a metre, as on the server. */
export function getSourceDistanceKm(track: Track): number {
  return Math.round(getTrackLengthM(splitSegments(track))) / 1000;
}

export function buildRouteCreation(routeCreate: RouteCreate): OperationRequest<'createRoute'> {
  return {
    endpoint: 'createRoute',
    args: { routeCreate },
    entityId: routeCreate.id,
    title: i18n.t('routes.operations.create', { title: routeCreate.title }),
    dependsOn: routeCreate.tripId ? [routeCreate.tripId] : [],
    mediaUrls: routeCreate.photoUrls,
    invalidates: ['trips'],
  };
}
