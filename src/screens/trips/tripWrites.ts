import type { TripCreate, TripUpdate } from '../../api/generated/endpoints';
import { i18n } from '../../i18n';
import type { Operation } from '../../outbox/operations';
import type { Outbox } from '../../outbox/Outbox';
import type { RideSummary } from '../../recording/Ride';
import type { Position } from '../../services/map';
import { formatDate } from '../../utils/dates';
import type { ViewedTrip } from './pendingTrips';
import type { TripValues } from './TripFields';

export type RecordedTrip = Omit<TripCreate, keyof TripValues>;

export function getDefaultTitle(startedAt: string): string {
  const time = formatDate(startedAt, 'time');
  if (time < '04:00' || time >= '20:00') return i18n.t('trips.form.defaultTitle.night');
  if (time < '12:00') return i18n.t('trips.form.defaultTitle.morning');
  return i18n.t(`trips.form.defaultTitle.${time < '16:00' ? 'afternoon' : 'evening'}`);
}

/** Returns null for a ride without movement, which has no line to save. */
export function buildRecordedTrip(ride: RideSummary, segments: Position[][]): RecordedTrip | null {
  if (segments.length === 0) return null;
  let pointCount = 0;
  const segmentStartIndexes = segments.map(({ length }) => (pointCount += length) - length);
  return {
    id: ride.id,
    routeId: ride.routeId,
    startedAt: new Date(ride.startedAtMs).toISOString(),
    // The clock can be set back during a ride.
    endedAt: new Date(
      Math.max(ride.lastActiveAtMs, ride.startedAtMs + ride.durationMs),
    ).toISOString(),
    durationS: Math.floor(ride.durationMs / 1000),
    geometry: { type: 'LineString', coordinates: segments.flat() },
    segmentStartIndexes,
  };
}

function findOperations<Name extends 'createTrip' | 'updateTrip' | 'createHorse'>(
  outbox: Outbox,
  name: Name,
  id: string,
): Operation<Name>[] {
  return outbox
    .getOperations()
    .filter(({ endpoint, entityId }) => endpoint === name && entityId === id) as Operation<Name>[];
}

/** The server drops a horse that it does not know, so a trip waits for a new horse. */
function listDependencies(outbox: Outbox, horseId: string | null | undefined): string[] {
  return horseId && findOperations(outbox, 'createHorse', horseId).length > 0 ? [horseId] : [];
}

/** Replaces the trip's queued creation, if it has one. */
export function enqueueTripCreation(outbox: Outbox, tripCreate: TripCreate): Promise<void> {
  const { id, title, photoUrls } = tripCreate;
  return outbox.enqueue(
    {
      endpoint: 'createTrip',
      args: { tripCreate },
      entityId: id,
      title,
      mediaUrls: photoUrls,
      dependsOn: listDependencies(outbox, tripCreate.horseId),
    },
    findOperations(outbox, 'createTrip', id)[0]?.id,
  );
}

export async function enqueueTripUpdate(
  outbox: Outbox,
  trip: ViewedTrip,
  values: TripValues,
): Promise<void> {
  // A queued creation is edited too, so that the trip is never stored with the old visibility. The
  // update is still needed: the server ignores a replay, and may already have the first attempt.
  const [creation] = findOperations(outbox, 'createTrip', trip.id);
  if (creation) await enqueueTripCreation(outbox, { ...creation.args.tripCreate, ...values });

  const refused = findOperations(outbox, 'updateTrip', trip.id).find(({ error }) => error);
  const { photoUrls, ...otherValues } = values;
  const hasNewPhotos = refused || photoUrls.join() !== trip.photoUrls.join();
  const tripUpdate: TripUpdate = hasNewPhotos ? values : otherValues;
  await outbox.enqueue(
    {
      endpoint: 'updateTrip',
      args: { tripId: trip.id, tripUpdate },
      entityId: trip.id,
      title: values.title,
      mediaUrls: tripUpdate.photoUrls ?? [],
      dependsOn: listDependencies(outbox, values.horseId),
    },
    refused?.id,
  );
}

export function enqueueTripDeletion(outbox: Outbox, { id, title }: ViewedTrip): Promise<void> {
  return outbox.enqueue({
    endpoint: 'deleteTrip',
    args: { tripId: id },
    entityId: id,
    title,
    isDeletion: true,
  });
}
