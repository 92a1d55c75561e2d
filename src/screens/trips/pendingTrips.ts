import type {
  Region,
  TripCreate,
  TripDetail,
  TripSummary,
  TripTotals,
  TripUpdate,
} from '../../api/generated/endpoints';
import type { Operation } from '../../outbox/operations';
import { computeAscentM } from '../../recording/ascent';
import { getTrackLengthM, splitSegments } from '../../utils/geo';
import { dedupeById } from '../../utils/lists';

export interface TripOperations {
  creations: Operation<'createTrip'>[];
  updates: Operation<'updateTrip'>[];
  deletions: Operation<'deleteTrip'>[];
}

/** A trip that the server has not received has no `user` and no `region` yet. */
type WithUnsentState<Trip extends TripDetail | TripSummary> = Omit<
  Trip,
  'user' | 'userId' | 'region'
> & {
  user?: Trip['user'];
  region?: Region;
  /** Its oldest unsent write, which holds any later ones. */
  operation?: Operation;
};

export type ListedTrip = WithUnsentState<TripSummary>;
export type ViewedTrip = WithUnsentState<TripDetail>;

type EditableTrip = Pick<ListedTrip, 'id' | 'title' | 'startedAt' | 'horseId' | 'operation'>;

export function measureTrip(trip: Pick<TripCreate, 'geometry' | 'segmentStartIndexes'>) {
  const segments = splitSegments(trip);
  return {
    distanceKm: Math.round(getTrackLengthM(segments)) / 1000,
    elevationM: computeAscentM(segments),
  };
}

export function toPendingTrip(operation: Operation<'createTrip'>): ViewedTrip & ListedTrip {
  const { tripCreate } = operation.args;
  return {
    routeId: null,
    horseId: null,
    visibility: 'private',
    photoUrls: [],
    participants: [],
    segmentStartIndexes: [0],
    ...tripCreate,
    ...measureTrip(tripCreate),
    coverUrl: tripCreate.photoUrls?.[0] ?? null,
    elevationProfile: [],
    publishedRouteId: null,
    hiddenAt: null,
    operation,
  };
}

function applyUpdate<Trip extends EditableTrip>(trip: Trip, update: TripUpdate): Trip {
  const { title, visibility, photoUrls, horseId, participants } = update;
  return {
    ...trip,
    title: title ?? trip.title,
    ...(visibility && { visibility }),
    ...(horseId !== undefined && { horseId }),
    ...(participants && { participants }),
    ...(photoUrls && { photoUrls, coverUrl: photoUrls[0] ?? null }),
  };
}

export function applyUpdates<Trip extends EditableTrip>(
  trip: Trip,
  updates: TripOperations['updates'],
): Trip {
  return updates
    .filter(({ entityId }) => entityId === trip.id)
    .reduce(
      (updated, operation) => ({
        ...applyUpdate(updated, operation.args.tripUpdate),
        operation: updated.operation ?? operation,
      }),
      trip,
    );
}

/** A trip whose deletion the server refused is shown again. */
function isBeingDeleted({ id }: EditableTrip, { deletions }: TripOperations): boolean {
  return deletions.some(({ entityId, error }) => entityId === id && !error);
}

/** Newest first. */
export function mergeTrips<Trip extends EditableTrip>(
  storedTrips: readonly Trip[],
  operations: TripOperations,
): (Trip | ListedTrip)[] {
  return dedupeById<Trip | ListedTrip>([...operations.creations.map(toPendingTrip), ...storedTrips])
    .filter((trip) => !isBeingDeleted(trip, operations))
    .map((trip) => applyUpdates(trip, operations.updates))
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
}

/** Adjusts the server's totals by the trips that `mergeTrips` added and removed. */
export function mergeTotals(
  totals: TripTotals,
  storedTrips: readonly ListedTrip[],
  mergedTrips: readonly ListedTrip[],
): TripTotals {
  const sumDifference = (getValue: (trip: ListedTrip) => number) =>
    mergedTrips.reduce((sum, trip) => sum + getValue(trip), 0) -
    storedTrips.reduce((sum, trip) => sum + getValue(trip), 0);
  return {
    tripCount: totals.tripCount + sumDifference(() => 1),
    distanceKm: Math.max(0, totals.distanceKm + sumDifference((trip) => trip.distanceKm)),
    durationS: totals.durationS + sumDifference((trip) => trip.durationS),
    elevationM: totals.elevationM + sumDifference((trip) => trip.elevationM ?? 0),
  };
}
