import { createRoute, ROUTE_ID } from '../../dev/testing/routeFactories';
import { flushPromises, startRuntime } from '../../dev/testing/startRuntime';
import { signOut } from '../stores/signOut';

async function startWithStore() {
  const app = await startRuntime();
  return { ...app, store: app.runtime.savedRoutes, maps: app.device.offlineMaps };
}

async function saveRoute(store) {
  await store.save(createRoute());
  await flushPromises();
}

async function startWithFailedDownload() {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = await startWithStore();
  app.maps.failsDownloads = true;
  await saveRoute(app.store);
  return app;
}

/** Suspends the next download at 40%, and returns the function that completes it. */
function suspendDownload(maps) {
  const { promise, resolve } = createDeferred();
  const downloadRegion = maps.downloadRegion.bind(maps);
  maps.downloadRegion = async (id, bounds, onProgress) => {
    onProgress(0.4);
    await promise;
    return downloadRegion(id, bounds, onProgress);
  };
  return resolve;
}

function createDeferred() {
  let resolve;
  return { promise: new Promise((settle) => (resolve = settle)), resolve };
}

afterEach(() => jest.restoreAllMocks());

it('downloads the map with a margin around the track', async () => {
  const { store, maps } = await startWithStore();

  await saveRoute(store);

  expect([...maps.regions.values()]).toMatchObject([{ west: 34.99, east: 35.01, south: 31.99 }]);
});

it('reports the progress of the download', async () => {
  const { store, maps } = await startWithStore();
  suspendDownload(maps);

  await saveRoute(store);

  expect(store.getMapProgress(ROUTE_ID)).toBe(0.4);
});

it('keeps the track after a failed download', async () => {
  const { store } = await startWithFailedDownload();

  expect(store.find(ROUTE_ID).mapSizeBytes).toBeNull();
});

it('completes a failed download on a retry', async () => {
  const { store, maps } = await startWithFailedDownload();

  maps.failsDownloads = false;
  await store.downloadMap(ROUTE_ID);

  expect(store.find(ROUTE_ID).mapSizeBytes).toBe(4_000_000);
});

it('saves nothing when the storage is full', async () => {
  const { store, device } = await startWithStore();
  device.files.isFull = true;

  await expect(store.save(createRoute())).rejects.toThrow('ENOSPC');

  expect(store.getAll()).toEqual([]);
});

it('keeps both of two concurrent updates across a restart', async () => {
  const { store, restart } = await startWithStore();
  await saveRoute(store);

  await Promise.all([
    store.update(ROUTE_ID, { hazards: [{ id: 'gate' }] }),
    store.update(ROUTE_ID, { route: createRoute({ title: 'Renamed' }) }),
  ]);

  expect((await restart()).runtime.savedRoutes.getAll()).toMatchObject([
    { hazards: [{ id: 'gate' }], route: { title: 'Renamed' } },
  ]);
});

it('leaves no region when a route is removed during its download', async () => {
  const { store, maps } = await startWithStore();
  const completeDownload = suspendDownload(maps);
  await saveRoute(store);

  await store.remove(ROUTE_ID);
  completeDownload();
  await flushPromises();

  expect(maps.regions.size).toBe(0);
  expect(store.getAll()).toEqual([]);
});

it('O5: deletes the routes and their regions at sign-out', async () => {
  const { store, maps, runtime } = await startWithStore();
  await saveRoute(store);

  await runtime.store.dispatch(signOut());

  expect(maps.regions.size).toBe(0);
  expect(store.getAll()).toEqual([]);
});
