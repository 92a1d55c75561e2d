import type { Fix } from '../services/location';
import type { LatLng } from '../services/map';
import { getDistanceM } from '../utils/geo';

/** GPS spoofing in the region places receivers at these airports, with a good reported accuracy. */
const SPOOFING_TARGETS: LatLng[] = [
  { lat: 33.821, lng: 35.488 }, // Beirut
  { lat: 30.122, lng: 31.406 }, // Cairo
  { lat: 31.723, lng: 35.993 }, // Amman
  { lat: 0, lng: 0 }, // Reported by a receiver that has no solution.
];
const SPOOFING_RADIUS_M = 15_000;

/** 180 km/h, so that a rider who travels by road stays plausible. */
const MAX_SPEED_MPS = 50;

function hasTrustedCoordinates(fix: Fix): boolean {
  return (
    Math.abs(fix.lat) <= 90 &&
    Math.abs(fix.lng) <= 180 &&
    SPOOFING_TARGETS.every((target) => getDistanceM(fix, target) > SPOOFING_RADIUS_M)
  );
}

function isReachable(fix: Fix, reference: Fix): boolean {
  const elapsedS = Math.abs(fix.timestampMs - reference.timestampMs) / 1000;
  const toleranceM = fix.accuracyM + reference.accuracyM;
  return getDistanceM(reference, fix) <= MAX_SPEED_MPS * elapsedS + toleranceM;
}

/**
 * False for a fix at a spoofing target, or one that is too far from `lastTrustedFix` for the time
 * between them. It does not judge accuracy: a coarse fix is still worth sending in an emergency.
 */
export function isPlausibleFix(fix: Fix, lastTrustedFix: Fix | null = null): boolean {
  return hasTrustedCoordinates(fix) && (!lastTrustedFix || isReachable(fix, lastTrustedFix));
}
