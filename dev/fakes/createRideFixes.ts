import type { Fix } from '../../src/services/location';
import type { LatLng } from '../../src/services/map';

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

/** Open country in the Menashe hills. */
export const DEFAULT_POSITION: LatLng = { lat: 32.59, lng: 35.06 };

export interface RideOptions {
  distanceM: number;
  start?: LatLng;
  startedAtMs?: number;
  stepM?: number;
  speedMps?: number;
}

/** Fixes along a line due north, whose length is `distanceM`. */
export function createRideFixes({
  distanceM,
  start = DEFAULT_POSITION,
  startedAtMs = Date.now(),
  stepM = 25,
  speedMps = 2.5,
}: RideOptions): Fix[] {
  return Array.from({ length: Math.ceil(distanceM / stepM) + 1 }, (_, index) => {
    const offsetM = Math.min(index * stepM, distanceM);
    return {
      lat: start.lat + offsetM / METRES_PER_DEGREE_OF_LATITUDE,
      lng: start.lng,
      accuracyM: 5,
      altitudeM: 200 + 20 * Math.sin(offsetM / 400),
      timestampMs: startedAtMs + Math.round((offsetM / speedMps) * 1000),
    };
  });
}
