import { randomUUID } from 'node:crypto';

import type { Position } from '../../src/services/map';
import { toLatLng } from '../../src/utils/geo';
import type { Scene, SceneContext } from './harness/scene';
import { recordRide } from './trips';

const MINUTE_MS = 60_000;

async function addContact({ api, app }: SceneContext): Promise<void> {
  await api.put(`/emergency-contacts/${randomUUID()}`, { name: 'אמא', phone: '+12025550101' });
  await app.withDevice(({ system }) => system.leaveAndReturn());
  await app.waitUntilIdle();
}

async function openSheet({ app }: SceneContext): Promise<void> {
  await app.press(new RegExp(`^${await app.translate('companion.title')}:`));
  await app.waitUntilIdle();
}

async function enableLinkAndAlert(context: SceneContext): Promise<void> {
  await addContact(context);
  await context.app.navigate('Recorder');
  await openSheet(context);
  await context.pressKey('companion.link.share');
  await context.pressKey('companion.alert.arm');
  await context.app.getControl(await context.app.translate('companion.alert.disarm')).waitFor();
  await context.pressKey('common.actions.close');
}

async function openArmedSheet(context: SceneContext): Promise<void> {
  await enableLinkAndAlert(context);
  await openSheet(context);
}

async function recordArmedRide(context: SceneContext): Promise<void> {
  await enableLinkAndAlert(context);
  await recordRide(context);
}

async function stopOffline(context: SceneContext): Promise<void> {
  await recordArmedRide(context);
  await context.app.setOnline(false);
  await context.pressKey('trips.recorder.stop');
}

/** Shares part of a demo route through the API, and opens its public page. */
async function openPage(
  context: SceneContext,
  { ageMinutes = 0, isStarted = true, isEnded = false } = {},
): Promise<void> {
  const { api, app } = context;
  const path = `/live-rides/${randomUUID()}`;
  const language = (await app.translate('companion.on')) === 'On' ? 'en' : 'he';
  await addContact(context);
  await api.put(`${path}/return-time`, {
    language,
    returnAt: new Date(Date.now() + 90 * MINUTE_MS),
  });
  const { shareUrl } = await api.put(`${path}/link`, { language });
  const route = await api.get(`/routes/${(await api.get('/routes')).items[0].id}`);
  const positions: Position[] = route.geometry.coordinates;
  const points = positions.slice(0, Math.min(1000, positions.length * 0.7)).map(toLatLng);
  const locatedAt = new Date(Date.now() - ageMinutes * MINUTE_MS);
  const lastPosition = { ...points.at(-1), accuracyM: 6, locatedAt };
  const batch = { recordingId: randomUUID(), startIndex: 0, points, lastPosition };
  if (isStarted) await api.post(`${path}/positions`, batch);
  if (isEnded) await api.delete(path);
  await app.page.goto(shareUrl);
}

function defineScene(name: string, open: Scene['open'], states?: Scene['states']): Scene {
  const openAtServerTime = async (context: SceneContext) => {
    // An earlier scene may have moved the phone's clock, and the server checks return times.
    await context.app.page.clock.setSystemTime(Date.now());
    await open(context);
  };
  return { name, account: 'new', open: openAtServerTime, states };
}

export const scenes: Scene[] = [
  defineScene('sheet-no-contact', async (context) => {
    await context.app.navigate('Recorder');
    await openSheet(context);
  }),
  defineScene(
    'sheet',
    async (context) => {
      await addContact(context);
      await context.app.navigate('Recorder');
      await openSheet(context);
    },
    ['loaded', 'scrolled', 'offline'],
  ),
  defineScene('sheet-armed', openArmedSheet, ['loaded', 'scrolled', 'offline']),
  defineScene(
    'sheet-raised',
    async (context) => {
      await openArmedSheet(context);
      await context.app.shiftClock(160 * MINUTE_MS);
      await context.app
        .getText(/Alert raised|ההתראה יצאה/)
        .nth(1)
        .waitFor();
    },
    ['loaded', 'scrolled'],
  ),
  defineScene('tabs-armed', async (context) => {
    await enableLinkAndAlert(context);
    await context.pressKey('trips.recorder.minimise');
  }),
  defineScene('riding', recordArmedRide),
  defineScene('off-route', async (context) => {
    await recordRide(context);
    const { app } = context;
    const { lat, lng, timestampMs } = await app.withDevice((d) => d.location.lastKnownFix!);
    await app.emitFixes(
      [1, 2, 3, 4, 5, 6].map((step) => ({
        lat: lat + step * 0.0004,
        lng: lng + step * 0.0004,
        timestampMs: timestampMs + step * 30_000,
      })),
    );
  }),
  defineScene('hazard-ahead', async (context) => {
    const routeId = (await context.api.get('/routes')).items[0].id;
    const [hazard] = (await context.api.get(`/routes/${routeId}/hazards`)).items;
    await recordRide(context, hazard.distanceAlongKm * 1000 - 120);
  }),
  defineScene('unsent-end', stopOffline),
  defineScene('tabs-unsent-end', async (context) => {
    await stopOffline(context);
    await context.pressKey('common.actions.back');
  }),
  defineScene('page', (context) => openPage(context)),
  defineScene('page-stale', (context) => openPage(context, { ageMinutes: 12 })),
  defineScene('page-waiting', (context) => openPage(context, { isStarted: false })),
  defineScene('page-ended', (context) => openPage(context, { isEnded: true })),
];
