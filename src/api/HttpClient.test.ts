import { AxiosError } from 'axios';

import { replyWithError } from '../../dev/testing/FakeApi';
import { createTokens, ME, startRuntime } from '../../dev/testing/startRuntime';
import { getErrorMessage } from '../i18n/errorMessages';

const ROTATED_TOKENS = createTokens(ME.id, 'second');

async function startWithExpiredToken() {
  const app = await startRuntime();
  app.api.on('GET /routes', ({ token }) =>
    token === ROTATED_TOKENS.accessToken ? 'routes' : replyWithError(401, 'unauthorized'),
  );
  return app;
}

it('shares one refresh between concurrent 401 responses', async () => {
  const { runtime, api } = await startWithExpiredToken();
  api.on('POST /auth/refresh', ROTATED_TOKENS);

  const results = await Promise.all([1, 2].map(() => runtime.http.send({ url: '/routes' })));

  expect([results, api.getRequests('POST /auth/refresh').length]).toEqual([
    ['routes', 'routes'],
    1,
  ]);
});

it('signs out when the server refuses the refresh token', async () => {
  const { runtime, api } = await startWithExpiredToken();
  api.on('POST /auth/refresh', replyWithError(401, 'unauthorized'));

  await runtime.http.send({ url: '/routes' }).catch(() => undefined);

  expect(runtime.store.getState().session.isSignedIn).toBe(false);
});

it('stays signed in when the refresh has a network error', async () => {
  const { runtime, api } = await startWithExpiredToken();
  api.on('POST /auth/refresh', () => Promise.reject(new AxiosError('Network Error')));

  await runtime.http.send({ url: '/routes' }).catch(() => undefined);

  expect(runtime.store.getState().session.isSignedIn).toBe(true);
});

it('retries a timeout once', async () => {
  const { runtime, api } = await startRuntime();
  api.on('GET /routes', () => Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)));

  await runtime.http.send({ url: '/routes' }).catch(() => undefined);

  expect(api.getRequests('GET /routes')).toHaveLength(2);
});

it('says how long to wait after a 429, with the Hebrew dual form', async () => {
  const { runtime, api } = await startRuntime({ language: 'he' });
  api.on('GET /routes', replyWithError(429, 'rate_limited', { 'retry-after': '7200' }));

  const message = await runtime.http.send({ url: '/routes' }).catch(getErrorMessage);

  expect(message).toContain('בעוד שעתיים');
});
