import { createPhoto } from '../../dev/fakes/FakeMediaService';
import { replyWithError } from '../../dev/testing/FakeApi';
import { createTokens, flushPromises, startRuntime } from '../../dev/testing/startRuntime';
import { storeLocalMedia } from '../media/localMedia';
import { signOut } from '../stores/signOut';

const OTHER_ACCOUNT_ID = '00000000-0000-4000-8000-000000000002';

function createTripRequest(id, fields = {}) {
  return {
    endpoint: 'createTrip',
    args: { tripCreate: { id, ...fields } },
    entityId: id,
    title: id,
  };
}

function createRouteRequest(tripId) {
  const args = { routeCreate: { id: 'route', tripId } };
  return { endpoint: 'createRoute', args, entityId: 'route', dependsOn: [tripId], title: 'route' };
}

async function enqueueTripWithPhoto(runtime, id) {
  const photoUrls = [await storeLocalMedia(runtime, createPhoto())];
  await runtime.outbox.enqueue({ ...createTripRequest(id, { photoUrls }), mediaUrls: photoUrls });
}

function listSentTripIds(api) {
  return api.getRequests('POST /trips').map(({ body }) => body.id);
}

async function startApp({ isOnline = true } = {}) {
  const app = await startRuntime();
  app.api.on('POST /trips', {}).on('POST /routes', {}).on('POST /media', { url: '/media/a.jpg' });
  app.setOnline(isOnline);
  return app;
}

beforeEach(() => jest.useFakeTimers());

it('sends an operation queued offline when the connection returns', async () => {
  const { runtime, api, setOnline } = await startApp({ isOnline: false });
  await runtime.outbox.enqueue(createTripRequest('a'));

  setOnline(true);
  await flushPromises();

  expect([listSentTripIds(api), runtime.outbox.getOperations()]).toEqual([['a'], []]);
});

it('O3: keeps 3 MB of queued tracks intact across a restart', async () => {
  const { runtime, restart } = await startApp({ isOnline: false });
  const coordinates = Array.from({ length: 45_000 }, (_, index) => [
    35.123456,
    32 + index / 1e6,
    120.5,
  ]);
  for (const id of ['a', 'b', 'c'])
    await runtime.outbox.enqueue(createTripRequest(id, { coordinates }));

  const { api, setOnline } = await restart();
  setOnline(true);
  await flushPromises();

  const expectedText = JSON.stringify(coordinates);
  const areIntact = api
    .getRequests('POST /trips')
    .map(({ body }) => JSON.stringify(body.coordinates) === expectedText);
  expect(areIntact).toEqual([true, true, true]);
});

it('rejects an operation that cannot be stored', async () => {
  const { runtime, device } = await startApp();
  device.files.isFull = true;

  await expect(runtime.outbox.enqueue(createTripRequest('a'))).rejects.toThrow('ENOSPC');
});

it('holds an operation while the entity it depends on has failed', async () => {
  const { runtime, api } = await startApp();
  api.on('POST /trips', replyWithError(422, 'invalid_input'));

  await runtime.outbox.enqueue(createTripRequest('a'));
  await runtime.outbox.enqueue(createRouteRequest('a'));
  await flushPromises();

  expect(api.getRequests('POST /routes')).toEqual([]);
});

it('sends an edited draft before the operations that depend on it', async () => {
  const { runtime, api } = await startApp();
  api.on('POST /trips', ({ body }) => (body.title ? {} : replyWithError(422, 'invalid_input')));
  await runtime.outbox.enqueue(createTripRequest('a'));
  await runtime.outbox.enqueue(createRouteRequest('a'));
  await flushPromises();

  const [draft] = runtime.outbox.getOperations();
  await runtime.outbox.enqueue(createTripRequest('a', { title: 'Ride' }), draft.id);
  await flushPromises();

  const writes = api.requests.map(({ route }) => route).filter((route) => route.startsWith('POST'));
  expect(writes).toEqual(['POST /trips', 'POST /trips', 'POST /routes']);
});

it('keeps a refused operation with the reason', async () => {
  const { runtime, api } = await startApp();
  api.on('POST /trips', replyWithError(413, 'body_too_large'));

  await runtime.outbox.enqueue(createTripRequest('a'));
  await flushPromises();

  expect(runtime.outbox.getOperations()[0].error.code).toBe('body_too_large');
});

it('retries a 503 after 2 s and then after 4 s', async () => {
  const { runtime, api } = await startApp();
  const startMs = Date.now();
  const attemptTimesMs = [];
  api.on('POST /trips', () => {
    attemptTimesMs.push(Date.now() - startMs);
    return replyWithError(503, 'unavailable');
  });

  await runtime.outbox.enqueue(createTripRequest('a'));
  await jest.advanceTimersByTimeAsync(7000);

  expect(attemptTimesMs).toEqual([0, 2000, 6000]);
});

it('waits for Retry-After on a 429', async () => {
  const { runtime, api } = await startApp();
  api.on('POST /trips', replyWithError(429, 'rate_limited', { 'retry-after': '60' }));

  await runtime.outbox.enqueue(createTripRequest('a'));
  await jest.advanceTimersByTimeAsync(59_000);

  expect(listSentTripIds(api)).toEqual(['a']);
});

it('replaces a local media URL with the uploaded one', async () => {
  const { runtime, api } = await startApp();

  await enqueueTripWithPhoto(runtime, 'a');
  await flushPromises();

  expect(api.getRequests('POST /trips')[0].body.photoUrls).toEqual(['/media/a.jpg']);
});

it('does not delay an independent operation behind an upload', async () => {
  const { runtime, api } = await startApp();
  api.on('POST /media', () => new Promise(() => {}));

  await enqueueTripWithPhoto(runtime, 'a');
  await runtime.outbox.enqueue(createTripRequest('b'));
  await flushPromises();

  expect(listSentTripIds(api)).toEqual(['b']);
});

it('uploads again when the server has deleted an earlier upload', async () => {
  const { runtime, api } = await startApp();
  const replies = [replyWithError(503, 'unavailable'), replyWithError(422, 'media_not_found'), {}];
  api.on('POST /trips', () => replies.shift());

  await enqueueTripWithPhoto(runtime, 'a');
  await jest.advanceTimersByTimeAsync(2000);

  expect([api.getRequests('POST /media').length, runtime.outbox.getOperations()]).toEqual([2, []]);
});

describe('with slow writes', () => {
  const WRITE_DURATION_MS = 100;

  function delayNextWrite(files) {
    const writeText = files.writeText.bind(files);
    jest.spyOn(files, 'writeText').mockImplementationOnce(async (path, text) => {
      await new Promise((resolve) => setTimeout(resolve, WRITE_DURATION_MS));
      await writeText(path, text);
    });
  }

  it('sends two writes of one entity in order when the first is stored slowly', async () => {
    const { runtime, device, api } = await startApp();
    delayNextWrite(device.files);

    void runtime.outbox.enqueue(createTripRequest('a', { title: 'first' }));
    void runtime.outbox.enqueue(createTripRequest('a', { title: 'second' }));
    await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS);
    await flushPromises();

    const sentTitles = api.getRequests('POST /trips').map(({ body }) => body.title);
    expect(sentTitles).toEqual(['first', 'second']);
  });

  it('does not restore an operation that was discarded during its write', async () => {
    const { runtime, device, restart } = await startApp({ isOnline: false });
    await runtime.outbox.enqueue(createTripRequest('a'));
    const [{ id }] = runtime.outbox.getOperations();
    delayNextWrite(device.files);

    void runtime.outbox.retry(id);
    void runtime.outbox.discard(id);
    await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS);

    expect((await restart()).runtime.outbox.getOperations()).toEqual([]);
  });

  it('keeps an edit that is being stored when the replaced operation succeeds', async () => {
    const { runtime, device, api, setOnline, restart } = await startApp();
    let answerRequest;
    api.on('POST /trips', () => new Promise((resolve) => (answerRequest = resolve)));
    await runtime.outbox.enqueue(createTripRequest('a'));
    await flushPromises();
    const [{ id }] = runtime.outbox.getOperations();
    delayNextWrite(device.files);

    void runtime.outbox.enqueue(createTripRequest('a', { title: 'edited' }), id);
    answerRequest({});
    await flushPromises();
    setOnline(false);
    await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS);

    const operations = (await restart()).runtime.outbox.getOperations();
    expect(operations.map(({ args }) => args.tripCreate.title)).toEqual(['edited']);
  });
});

it('drops the unsent create of a deleted entity', async () => {
  const { runtime, api, setOnline } = await startApp({ isOnline: false });
  await runtime.outbox.enqueue(createTripRequest('a'));
  await runtime.outbox.enqueue({
    endpoint: 'deleteTrip',
    args: { tripId: 'a' },
    entityId: 'a',
    title: 'a',
    isDeletion: true,
  });

  setOnline(true);
  await flushPromises();

  expect([api.requests.map(({ route }) => route), runtime.outbox.getOperations()]).toEqual([
    ['DELETE /trips/a'],
    [],
  ]);
});

it('O5: leaves no file of an account that signed out', async () => {
  const { runtime, device } = await startApp({ isOnline: false });
  await enqueueTripWithPhoto(runtime, 'a');

  await runtime.store.dispatch(signOut());

  expect([...device.files.entries.keys()]).toEqual([]);
});

it('O5: sends nothing of account A while account B is signed in', async () => {
  const { runtime, api, setOnline } = await startApp({ isOnline: false });
  await runtime.outbox.enqueue(createTripRequest('a'));

  await runtime.session.start(createTokens(OTHER_ACCOUNT_ID));
  setOnline(true);
  await flushPromises();

  expect([api.requests, runtime.outbox.getOperations()]).toEqual([[], []]);
});

it('sends work kept through an expired session after the same account signs in', async () => {
  const { runtime, api } = await startApp();
  api.on('POST /trips', replyWithError(401, 'unauthorized'));
  api.on('POST /auth/refresh', replyWithError(401, 'unauthorized'));
  await runtime.outbox.enqueue(createTripRequest('a'));
  await flushPromises();

  api.on('POST /trips', {});
  await runtime.session.start(createTokens());
  await flushPromises();

  expect([listSentTripIds(api), runtime.outbox.getOperations()]).toEqual([['a', 'a'], []]);
});
