import type { RouteCluster, RouteMap } from '../../api/generated/endpoints';
import { ISRAEL_BOUNDS } from '../../config/map';
import type { Bounds, MapMarker } from '../../services/map';
import { getBounds } from '../../utils/geo';

const STEPS_PER_DEGREE = 100;

function snapCoordinate(degrees: number, round: (value: number) => number, limit: number): number {
  return Math.max(-limit, Math.min(limit, round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE));
}

/** Rounds outwards, so that a small pan repeats a request, and clamps to what the API accepts. */
export function snapBounds({ west, south, east, north }: Bounds): Bounds {
  return {
    west: snapCoordinate(west, Math.floor, 180),
    south: snapCoordinate(south, Math.floor, 90),
    east: snapCoordinate(east, Math.ceil, 180),
    north: snapCoordinate(north, Math.ceil, 90),
  };
}

/** Frames every start, and the whole of each line that the response holds. */
export function getResultBounds({ clusters, routes }: RouteMap): Bounds {
  const corners = clusters.flatMap(({ bounds }) => [
    [bounds.west, bounds.south],
    [bounds.east, bounds.north],
  ]);
  const linePositions = routes.flatMap(({ geometry }) => geometry.coordinates);
  return getBounds([...corners, ...linePositions]) ?? ISRAEL_BOUNDS;
}

/** The marker of a single route has that route's id. */
export function buildClusterMarkers(clusters: readonly RouteCluster[]): MapMarker[] {
  return clusters.map(({ lat, lng, count, routeId }) => ({
    id: routeId ?? `${lat},${lng}`,
    kind: 'route',
    lat,
    lng,
    count,
  }));
}
