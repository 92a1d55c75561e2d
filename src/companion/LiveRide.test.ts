import { createRideFixes } from '../../dev/fakes/createRideFixes';
import { LiveRideApi, SHARE_URL } from '../../dev/testing/LiveRideApi';
import { replyWithError } from '../../dev/testing/FakeApi';
import { flushPromises, startRuntime } from '../../dev/testing/startRuntime';
import { COUNTDOWN_MS } from '../distress/DistressFlow';
import { signOut } from '../stores/signOut';

const NOON_MS = Date.parse('2027-01-10T10:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T08:00:00Z') }));
afterEach(() => jest.useRealTimers());

async function startRide() {
  const app = await startRuntime({ api: new LiveRideApi() });
  await app.runtime.recorder.startRide();
  return app;
}

async function startSharedRide() {
  const app = await startRide();
  await app.runtime.liveRide.share();
  return app;
}

async function startArmedRide() {
  const app = await startRide();
  await app.runtime.liveRide.setReturnTime(NOON_MS);
  return app;
}

/** A point each 25 m and 10 s. No timer runs, as in the background on Android. */
async function emitTimedFixes({ device }, fixes) {
  for (const fix of fixes) {
    jest.setSystemTime(fix.timestampMs);
    await device.location.emitFix(fix);
  }
}

async function stopRide({ runtime }) {
  await runtime.recorder.stopRide();
  await flushPromises();
}

function getReminders({ device }) {
  return device.pushScheduler.scheduled.map(({ date, title }) => [date.toISOString(), title]);
}

describe('positions', () => {
  it('are not sent until the rider turns something on', async () => {
    const app = await startRide();

    await emitTimedFixes(app, createRideFixes({ distanceM: 200 }));

    expect(app.api.batches).toEqual([]);
  });

  it('are sent every 30 s with timers suspended', async () => {
    const app = await startSharedRide();

    await emitTimedFixes(app, createRideFixes({ distanceM: 150 }));

    expect(app.api.batches.map(({ lastPosition }) => lastPosition.locatedAt)).toEqual([
      '2027-01-10T08:00:00.000Z',
      '2027-01-10T08:00:30.000Z',
      '2027-01-10T08:01:00.000Z',
    ]);
  });

  it('are sent for a link that was shared before the start', async () => {
    const app = await startRuntime({ api: new LiveRideApi() });
    await app.runtime.liveRide.share();
    await app.runtime.recorder.startRide();

    await emitTimedFixes(app, createRideFixes({ distanceM: 75 }));

    expect(app.api.points).toHaveLength(4);
  });

  it('include the track so far, in batches of 1000, when sharing starts midway', async () => {
    const app = await startRide();
    await app.device.location.emitFixes(createRideFixes({ distanceM: 25 * 1199 }));

    await app.runtime.liveRide.share();
    await flushPromises();

    expect(app.api.batches.map(({ points }) => points.length)).toEqual([1000, 200]);
  });

  it('mark where recording resumed', async () => {
    const app = await startSharedRide();
    const fixes = createRideFixes({ distanceM: 75 });
    await emitTimedFixes(app, fixes.slice(0, 2));
    await app.runtime.recorder.pauseRide();
    await app.runtime.recorder.resumeRide();

    await emitTimedFixes(app, fixes.slice(2));

    expect(app.api.points.map((point) => point.isSegmentStart)).toEqual([true, false, true, false]);
  });

  it('catch up after a gap in the signal and a kill', async () => {
    const app = await startSharedRide();
    const fixes = createRideFixes({ distanceM: 500 });
    await emitTimedFixes(app, fixes.slice(0, 5));
    app.setOnline(false);
    await emitTimedFixes(app, fixes.slice(5));

    const restarted = await app.restart();
    restarted.setOnline(true);
    await restarted.runtime.liveRide.synchronize();
    await restarted.runtime.liveRide.synchronize();

    expect(app.api.points).toHaveLength(21);
  });

  it('stay fresh while the rider lies still', async () => {
    const app = await startSharedRide();
    const [fix] = createRideFixes({ distanceM: 0 });

    await emitTimedFixes(app, [fix, { ...fix, timestampMs: fix.timestampMs + 600_000 }]);

    expect(app.api.batches.at(-1).lastPosition.locatedAt).toBe('2027-01-10T08:10:00.000Z');
  });

  it('include the last trusted fix when only inaccurate ones follow', async () => {
    const app = await startSharedRide();
    const fixes = createRideFixes({ distanceM: 75 });

    await emitTimedFixes(app, [...fixes.slice(0, 3), { ...fixes[3], accuracyM: 200 }]);
    await flushPromises();

    expect(app.api.batches.at(-1).lastPosition.locatedAt).toBe('2027-01-10T08:00:20.000Z');
  });

  it('include the last fix when fixes cease', async () => {
    const app = await startSharedRide();
    await emitTimedFixes(app, createRideFixes({ distanceM: 50 }));

    await jest.advanceTimersByTimeAsync(30_000);

    expect(app.api.batches.at(-1).lastPosition.locatedAt).toBe('2027-01-10T08:00:20.000Z');
  });

  it('stop when the server no longer has the ride', async () => {
    const app = await startSharedRide();
    app.api.ride = null;

    await emitTimedFixes(app, createRideFixes({ distanceM: 200 }));

    expect(app.api.requests.filter(({ route }) => route.endsWith('positions'))).toHaveLength(1);
  });
});

describe('link', () => {
  it('is in the distress SMS', async () => {
    const app = await startSharedRide();
    await emitTimedFixes(app, createRideFixes({ distanceM: 0 }));

    app.runtime.distress.startCountdown();
    await jest.advanceTimersByTimeAsync(COUNTDOWN_MS);
    app.device.system.leaveAndReturn();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.device.links.smsDrafts[0].body.split('\n').at(-1)).toBe(SHARE_URL);
  });

  it('survives a kill with no signal', async () => {
    const app = await startSharedRide();
    app.setOnline(false);

    expect((await app.restart()).runtime.liveRide.getActiveUrl()).toBe(SHARE_URL);
  });

  it('is revoked once the signal returns', async () => {
    const { runtime, api, setOnline } = await startSharedRide();
    setOnline(false);
    await runtime.liveRide.revokeLink();

    setOnline(true);
    await flushPromises();

    expect([runtime.liveRide.getActiveUrl(), api.ride.shareUrl]).toEqual([null, null]);
  });
});

describe('return time', () => {
  it('schedules reminders before the alert', async () => {
    expect(getReminders(await startArmedRide())).toEqual([
      ['2027-01-10T09:50:00.000Z', 'Your return time is 12:00'],
      ['2027-01-10T10:05:00.000Z', 'Your return time is 12:00'],
    ]);
  });

  it('is not armed when the server refuses', async () => {
    const { runtime, api } = await startRide();
    api.refusal = replyWithError(409, 'no_reachable_contact');

    await expect(runtime.liveRide.setReturnTime(NOON_MS)).rejects.toMatchObject({ status: 409 });

    expect(runtime.liveRide.store.getState().confirmed).toBeNull();
  });

  it('is ended with the ride although its confirmation was lost', async () => {
    const app = await startRide();
    app.api.losesResponses = true;
    await app.runtime.liveRide.setReturnTime(NOON_MS).catch(() => undefined);
    app.api.losesResponses = false;

    await stopRide(app);

    expect(app.api.ride).toBeNull();
  });

  it('is adopted from the server on another phone', async () => {
    const { api } = await startArmedRide();
    const { liveRide } = (await startRuntime({ api })).runtime;

    await liveRide.synchronize();

    expect(liveRide.store.getState().confirmed.returnAt).toBe('2027-01-10T10:00:00.000Z');
  });
});

describe('ending', () => {
  it.each(['stopRide', 'clearRide'])('%s ends the ride and its reminders', async (command) => {
    const app = await startArmedRide();

    await app.runtime.recorder[command]();
    await flushPromises();

    expect([app.api.ride, getReminders(app)]).toEqual([null, []]);
  });

  it('with no signal keeps reminding the rider', async () => {
    const app = await startArmedRide();
    app.setOnline(false);

    await stopRide(app);

    expect(getReminders(app)[0][1]).toBe('The end of your ride is not sent yet');
  });

  it('with no signal reaches the server after a kill', async () => {
    const app = await startArmedRide();
    app.setOnline(false);
    await stopRide(app);

    (await app.restart()).setOnline(true);
    await flushPromises();

    expect([app.api.ride, getReminders(app)]).toEqual([null, []]);
  });

  it('overrides an arming that was still in flight', async () => {
    const app = await startRide();
    let release;
    app.api.nextRequestDelay = new Promise((resolve) => (release = resolve));
    const arming = app.runtime.liveRide.setReturnTime(NOON_MS);
    await flushPromises();
    await stopRide(app);

    release();
    await arming;
    await flushPromises();

    expect(app.api.ride).toBeNull();
  });

  it('before sign-out reaches the server', async () => {
    const { runtime, api } = await startArmedRide();

    expect([await runtime.liveRide.endBeforeSignOut(), api.ride]).toEqual([true, null]);
  });

  it('before sign-out reports a missing signal', async () => {
    const { runtime, setOnline } = await startArmedRide();
    setOnline(false);

    expect(await runtime.liveRide.endBeforeSignOut()).toBe(false);
  });

  it('O5: sign-out leaves no link on the phone', async () => {
    const { runtime } = await startSharedRide();

    await runtime.store.dispatch(signOut());

    expect(runtime.liveRide.getActiveUrl()).toBeNull();
  });
});
