import { FakeSocketServer } from '../../../dev/fakes/FakeSocketServer';
import { SocketConnection } from './SocketConnection';

function startConnection() {
  const server = new FakeSocketServer();
  const session = {
    tokens: { accessToken: 'first' },
    refresh: jest.fn(async () => {
      session.tokens = { accessToken: 'second' };
    }),
  };
  const listener = { onConnect: jest.fn(), onEvent: jest.fn() };
  const connection = new SocketConnection(server.transport, session);
  connection.start(listener);
  return { server, session, listener, connection };
}

/** Closes the socket and returns the time until the next attempt. */
async function measureRetryDelay(server, options) {
  const closedAtMs = Date.now();
  server.close(options);
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('doubles the retry delay up to 30 s', async () => {
  const { server } = startConnection();

  const delaysMs = [];
  while (delaysMs.length < 7) delaysMs.push(await measureRetryDelay(server));

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the delay after a successful connection', async () => {
  const { server } = startConnection();
  await measureRetryDelay(server);

  server.accept();

  expect(await measureRetryDelay(server)).toBe(1000);
});

it('reports the first connection and each reconnection alike', async () => {
  const { server, listener } = startConnection();

  server.accept();
  await measureRetryDelay(server);
  server.accept();

  expect(listener.onConnect).toHaveBeenCalledTimes(2);
});

it('refreshes a refused token before reconnecting', async () => {
  const { server } = startConnection();

  await measureRetryDelay(server, { isTokenRefused: true });

  expect(server.tokens).toEqual(['first', 'second']);
});

it('does not refresh a token that a request already replaced', async () => {
  const { server, session } = startConnection();
  session.tokens = { accessToken: 'renewed' };

  await measureRetryDelay(server, { isTokenRefused: true });

  expect(server.tokens).toEqual(['first', 'renewed']);
});

it('keeps retrying when the refresh cannot reach the server', async () => {
  const { server, session } = startConnection();
  session.refresh.mockRejectedValueOnce(new Error('Network Error'));

  await measureRetryDelay(server, { isTokenRefused: true });
  await measureRetryDelay(server, { isTokenRefused: true });

  expect(server.tokens).toEqual(['first', 'first', 'second']);
});

it('does not reconnect once the session has ended', async () => {
  const { server, session } = startConnection();
  session.tokens = null;

  await measureRetryDelay(server);

  expect(server.tokens).toEqual(['first']);
});

it('closes the socket when stopped', () => {
  const { server, connection } = startConnection();

  connection.stop();

  expect(server.hasClient).toBe(false);
});

it('cancels a pending retry when stopped', async () => {
  const { server, connection } = startConnection();
  server.close();

  connection.stop();
  await jest.runAllTimersAsync();

  expect(server.tokens).toEqual(['first']);
});
