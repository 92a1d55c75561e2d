import type { TripSummary } from '../../src/api/generated/endpoints';
import type { Position } from '../../src/services/map';
import { getDistanceM, toLatLng } from '../../src/utils/geo';
import { signInAccount } from '../support/ApiClient';
import { markAsHidden, overrideFields, refuseWrites } from './harness/overrideResponses';
import { DETAIL_STATES, FORM_STATES, LIST_STATES } from './harness/scene';
import type { Scene, SceneContext } from './harness/scene';

const SPEED_MPS = 1.8;

async function getFirstId({ api }: SceneContext, path: string): Promise<string> {
  return (await api.get(path)).items[0].id;
}

/** Records the first `distanceM` of a demo route. */
export async function recordRide(context: SceneContext, distanceM = 1500): Promise<void> {
  const { app, api, pressKey } = context;
  const routeId = await getFirstId(context, '/routes');
  const positions: Position[] = (await api.get(`/routes/${routeId}`)).geometry.coordinates;
  await app.navigate('Recorder', { routeId });
  await pressKey('trips.recorder.start');
  await app.getControl(await app.translate('trips.recorder.pause')).waitFor();

  const startedAtMs = await app.page.evaluate(() => Date.now());
  let riddenM = 0;
  const fixes = positions.flatMap((position, index) => {
    riddenM += getDistanceM(toLatLng(positions[index - 1] ?? position), toLatLng(position));
    const timestampMs = startedAtMs + Math.round((riddenM / SPEED_MPS) * 1000);
    return riddenM > distanceM
      ? []
      : { ...toLatLng(position), altitudeM: position[2] ?? null, timestampMs };
  });
  await app.emitFixes(fixes.slice(0, 1));
  await app.shiftClock((distanceM / SPEED_MPS) * 1000);
  await app.emitFixes(fixes.slice(1));
}

function defineRideScene(
  name: string,
  act: (context: SceneContext) => Promise<void>,
  distanceM?: number,
): Scene {
  return {
    name,
    open: async (context) => {
      await recordRide(context, distanceM);
      await act(context);
    },
  };
}

async function saveOffline({ app, pressKey }: SceneContext): Promise<void> {
  await app.setOnline(false);
  await pressKey('trips.recorder.stop');
  await pressKey('common.actions.save');
  await app.getControl(await app.translate('trips.detail.publish')).waitFor();
  await app.getText(await app.translate('trips.form.saved')).waitFor({ state: 'hidden' });
}

async function openOwnTrip(context: SceneContext, screenName = 'TripDetail'): Promise<void> {
  await context.app.navigate(screenName, { tripId: await getFirstId(context, '/trips') });
}

/** Gives the responses of `pathGlob` the photos of the rider's horses. */
export async function addPhotos(context: SceneContext, pathGlob: string): Promise<void> {
  const horses: { photoUrl: string }[] = (await context.api.get('/stable')).horses;
  await overrideFields(context, pathGlob, { photoUrls: horses.map(({ photoUrl }) => photoUrl) });
}

const permissionScenes = (['undetermined', 'denied', 'blocked', 'approximate'] as const).map(
  (permission): Scene => ({
    name: `permission-${permission}`,
    open: async ({ app }) => {
      await app.page.evaluate(
        (value) => window.preview.device.location.setPermission(value),
        permission,
      );
      await app.navigate('Recorder');
    },
  }),
);

export const scenes: Scene[] = [
  ...permissionScenes,
  {
    name: 'waiting-for-gps',
    open: async ({ app }) => {
      await app.withDevice(({ location }) => void (location.lastKnownFix = null));
      await app.navigate('Recorder');
    },
  },
  {
    name: 'ready',
    open: async (context) =>
      context.app.navigate('Recorder', { routeId: await getFirstId(context, '/routes') }),
  },
  { name: 'recording', open: recordRide },
  defineRideScene('paused', ({ pressKey }) => pressKey('trips.recorder.pause')),
  defineRideScene('unreliable-gps', ({ app }) => app.emitFixes([{ lat: 33.817, lng: 35.49 }])),
  defineRideScene('storage-full', async ({ app, pressKey }) => {
    await app.withDevice(({ files }) => void (files.isFull = true));
    await pressKey('trips.recorder.pause');
  }),
  defineRideScene('discard', async ({ pressKey }) => {
    await pressKey('trips.recorder.pause');
    await pressKey('trips.discard.action');
  }),
  defineRideScene('restored', async ({ app }) => {
    await app.launch();
    await app.navigate('Recorder');
  }),
  defineRideScene('ride-bar', ({ pressKey }) => pressKey('trips.recorder.minimise')),
  {
    ...defineRideScene('save', ({ pressKey }) => pressKey('trips.recorder.stop')),
    states: FORM_STATES,
  },
  defineRideScene('no-movement', ({ pressKey }) => pressKey('trips.recorder.stop'), 0),
  defineRideScene('short-detail', saveOffline, 150),
  defineRideScene('pending-list', async (context) => {
    await saveOffline(context);
    await context.app.navigate('MyTrips');
  }),
  defineRideScene('refused-trip', async (context) => {
    await refuseWrites(context, '/trips', 'invalid_track');
    await saveOffline(context);
    await context.app.setOnline(true);
  }),
  {
    name: 'hidden-trip',
    open: async (context) => {
      await markAsHidden(context, '/trips/*');
      await openOwnTrip(context);
    },
  },
  { name: 'list', states: LIST_STATES, open: ({ app }) => app.navigate('MyTrips') },
  { name: 'detail', states: DETAIL_STATES, open: openOwnTrip },
  {
    name: 'photos',
    states: ['scrolled'],
    open: async (context) => {
      await addPhotos(context, '/trips/*');
      await openOwnTrip(context);
    },
  },
  {
    name: 'menu',
    open: async (context) => {
      await openOwnTrip(context);
      await context.pressKey('common.actions.more');
    },
  },
  {
    name: 'delete',
    open: async (context) => {
      await openOwnTrip(context);
      await context.pressKey('common.actions.more');
      await context.pressKey('common.actions.delete');
    },
  },
  { name: 'edit', states: DETAIL_STATES, open: (context) => openOwnTrip(context, 'EditTrip') },
  {
    name: 'other-viewer',
    account: 'new',
    open: async ({ app }) => {
      const { api } = await signInAccount('noa@example.com');
      const trips: TripSummary[] = (await api.get('/trips')).items;
      await app.navigate('TripDetail', {
        tripId: trips.find(({ visibility }) => visibility === 'public')?.id,
      });
    },
  },
];
