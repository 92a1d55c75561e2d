import { flushPromises, ME, startRuntime } from '../dev/testing/startRuntime';
import { api as generatedApi } from './api/generated/endpoints';

const UPDATE = { endpoint: 'updateMe', args: { meUpdate: {} }, entityId: ME.id, title: 'Profile' };

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

async function restartWithLockedKeychain() {
  const app = await startRuntime();
  jest.spyOn(app.device.secureStorage, 'read').mockRejectedValueOnce(new Error('locked'));
  return app.restart();
}

async function restartWithUnreadableOutbox() {
  const app = await startRuntime();
  app.setOnline(false);
  await app.runtime.outbox.enqueue(UPDATE);
  jest.spyOn(app.device.files, 'listFiles').mockRejectedValueOnce(new Error('EIO'));
  return app.restart();
}

it('starts signed out while the keychain is unreadable', async () => {
  const { runtime } = await restartWithLockedKeychain();

  expect(runtime.store.getState().session).toMatchObject({ isRestored: true, isSignedIn: false });
});

it('restores the session on the next return once the keychain is readable', async () => {
  const { runtime, device } = await restartWithLockedKeychain();

  device.system.leaveAndReturn();
  await flushPromises();

  expect(runtime.store.getState().session.isSignedIn).toBe(true);
});

it('starts signed out when the stored session is corrupt', async () => {
  const app = await startRuntime();
  await app.device.secureStorage.write('session.v1', '{');

  const { runtime } = await app.restart();

  expect(runtime.store.getState().session).toMatchObject({ isRestored: true, isSignedIn: false });
});

it('starts signed in when the outbox is unreadable', async () => {
  const { runtime } = await restartWithUnreadableOutbox();

  expect(runtime.store.getState().session).toMatchObject({ isRestored: true, isSignedIn: true });
});

it('reads an unreadable outbox again on the next return', async () => {
  const { runtime, device } = await restartWithUnreadableOutbox();

  device.system.leaveAndReturn();
  await flushPromises();

  expect(runtime.outbox.getOperations()).toMatchObject([{ title: 'Profile' }]);
});

it.each([
  [5_000, 1],
  [30_000, 2],
])('after an absence of %i ms, has requested an open query %i times', async (absenceMs, count) => {
  const { runtime, device, api } = await startRuntime();
  await runtime.store.dispatch(generatedApi.endpoints.getMe.initiate());
  await flushPromises();

  device.system.setForeground(false);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + absenceMs);
  device.system.setForeground(true);
  await flushPromises();

  expect(api.getRequests('GET /me')).toHaveLength(count);
});
