import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createRideFixes } from '../../dev/fakes/createRideFixes';
import { createTokens, ME, startRuntime } from '../../dev/testing/startRuntime';
import { signOut } from '../stores/signOut';
import { computeAscentM } from './ascent';
import { getDurationS, getSpeedMps } from './Ride';

const START_MS = Date.parse('2027-01-10T06:00:00Z');
const LOG_PATH = `accounts/${ME.id}/ride.jsonl`;
const BEIRUT = { lat: 33.817, lng: 35.49 };
const HERMON = { lat: 33.3, lng: 35.77 };

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

function setClock(timeS) {
  jest.setSystemTime(START_MS + timeS * 1000);
}

function addRecorderHelpers(app) {
  const { recorder } = app.runtime;
  const emitFixAt = (timeS, fields) => {
    setClock(timeS);
    return app.device.location.emitFix({ lat: 32, lng: 35, ...fields });
  };
  return {
    ...app,
    recorder,
    emitFixAt,
    getRide: () => recorder.getState().ride,
    getDistanceM: () => Math.round(recorder.getState().ride.distanceM),
    restart: async () => addRecorderHelpers(await app.restart()),
    async rideNorth(distanceM, start = { lat: 32, lng: 35 }) {
      for (const fix of createRideFixes({ distanceM, start, startedAtMs: Date.now() + 1000 })) {
        await emitFixAt((fix.timestampMs - START_MS) / 1000, fix);
      }
    },
  };
}

async function startRide() {
  const app = addRecorderHelpers(await startRuntime());
  await app.recorder.startRide();
  return app;
}

describe('distance and time', () => {
  it('R1: counts no distance and draws no line across a pause', async () => {
    const { recorder, emitFixAt, getDistanceM } = await startRide();
    await emitFixAt(0, { lat: 32 });
    await emitFixAt(30, { lat: 32.001 });
    await recorder.pauseRide();
    await emitFixAt(300, { lat: 32.005 });
    await recorder.resumeRide();
    await emitFixAt(600, { lat: 32.01 });
    await emitFixAt(630, { lat: 32.011 });
    expect(getDistanceM()).toBe(222);
    expect(recorder.getSegments().map((segment) => segment.map(([, lat]) => lat))).toEqual([
      [32, 32.001],
      [32.01, 32.011],
    ]);
  });

  it('R2: excludes a pause from the duration', async () => {
    const { recorder, getRide } = await startRide();
    setClock(60);
    await recorder.pauseRide();
    setClock(660);
    await recorder.resumeRide();
    setClock(720);
    expect(getDurationS(getRide(), Date.now())).toBe(120);
  });

  it('R3: counts no distance for jitter at rest', async () => {
    const { emitFixAt, getDistanceM } = await startRide();
    for (let index = 0; index < 121; index++) {
      await emitFixAt(index * 5, { lat: index % 2 ? 32.00003 : 32, accuracyM: 10 });
    }
    expect(getDistanceM()).toBe(0);
  });

  it('R7: drops a fix that is older than the previous one', async () => {
    const { recorder, emitFixAt } = await startRide();
    for (const [index, timeS] of [0, 10, 5, 15].entries()) {
      await emitFixAt(timeS, { lat: 32 + index * 0.0002 });
    }
    expect(recorder.getSegments()[0].map(([, lat]) => lat)).toEqual([32, 32.0002, 32.0006]);
  });

  it('R8: keeps the ride when another route is started', async () => {
    const { recorder, rideNorth, getRide, getDistanceM } = await startRide();
    await rideNorth(500);
    await recorder.startRide('other-route');
    expect([getRide().status, getDistanceM()]).toEqual(['recording', 500]);
  });

  it.each([
    ['R10', Array.from({ length: 100 }, (_, index) => (index % 2 ? 103 : 100)), 0],
    ['R11', Array.from({ length: 101 }, (_, index) => 100 + index), 100],
    ['R12', [-400, -390, -380], 20],
    ['no altitude', [null, null], null],
  ])('%s: measures the ascent', async (_, altitudesM, expectedAscentM) => {
    const { recorder, emitFixAt } = await startRide();
    for (const [index, altitudeM] of altitudesM.entries()) {
      await emitFixAt(index * 5, { lat: 31.5 + index * 0.0001, lng: 35.39, altitudeM });
    }
    expect(computeAscentM(recorder.getSegments())).toBe(expectedAscentM);
  });

  it('drops a cached fix from before the start', async () => {
    const { emitFixAt, rideNorth, getDistanceM } = await startRide();
    await emitFixAt(0, { lat: 31.9, timestampMs: START_MS - 3_600_000 });
    await rideNorth(100);
    expect(getDistanceM()).toBe(100);
  });

  it('keeps the first fix of a batch that arrives late', async () => {
    const { device, getDistanceM } = await startRide();
    const fixes = createRideFixes({ distanceM: 250 });
    setClock(100);
    await device.location.emitFixes(fixes);
    expect(getDistanceM()).toBe(250);
  });

  it('reports a speed of 0 after 15 s without movement', async () => {
    const { rideNorth, getRide } = await startRide();
    await rideNorth(100);
    expect(getSpeedMps(getRide(), Date.now())).toBeCloseTo(2.5, 1);
    expect(getSpeedMps(getRide(), Date.now() + 15_000)).toBe(0);
  });
});

describe('spoofing', () => {
  it.each([
    ['R4', BEIRUT],
    ['an unlisted target', { lat: 32.9, lng: 35.1 }],
  ])('%s: drops 10 minutes of spoofed fixes and reports them', async (_, target) => {
    const { recorder, emitFixAt, getDistanceM } = await startRide();
    await emitFixAt(0, { lat: 32.73, lng: 34.98 });
    for (let timeS = 5; timeS <= 600; timeS += 5) await emitFixAt(timeS, target);
    expect(recorder.getState()).toMatchObject({
      reception: { verdict: 'implausible' },
      lastTrustedFix: { lat: 32.73 },
    });
    await emitFixAt(605, { lat: 32.731, lng: 34.98 });
    expect(getDistanceM()).toBe(111);
  });

  it('R5: records the ride when the first fixes are spoofed', async () => {
    const { emitFixAt, rideNorth, getDistanceM } = await startRide();
    for (const timeS of [0, 5, 10]) await emitFixAt(timeS, BEIRUT);
    await rideNorth(500, { lat: 32.73, lng: 34.98 });
    expect(getDistanceM()).toBe(500);
  });

  it('recovers after 100 m when the first fixes are at an unlisted target', async () => {
    const { recorder, emitFixAt, rideNorth } = await startRide();
    for (const timeS of [0, 5, 10]) await emitFixAt(timeS, HERMON);
    await rideNorth(500);
    expect(recorder.getSegments()).toHaveLength(1);
    expect(recorder.getState().ride.distanceM).toBeCloseTo(400, -2);
  });

  it('R6: bridges a fix at (0, 0)', async () => {
    const { emitFixAt, getDistanceM } = await startRide();
    await emitFixAt(0, { lat: 32 });
    await emitFixAt(30, { lat: 0, lng: 0 });
    await emitFixAt(60, { lat: 32.001 });
    expect(getDistanceM()).toBe(111);
  });
});

describe('after a kill', () => {
  it('R9: restores the distance, and does not count the time without a process', async () => {
    const app = await startRide();
    await app.rideNorth(600);
    setClock(3600);
    const { recorder, getRide, getDistanceM } = await app.restart();
    expect([getRide().status, getDistanceM()]).toEqual(['interrupted', 600]);
    await recorder.resumeRide();
    setClock(3610);
    expect(getDurationS(getRide(), Date.now())).toBe(251);
  });

  it('keeps the time that the rider stood still', async () => {
    const app = await startRide();
    for (let timeS = 0; timeS <= 300; timeS += 5) await app.emitFixAt(timeS);
    expect((await app.restart()).getRide().durationMs).toBe(300_000);
  });

  it('continues when the system relaunches the process with fixes', async () => {
    const app = await startRide();
    await app.rideNorth(600);
    const { device, rideNorth, getDistanceM } = await app.restart();
    device.location.isTracking = true;
    await rideNorth(100, { lat: 32.0055, lng: 35 });
    expect(getDistanceM()).toBe(700);
  });

  it('stops the tracking that outlived an interruption of an hour', async () => {
    const { device } = await startRide();
    setClock(3600);
    await startRuntime({ device: createFakeDevice(device) });
    expect(device.location.isTracking).toBe(false);
  });

  it('keeps a stopped ride', async () => {
    const app = await startRide();
    await app.rideNorth(300);
    await app.recorder.stopRide();
    expect((await app.restart()).getRide()).toEqual(app.getRide());
  });

  it('restores nothing of a cleared ride', async () => {
    const app = await startRide();
    await app.recorder.clearRide();
    expect((await app.restart()).getRide()).toBeNull();
  });

  it('skips a truncated line and keeps the records after it', async () => {
    const first = await startRide();
    await first.rideNorth(300);
    await first.device.files.appendText(LOG_PATH, '\n{"sequence":99,"type":"poi');
    const second = await first.restart();
    await second.recorder.resumeRide();
    await second.rideNorth(100, { lat: 32.0028, lng: 35 });
    expect((await second.restart()).getDistanceM()).toBe(400);
  });

  it('applies a record that was written twice only once', async () => {
    const app = await startRide();
    await app.rideNorth(300);
    await app.device.files.appendText(LOG_PATH, await app.device.files.readText(LOG_PATH));
    expect((await app.restart()).getDistanceM()).toBe(300);
  });
});

describe('on a full disk', () => {
  it('keeps recording and reports the failure', async () => {
    const { device, recorder, rideNorth, getDistanceM } = await startRide();
    device.files.isFull = true;
    await rideNorth(300);
    expect([getDistanceM(), recorder.getState().isStorageFailing]).toEqual([300, true]);
  });

  it('writes the backlog once there is space', async () => {
    const app = await startRide();
    app.device.files.isFull = true;
    await app.rideNorth(300);
    app.device.files.isFull = false;
    await app.recorder.stopRide();
    expect((await app.restart()).getDistanceM()).toBe(300);
  });
});

describe('lifecycle', () => {
  it('starts no ride when the system refuses to track', async () => {
    const { device, recorder, getRide } = addRecorderHelpers(await startRuntime());
    device.location.setPermission('denied');
    await expect(recorder.startRide()).rejects.toThrow('denied');
    expect(getRide()).toBeNull();
  });

  it('starts one ride for two concurrent calls', async () => {
    const { recorder } = addRecorderHelpers(await startRuntime());
    const types = [];
    recorder.subscribeToEvents(({ type }) => void types.push(type));
    await Promise.all([recorder.startRide(), recorder.startRide()]);
    expect(types).toEqual(['start']);
  });

  it('delivers a fix although an earlier listener rejects', async () => {
    const { recorder, emitFixAt } = await startRide();
    const types = [];
    recorder.subscribeToEvents(() => Promise.reject(new Error('listener failed')));
    recorder.subscribeToEvents(({ type }) => void types.push(type));
    await emitFixAt(0);
    expect(types).toEqual(['fix']);
  });

  it('emits start, each trusted fix and finish', async () => {
    const { recorder, emitFixAt } = addRecorderHelpers(await startRuntime());
    const types = [];
    recorder.subscribeToEvents(({ type }) => void types.push(type));
    await recorder.startRide();
    await emitFixAt(0);
    await emitFixAt(5, BEIRUT);
    await recorder.stopRide();
    await recorder.clearRide();
    expect(types).toEqual(['start', 'fix', 'finish']);
  });

  it('O5: stops tracking at sign-out and leaves nothing for the next account', async () => {
    const { runtime, device, recorder, rideNorth } = await startRide();
    await rideNorth(300);
    await runtime.store.dispatch(signOut());
    await runtime.session.start(createTokens('other-account'));
    expect(device.location.isTracking).toBe(false);
    expect(recorder.getState()).toMatchObject({ ride: null, lastTrustedFix: null });
    expect(await device.files.readText(LOG_PATH)).toBeNull();
  });
});
