import type { MapCluster } from '../api/generated/endpoints';
import { ISRAEL_BOUNDS } from '../config/map';
import type { Bounds, LatLng, MapCamera, MapMarker, Position } from '../services/map';
import { getBounds } from './geo';

const STEPS_PER_DEGREE = 100;
const NEAR_ME_ZOOM = 10;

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

/** Centres on the rider's position; without one, frames every cluster and line. */
export function getClusterCamera(
  position: LatLng | null,
  clusters: readonly MapCluster[] = [],
  linePositions: readonly Position[] = [],
): MapCamera {
  if (position) return { center: position, zoom: NEAR_ME_ZOOM };
  const corners = clusters.flatMap(({ bounds }) => [
    [bounds.west, bounds.south],
    [bounds.east, bounds.north],
  ]);
  return { bounds: getBounds([...corners, ...linePositions]) ?? ISRAEL_BOUNDS };
}

/** The marker of a single item has that item's id. */
export function buildClusterMarkers(
  kind: MapMarker['kind'],
  clusters: readonly MapCluster[] = [],
): MapMarker[] {
  return clusters.map(({ lat, lng, count, itemId }) => ({
    id: itemId ?? `${lat},${lng}`,
    kind,
    lat,
    lng,
    count,
  }));
}
