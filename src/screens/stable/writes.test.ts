import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { createCareRecord, createStable, HORSE } from '../../../dev/testing/stable';
import { flushPromises, startRuntime } from '../../../dev/testing/startRuntime';
import { createTripInput } from '../../../dev/testing/trips';
import { enqueueTripCreation } from '../trips/tripWrites';
import { mergeStable } from './changes';
import { mergeHorseRides } from './horseRides';
import { deleteCareRecord, deleteHorse, saveCareRecord, saveHorse } from './writes';

const RECORDS_ROUTE = `POST /horses/${HORSE.id}/care-records`;
const NEW = { isNew: true };

async function startOffline(api = new FakeApi()) {
  const app = await startRuntime({ api });
  app.setOnline(false);
  const { outbox } = app.runtime;
  return { ...app, outbox };
}

/** `POST /horses` is answered when the returned function is called. */
function delayHorseResponse(api) {
  let sendResponse;
  api.on('POST /horses', () => new Promise((resolve) => (sendResponse = resolve)));
  return async () => {
    sendResponse(HORSE);
    await flushPromises();
  };
}

it('O4: sends a care record only after its horse, across a restart', async () => {
  const { api, outbox, restart } = await startOffline(new FakeApi().on(RECORDS_ROUTE, {}));
  const respondToHorse = delayHorseResponse(api);
  await saveHorse(outbox, HORSE.id, HORSE, NEW);
  await saveCareRecord(outbox, HORSE, 'record', createCareRecord(), NEW);

  (await restart()).setOnline(true);
  await flushPromises();
  expect(api.getRequests(RECORDS_ROUTE)).toHaveLength(0);
  await respondToHorse();

  expect(api.getRequests(RECORDS_ROUTE)).toHaveLength(1);
});

it('sends a ride only after its new horse', async () => {
  const { api, outbox, setOnline } = await startOffline();
  const respondToHorse = delayHorseResponse(api);
  await saveHorse(outbox, HORSE.id, HORSE, NEW);
  await enqueueTripCreation(outbox, createTripInput({ horseId: HORSE.id }));

  setOnline(true);
  await flushPromises();
  expect(api.getRequests('POST /trips')).toHaveLength(0);
  await respondToHorse();

  expect(api.getRequests('POST /trips')).toHaveLength(1);
});

it('drops the unsent records of a deleted horse and keeps its ride', async () => {
  const { outbox } = await startOffline();
  await saveHorse(outbox, HORSE.id, HORSE, NEW);
  await saveCareRecord(outbox, HORSE, 'record', createCareRecord(), NEW);
  await enqueueTripCreation(outbox, createTripInput({ horseId: HORSE.id }));

  await deleteHorse(outbox, HORSE);

  const endpoints = outbox.getOperations().map(({ endpoint }) => endpoint);
  expect(endpoints).toEqual(['createTrip', 'deleteHorse']);
});

it('replaces a refused create with its edit', async () => {
  const api = new FakeApi().on('POST /horses', replyWithError(422, 'invalid_input'));
  const { outbox, setOnline } = await startOffline(api);
  await saveHorse(outbox, HORSE.id, HORSE, NEW);
  setOnline(true);
  await flushPromises();
  setOnline(false);

  await saveHorse(outbox, HORSE.id, { ...HORSE, name: 'Luna' });

  expect(outbox.getOperations()).toMatchObject([
    { endpoint: 'createHorse', args: { horseCreate: { name: 'Luna' } }, error: null },
  ]);
});

it('shows a horse that was added and then renamed before any sync', async () => {
  const { outbox } = await startOffline();
  await saveHorse(outbox, HORSE.id, HORSE, NEW);

  await saveHorse(outbox, HORSE.id, { ...HORSE, name: 'Luna' });

  expect(mergeStable(undefined, outbox.getOperations()).horses).toEqual([
    { ...HORSE, name: 'Luna' },
  ]);
});

it('shows a record once when the server has it and it is still queued', async () => {
  const { outbox } = await startOffline();

  await saveCareRecord(outbox, HORSE, 'record', createCareRecord(), NEW);

  const stored = createStable({ careRecords: [createCareRecord()] });
  expect(mergeStable(stored, outbox.getOperations()).careRecords).toHaveLength(1);
});

it('hides a record whose deletion is unsent', async () => {
  const { outbox } = await startOffline();

  await deleteCareRecord(outbox, createCareRecord());

  const stored = createStable({ careRecords: [createCareRecord()] });
  expect(mergeStable(stored, outbox.getOperations()).careRecords).toEqual([]);
});

it('moves the distance of a ride whose horse was changed offline', () => {
  const ride = { id: 'trip', horseId: 'other', startedAt: '2027-01-01T06:00:00Z', distanceKm: 4 };
  const updates = [{ entityId: 'trip', args: { tripUpdate: { horseId: HORSE.id } } }];

  const totals = mergeHorseRides({ ...HORSE, rideCount: 9, distanceKm: 50 }, [ride], {
    creations: [],
    updates,
    deletions: [],
  });

  expect(totals).toMatchObject({ rideCount: 10, distanceKm: 54 });
});
