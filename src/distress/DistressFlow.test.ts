import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFix } from '../../dev/fakes/FakeLocationService';
import { FakeApi, replyWithError } from '../../dev/testing/FakeApi';
import { flushPromises, startRuntime } from '../../dev/testing/startRuntime';
import { createRuntime } from '../runtime';
import { emergencyNumberChanged } from '../stores/preferences';

const CARMEL = { lat: 32.73, lng: 34.98 };
const BEIRUT_AIRPORT = { lat: 33.817, lng: 35.49 };
const CARMEL_LINK = 'https://maps.google.com/?q=32.73000,34.98000';
const MOTHER = { id: 'contact-1', name: 'Mom', phone: '+972525551234', email: null };

/** Offline, so that saved events stay in the outbox. */
async function startApp(options) {
  const app = await startRuntime(options);
  app.setOnline(false);
  jest.useFakeTimers({ now: new Date('2027-01-10T08:00:00Z'), doNotFake: ['setImmediate'] });
  return app;
}

async function advanceTime(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}

async function holdButton({ runtime }) {
  runtime.distress.startHold();
  await advanceTime(2000);
  runtime.distress.startCountdown();
}

async function triggerDistress(app, fix) {
  await holdButton(app);
  if (fix) await app.device.location.emitFix(fix);
  await advanceTime(5000);
}

/** Returns after the 10 s search has ended. */
async function returnFromDialer({ device }) {
  device.system.setForeground(false);
  await advanceTime(30_000);
  device.system.setForeground(true);
  await flushPromises();
}

function listEvents({ runtime }) {
  return runtime.outbox.getOperations().flatMap(({ args }) => args.distressEventInput ?? []);
}

afterEach(() => jest.useRealTimers());

describe('dialling', () => {
  it('acceptance 1: dials 101, saves an event and drafts the coordinates on return', async () => {
    const app = await startApp();
    await app.runtime.emergencyContacts.saveContact(MOTHER);

    await triggerDistress(app, CARMEL);
    await returnFromDialer(app);

    expect(app.device.links.dialedPhones).toEqual(['101']);
    expect(listEvents(app)).toMatchObject([{ dialedNumber: '101', ...CARMEL, accuracyM: 5 }]);
    expect(app.device.links.smsDrafts).toEqual([
      { recipients: ['101', '+972525551234'], body: expect.stringContaining(CARMEL_LINK) },
    ]);
  });

  it('acceptance 2: cancelling makes no call, saves no event and stops GPS', async () => {
    const app = await startApp();
    await holdButton(app);
    await advanceTime(4900);

    app.runtime.distress.close();
    await returnFromDialer(app);

    expect(app.device.links).toMatchObject({ dialedPhones: [], smsDrafts: [] });
    expect(listEvents(app)).toEqual([]);
    expect(app.device.location.watcherCount).toBe(0);
  });

  it('starts GPS at the press', async () => {
    const { runtime, device } = await startApp();

    runtime.distress.startHold();

    expect(device.location.watcherCount).toBe(1);
  });

  it('dials the default number from the preferences', async () => {
    const app = await startApp();
    app.runtime.store.dispatch(emergencyNumberChanged('102'));

    await triggerDistress(app);

    expect(app.device.links.dialedPhones).toEqual(['102']);
  });

  it('D3: dials while signed out', async () => {
    const app = await startApp({ isSignedIn: false });

    await triggerDistress(app);

    expect(app.device.links.dialedPhones).toEqual(['101']);
  });

  it('D3: dials with an expired token, and keeps the event for the next sign-in', async () => {
    const api = new FakeApi().on('POST /auth/refresh', replyWithError(401, 'unauthorized'));
    const app = await startRuntime({ api });
    await app.runtime.session.refresh().catch(() => undefined);
    jest.useFakeTimers();

    await triggerDistress(app);

    expect(app.runtime.session.tokens).toBeNull();
    expect(app.device.links.dialedPhones).toEqual(['101']);
    expect(listEvents(app)).toHaveLength(1);
  });

  it('D3: dials while the keychain, the disk and the location service never answer', async () => {
    jest.useFakeTimers();
    const device = createFakeDevice();
    const neverResolve = () => new Promise(() => {});
    device.secureStorage.read = device.files.writeText = neverResolve;
    device.location.getPermission = device.location.getLastKnownFix = neverResolve;
    const runtime = createRuntime({ device, apiUrl: '', httpAdapter: neverResolve });

    await triggerDistress({ runtime, device });

    expect(device.links.dialedPhones).toEqual(['101']);
  });

  it('dials and drafts with a full disk', async () => {
    const app = await startApp();
    app.device.files.isFull = true;

    await triggerDistress(app, CARMEL);
    await returnFromDialer(app);

    expect(app.device.links.smsDrafts[0].body).toContain(CARMEL_LINK);
  });

  it('dials on return, with no draft yet, if the countdown ended in the background', async () => {
    const app = await startApp();
    await holdButton(app);

    await returnFromDialer(app);

    expect(app.device.links).toMatchObject({ dialedPhones: ['101'], smsDrafts: [] });
  });

  it('does not dial from the background', async () => {
    const app = await startApp();
    await holdButton(app);

    app.device.system.setForeground(false);
    await advanceTime(10_000);

    expect(app.device.links.dialedPhones).toEqual([]);
  });

  it('adds no event and no draft when the same number is called again', async () => {
    const app = await startApp();
    await triggerDistress(app, CARMEL);
    await returnFromDialer(app);

    app.runtime.distress.dial('101');
    await returnFromDialer(app);

    expect(app.device.links.dialedPhones).toEqual(['101', '101']);
    expect([listEvents(app).length, app.device.links.smsDrafts.length]).toEqual([1, 1]);
  });
});

describe('position', () => {
  it("D2: sends the ride's last trusted fix, with its age, when the fresh one is spoofed", async () => {
    const app = await startApp();
    await app.runtime.recorder.startRide();
    await app.device.location.emitFix(CARMEL);
    await advanceTime(10 * 60_000);
    await app.device.location.emitFix(BEIRUT_AIRPORT);

    await triggerDistress(app, BEIRUT_AIRPORT);
    await returnFromDialer(app);

    expect(app.device.links.smsDrafts[0].body).toContain(
      `Located 10 minutes ago, at 10:00\n${CARMEL_LINK}`,
    );
  });

  it('D2: without a ride, sends the fix from when the app was last open', async () => {
    const app = await startApp();
    await app.device.location.emitFix(CARMEL);
    app.device.system.setForeground(false);
    await advanceTime(10 * 60_000);
    await app.device.location.emitFix(BEIRUT_AIRPORT);
    app.device.system.setForeground(true);

    await triggerDistress(app, BEIRUT_AIRPORT);
    await returnFromDialer(app);

    expect(app.device.links.smsDrafts[0].body).toContain(CARMEL_LINK);
  });

  it('D4: with no fix, dials at once', async () => {
    const app = await startApp();

    await triggerDistress(app);

    expect(app.device.links.dialedPhones).toEqual(['101']);
  });

  it('D4: with no fix, drafts "Location unavailable"', async () => {
    const app = await startApp();

    await triggerDistress(app);
    await returnFromDialer(app);

    expect(app.device.links.smsDrafts[0].body).toContain('Location unavailable');
  });

  it('D4: drafts the last known fix with its age', async () => {
    const app = await startApp();
    app.device.location.lastKnownFix = createFix({
      ...CARMEL,
      timestampMs: Date.now() - 2 * 3_600_000,
    });

    await triggerDistress(app);
    await returnFromDialer(app);

    expect(app.device.links.smsDrafts[0].body).toContain('Located 2 hours ago');
  });

  it('D4: an early return waits for a fix that arrives within 10 s', async () => {
    const app = await startApp();
    await triggerDistress(app);
    app.device.system.leaveAndReturn();
    await advanceTime(2000);

    await app.device.location.emitFix(CARMEL);

    expect(app.device.links.smsDrafts).toMatchObject([
      { body: expect.stringContaining(CARMEL_LINK) },
    ]);
  });

  it('D4: an early return waits no longer than 10 s from the press', async () => {
    const app = await startApp();
    await triggerDistress(app);
    app.device.system.leaveAndReturn();

    await advanceTime(3000);

    expect(app.device.links.smsDrafts).toHaveLength(1);
  });

  it('adds the first fix after dialling to the event, and no later one', async () => {
    const app = await startApp();
    await triggerDistress(app);

    await app.device.location.emitFixes([CARMEL, { ...CARMEL, accuracyM: 3 }]);
    await flushPromises();

    expect(listEvents(app).map(({ accuracyM }) => accuracyM)).toEqual([null, 5]);
  });

  it("keeps a precise fix over a cell tower's newer one", async () => {
    const app = await startApp();
    await triggerDistress(app, CARMEL);

    await app.device.location.emitFix({ lat: 32.74, lng: 34.98, accuracyM: 1500 });

    expect(app.runtime.distress.locator.getState().fix).toMatchObject(CARMEL);
  });
});

describe('after a kill behind the dialer', () => {
  async function relaunchAfter(durationMs) {
    const app = await startApp();
    await app.runtime.emergencyContacts.saveContact(MOTHER);
    await triggerDistress(app, CARMEL);
    jest.useFakeTimers({ now: Date.now() + durationMs, advanceTimers: true });
    const relaunched = await app.restart();
    await relaunched.runtime.distress.restore();
    await advanceTime(10_000);
    return relaunched;
  }

  it('opens the draft without dialling again', async () => {
    const { device } = await relaunchAfter(5 * 60_000);

    expect(device.links).toMatchObject({
      dialedPhones: [],
      smsDrafts: [
        { recipients: ['101', '+972525551234'], body: expect.stringContaining(CARMEL_LINK) },
      ],
    });
  });

  it('ignores a truncated call file', async () => {
    const { runtime, device } = await startApp();
    await device.files.writeText('distress/call.v1.json', '{"call":');

    await runtime.distress.restore();

    expect(runtime.distress.getState().phase).toBe('idle');
  });

  it('does not reopen a call from an hour ago', async () => {
    const { runtime } = await relaunchAfter(60 * 60_000);

    expect(runtime.distress.getState().phase).toBe('idle');
  });
});
