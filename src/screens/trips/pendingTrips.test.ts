import { createStoredTrip, createTripInput } from '../../../dev/testing/trips';
import { mergeTotals, mergeTrips } from './pendingTrips';

const NO_OPERATIONS = { creations: [], updates: [], deletions: [] };
const CREATION = { entityId: 'trip-1', args: { tripCreate: createTripInput() } };
const OLDER_TRIP = createStoredTrip({
  id: 'older',
  startedAt: '2027-01-01T06:00:00Z',
  distanceKm: 10,
});

function listIds(storedTrips, operations) {
  return mergeTrips(storedTrips, { ...NO_OPERATIONS, ...operations }).map(({ id }) => id);
}

it('R1: measures a queued trip without its pause', () => {
  expect(mergeTrips([], { ...NO_OPERATIONS, creations: [CREATION] })[0].distanceKm).toBe(0.222);
});

it('lists a trip once while it is both queued and stored', () => {
  const ids = listIds([createStoredTrip(), OLDER_TRIP], { creations: [CREATION] });
  expect(ids).toEqual(['trip-1', 'older']);
});

it('hides a trip whose deletion is queued', () => {
  expect(listIds([OLDER_TRIP], { deletions: [{ entityId: 'older' }] })).toEqual([]);
});

it('applies queued edits in order', () => {
  const updates = [{ title: 'First', visibility: 'friends' }, { title: 'Second' }].map(
    (tripUpdate) => ({ entityId: 'older', args: { tripUpdate } }),
  );
  expect(mergeTrips([OLDER_TRIP], { ...NO_OPERATIONS, updates })).toMatchObject([
    { title: 'Second', visibility: 'friends' },
  ]);
});

it('adds queued trips to the totals and subtracts deleted ones', () => {
  const operations = {
    ...NO_OPERATIONS,
    creations: [CREATION],
    deletions: [{ entityId: 'older' }],
  };
  const totals = { tripCount: 30, distanceKm: 100, durationS: 9000, elevationM: 500 };
  expect(mergeTotals(totals, [OLDER_TRIP], mergeTrips([OLDER_TRIP], operations))).toEqual({
    tripCount: 30,
    distanceKm: expect.closeTo(90.222),
    durationS: 9000,
    elevationM: 500,
  });
});
