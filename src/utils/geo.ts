import type { Bounds, LatLng, Position } from '../services/map';

/** The mean radius, which the server's distances use too. */
const EARTH_RADIUS_M = 6_371_008.8;

/** A track as the API holds it: one LineString, and the indexes at which recording resumed. */
export interface Track {
  geometry: { coordinates: Position[] } | null;
  segmentStartIndexes?: number[];
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toLatLng([lng = NaN, lat = NaN]: Position): LatLng {
  return { lat, lng };
}

/** The haversine distance. */
export function getDistanceM(from: LatLng, to: LatLng): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The gaps between segments are not counted. */
export function getTrackLengthM(segments: Position[][]): number {
  let lengthM = 0;
  for (const segment of segments) {
    const points = segment.map(toLatLng);
    points.forEach((point, index) => (lengthM += getDistanceM(points[index - 1] ?? point, point)));
  }
  return lengthM;
}

export function splitSegments({ geometry, segmentStartIndexes = [0] }: Track): Position[][] {
  if (!geometry) return [];
  return segmentStartIndexes
    .map((start, index) => geometry.coordinates.slice(start, segmentStartIndexes[index + 1]))
    .filter((segment) => segment.length > 0);
}

/** Returns null for an empty list. */
export function getBounds(positions: Position[]): Bounds | null {
  if (positions.length === 0) return null;
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const position of positions) {
    const { lat, lng } = toLatLng(position);
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}
