import type { LatLng, Position } from '../../../services/map';
import { getDistanceM, toLatLng } from '../../../utils/geo';

export const FOLLOW_ZOOM = 14.5;

/** The scale of 512-point tiles at zoom 0, on the equator. */
const METRES_PER_POINT = 78_271;
/** The smallest recorder map shows this far around the rider. */
const VISIBLE_RADIUS_POINTS = 60;

/** Keeps the nearest point of a route in view of a map that is centred on `rider`. */
export function getOffRouteZoom(rider: LatLng, routePositions: Position[]): number {
  const distanceM = routePositions.reduce(
    (nearestM, position) => Math.min(nearestM, getDistanceM(rider, toLatLng(position))),
    Infinity,
  );
  const radiusAtZoom0M =
    METRES_PER_POINT * Math.cos((rider.lat * Math.PI) / 180) * VISIBLE_RADIUS_POINTS;
  // In half steps, so that the map does not zoom at each fix.
  const zoom = Math.floor(2 * Math.log2(radiusAtZoom0M / distanceM)) / 2;
  return Math.max(0, Math.min(FOLLOW_ZOOM, zoom));
}
