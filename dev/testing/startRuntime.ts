import AsyncStorage from '@react-native-async-storage/async-storage';

import { api as generatedApi } from '../../src/api/generated/endpoints';
import { createRuntime } from '../../src/runtime';
import { languageChanged } from '../../src/stores/preferences';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { FakeSocketServer } from '../fakes/FakeSocketServer';
import { FakeApi } from './FakeApi';

export const ME = {
  id: '00000000-0000-4000-8000-000000000001',
  displayName: 'Noa',
  avatarUrl: null,
  phone: null,
  email: 'noa@example.com',
  region: 'north',
  level: 'advanced',
  roles: ['rider'],
  isEditor: false,
  termsAcceptedAt: '2027-01-01T00:00:00Z',
  hiddenAt: null,
  createdAt: '2027-01-01T00:00:00Z',
};

const runtimes = [];

export function createTokens(accountId = ME.id, suffix = 'first') {
  const payload = Buffer.from(JSON.stringify({ sub: accountId })).toString('base64url');
  return { accessToken: `header.${payload}.${suffix}`, refreshToken: `refresh-${suffix}` };
}

export function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}

/** Starts the app without a UI, in English, signed in as ME unless `isSignedIn` is false. */
export async function startRuntime({
  device = createFakeDevice(),
  api = new FakeApi(),
  me = ME,
  isSignedIn = true,
  language = 'en',
} = {}) {
  api.on('GET /me', me);
  const socketServer = new FakeSocketServer();
  const runtime = createRuntime({
    device,
    apiUrl: 'https://api.test',
    httpAdapter: api.adapter,
    socketTransport: socketServer.transport,
  });
  runtimes.push(runtime);
  await runtime.ready;
  runtime.store.dispatch(languageChanged(language));
  if (isSignedIn && !runtime.session.tokens) await runtime.session.start(createTokens(me.id));

  const setOnline = (isOnline) => {
    api.isReachable = isOnline;
    device.network.setOnline(isOnline);
  };
  /** Simulates a kill: a new process with the same storage and connectivity. */
  const restart = async () => {
    await stopRuntime(runtime);
    const { files, secureStorage, pushScheduler } = device;
    const nextDevice = createFakeDevice({ files, secureStorage, pushScheduler });
    nextDevice.network.setOnline(device.network.isOnline);
    return startRuntime({ device: nextDevice, api, me, isSignedIn: false, language });
  };
  return { runtime, device, api, socketServer, setOnline, restart };
}

/** Lets every promise that waits for no timer settle. It works with fake timers too. */
export function flushPromises() {
  return new Promise(jest.requireActual('timers').setImmediate);
}

async function stopRuntime(runtime) {
  await runtime.outbox.switchAccount(null);
  runtime.store.dispatch(generatedApi.util.resetApiState());
}

afterEach(async () => {
  await Promise.all(runtimes.splice(0).map(stopRuntime));
  await AsyncStorage.clear();
});
