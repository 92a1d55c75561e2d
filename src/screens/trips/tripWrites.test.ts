import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { flushPromises, startRuntime } from '../../../dev/testing/startRuntime';
import { createStoredTrip, createTripInput } from '../../../dev/testing/trips';
import {
  buildRecordedTrip,
  enqueueTripCreation,
  enqueueTripUpdate,
  getDefaultTitle,
} from './tripWrites';

const RIDE = {
  id: 'ride',
  routeId: null,
  startedAtMs: 0,
  lastActiveAtMs: 720_000,
  durationMs: 120_500,
};
const VALUES = { title: 'Carmel', visibility: 'private', photoUrls: [] };

it.each([
  ['2027-01-10T04:30:00Z', 'Morning ride'],
  ['2027-01-10T10:00:00Z', 'Afternoon ride'],
  ['2027-07-10T13:00:00Z', 'Evening ride'],
  ['2027-01-10T22:30:00Z', 'Night ride'],
])('titles a ride at %s by Israel time: %s', async (startedAt, expectedTitle) => {
  await startRuntime();
  expect(getDefaultTitle(startedAt)).toBe(expectedTitle);
});

it('R1: marks the index at which each segment starts', () => {
  const segments = [3, 2, 4].map((length) => Array(length).fill([35, 32]));
  expect(buildRecordedTrip(RIDE, segments).segmentStartIndexes).toEqual([0, 3, 5]);
});

it('never ends a trip before its start when the clock was set back', () => {
  const trip = buildRecordedTrip({ ...RIDE, lastActiveAtMs: -5000 }, [Array(2).fill([35, 32])]);
  expect(trip.endedAt).toBe('1970-01-01T00:02:00.500Z');
});

it('queues one creation for a ride that is saved twice', async () => {
  const { runtime, setOnline } = await startRuntime();
  setOnline(false);
  await enqueueTripCreation(runtime.outbox, createTripInput());
  await enqueueTripCreation(runtime.outbox, createTripInput());
  expect(runtime.outbox.getOperations()).toHaveLength(1);
});

it('never uploads as public a queued trip that was made private', async () => {
  const api = new FakeApi().on('POST /trips', createStoredTrip());
  const { runtime, setOnline } = await startRuntime({ api });
  setOnline(false);
  const trip = createTripInput({ visibility: 'public' });
  await enqueueTripCreation(runtime.outbox, trip);
  await enqueueTripUpdate(runtime.outbox, trip, VALUES);
  setOnline(true);
  await flushPromises();
  expect(api.getRequests('POST /trips').map(({ body }) => body.visibility)).toEqual(['private']);
});

it('replaces an edit that the server refused', async () => {
  const api = new FakeApi().on('PATCH /trips/trip-1', replyWithError(422, 'invalid_input'));
  const { runtime, setOnline } = await startRuntime({ api });
  await enqueueTripUpdate(runtime.outbox, createStoredTrip(), { ...VALUES, title: 'Refused' });
  await flushPromises();
  setOnline(false);
  await enqueueTripUpdate(runtime.outbox, createStoredTrip(), VALUES);
  expect(runtime.outbox.getOperations()).toMatchObject([{ title: 'Carmel', error: null }]);
});
