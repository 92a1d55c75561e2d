import type { HorseDetail, HorseRide } from '../../api/generated/endpoints';
import { mergeTrips } from '../trips/pendingTrips';
import type { TripOperations } from '../trips/pendingTrips';

function sumDistanceKm(rides: readonly { distanceKm: number }[]): number {
  return rides.reduce((sum, { distanceKm }) => sum + distanceKm, 0);
}

/** The horse's recent rides and its totals, with unsent rides, edits and deletions applied. */
export function mergeHorseRides(
  horse: HorseDetail,
  recentRides: readonly HorseRide[],
  operations: TripOperations,
) {
  const isOwn = ({ horseId }: { horseId: string | null }) => horseId === horse.id;
  const storedRides = recentRides.filter(isOwn);
  const rides = mergeTrips(recentRides, operations).filter(isOwn);
  return {
    rides,
    rideCount: horse.rideCount + rides.length - storedRides.length,
    distanceKm: Math.max(0, horse.distanceKm + sumDistanceKm(rides) - sumDistanceKm(storedRides)),
  };
}
