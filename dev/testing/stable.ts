import { FakeApi } from './FakeApi';

export const HORSE = {
  id: '00000000-0000-4000-8000-0000000000a1',
  name: 'Caramel',
  sex: 'gelding',
  breed: null,
  birthYear: null,
  color: null,
  photoUrl: null,
  rideCount: 0,
  distanceKm: 0,
};

export function createCareRecord(fields = {}) {
  return {
    id: 'record',
    horseId: HORSE.id,
    type: 'shoeing',
    vaccine: null,
    date: '2026-12-31',
    nextDue: '2027-02-11',
    notes: '',
    performedBy: null,
    businessId: null,
    ...fields,
  };
}

export function createStable(fields = {}) {
  return { horses: [HORSE], careRecords: [], professionals: [], recentRides: [], ...fields };
}

export function createStableApi(fields = {}) {
  return new FakeApi().on('GET /stable', createStable(fields));
}

/** Sets the clock and leaves the timers real. */
export function freezeDate(instant) {
  const doNotFake = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'setImmediate'];
  jest.useFakeTimers({
    now: new Date(instant),
    doNotFake: [...doNotFake, 'clearImmediate', 'nextTick', 'queueMicrotask', 'performance'],
  });
}
