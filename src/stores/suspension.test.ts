import { replyWithError } from '../../dev/testing/FakeApi';
import { flushPromises, ME, startRuntime } from '../../dev/testing/startRuntime';
import { createConnectionListener } from '../api/socket/connectionListener';
import { signOut } from './signOut';
import { checkReinstatement } from './suspension';

const SUSPENDED = replyWithError(403, 'account_suspended');

function enqueueFlag(runtime, targetId) {
  return runtime.outbox.enqueue({
    endpoint: 'flagContent',
    args: { contentFlagCreate: { targetType: 'ad', targetId, reason: 'spam' } },
    entityId: targetId,
    title: 'Report ad',
  });
}

/** The app learns of the suspension from the refusal of a queued write. */
async function startSuspended() {
  const app = await startRuntime();
  app.api.on('GET /me', SUSPENDED).on('POST /content-flags', SUSPENDED);
  await enqueueFlag(app.runtime, 'ad-1');
  await flushPromises();
  return app;
}

it('learns of a suspension from a refused request', async () => {
  const { runtime } = await startSuspended();

  expect(runtime.store.getState().session.isSuspended).toBe(true);
});

it('learns of a suspension from a refused socket', async () => {
  const { runtime } = await startRuntime();

  createConnectionListener(runtime).onEvent({ name: 'account:suspended' });

  expect(runtime.store.getState().session.isSuspended).toBe(true);
});

it('ignores a refusal while signed out', async () => {
  const { api, runtime } = await startRuntime({ isSignedIn: false });
  api.on('GET /me', SUSPENDED);

  await runtime.http.send({ url: '/me' }).catch(() => undefined);

  expect(runtime.store.getState().session.isSuspended).toBe(false);
});

it.each([
  ['endLiveRide', { rideId: 'id-1' }, 'DELETE /live-rides/id-1'],
  ['revokeLiveLink', { rideId: 'id-1' }, 'DELETE /live-rides/id-1/link'],
  ['saveDistressEvent', { eventId: 'id-1', distressEventInput: {} }, 'PUT /distress-events/id-1'],
])('sends %s while the account is suspended', async (endpoint, args, route) => {
  const { api, runtime } = await startSuspended();
  api.on(route, {});

  await runtime.outbox.enqueue({ endpoint, args, entityId: 'id-1', title: endpoint });
  await flushPromises();

  expect(api.getRequests(route)).toHaveLength(1);
});

it('holds later writes while the account is suspended', async () => {
  const { api, runtime } = await startSuspended();

  await enqueueFlag(runtime, 'ad-2');
  await flushPromises();

  expect(api.getRequests('POST /content-flags')).toHaveLength(1);
});

it('stays suspended while the server refuses the account', async () => {
  const { runtime } = await startSuspended();

  await expect(runtime.store.dispatch(checkReinstatement())).rejects.toMatchObject({ status: 403 });

  expect(runtime.store.getState().session.isSuspended).toBe(true);
});

it('sends the refused and the held writes after reinstatement', async () => {
  const { api, runtime } = await startSuspended();
  await enqueueFlag(runtime, 'ad-2');
  api.on('GET /me', ME).on('POST /content-flags', {});

  await runtime.store.dispatch(checkReinstatement());
  await flushPromises();

  expect(runtime.outbox.getOperations()).toEqual([]);
});

it('forgets the suspension at sign-out', async () => {
  const { runtime } = await startSuspended();

  await runtime.store.dispatch(signOut());

  expect(runtime.store.getState().session).toMatchObject({ isSignedIn: false, isSuspended: false });
});
