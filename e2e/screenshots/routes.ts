import { randomUUID } from 'node:crypto';

import { createGpxFile } from '../support/gpxFiles';
import { markAsHidden, overrideFields, refuseWrites } from './harness/overrideResponses';
import { DETAIL_STATES, FORM_STATES, LIST_STATES } from './harness/scene';
import type { Scene, SceneContext } from './harness/scene';
import { addPhotos } from './trips';

const LONG_TITLE = 'מהאורווה בכרם מהר״ל דרך נחל המערות ויער עופר ועד חוף הבונים וחזרה';

async function openOwnRoute({ app, api, me }: SceneContext): Promise<string> {
  const { items } = await api.get(`/routes?authorId=${me.id}`);
  await app.navigate('RouteDetail', { routeId: items[0].id });
  return items[0].id;
}

async function openPublishForm({ app, api }: SceneContext, coordinates?: number[][]) {
  const tripId = randomUUID();
  const { items } = await api.get('/routes');
  await api.post('/trips', {
    id: tripId,
    title: 'רכיבת בוקר',
    startedAt: '2027-01-01T06:00:00Z',
    endedAt: '2027-01-01T08:00:00Z',
    durationS: 7200,
    geometry: coordinates ? { type: 'LineString', coordinates } : items[0].geometry,
  });
  await app.navigate('PublishRoute', { tripId });
}

/** Picks the export of a demo route unless `content` is given. */
async function pickGpxFile({ app, api, pressKey }: SceneContext, content?: string): Promise<void> {
  const [{ id }] = (await api.get('/routes')).items;
  const gpx = content ?? (await (await api.send('GET', `/routes/${id}/gpx`)).text());
  await app.navigate('ImportGpx');
  await app.pickFiles(() => pressKey('routes.import.pick'), createGpxFile(gpx));
}

async function openMap({ app, pressKey }: SceneContext): Promise<void> {
  await app.navigate('Routes');
  await pressKey('routes.showMap');
}

async function pressOnRoutesTab({ app, pressKey }: SceneContext, key: string): Promise<void> {
  await app.navigate('Routes');
  await pressKey(key);
}

async function importRoute(context: SceneContext, title?: string): Promise<void> {
  const { app, pressKey } = context;
  await pickGpxFile(context);
  if (title) await app.fill(await app.translate('routes.fields.title'), title);
  await pressKey('routes.difficulties.easy');
  await app.setOnline(false);
  await pressKey('routes.import.submit');
  await app.getControl(await app.translate('routes.detail.startTrip')).waitFor();
  await app.getText(await app.translate('routes.publish.done')).waitFor({ state: 'hidden' });
}

async function pressOnOwnRoute(context: SceneContext, key: string): Promise<void> {
  await openOwnRoute(context);
  await context.pressKey(key);
}

export const scenes: Scene[] = [
  { name: 'list', states: LIST_STATES, open: ({ app }) => app.navigate('Routes') },
  {
    name: 'filters',
    states: FORM_STATES,
    open: (context) => pressOnRoutesTab(context, 'common.actions.filter'),
  },
  { name: 'add', open: (context) => pressOnRoutesTab(context, 'routes.add') },
  { name: 'near-me', open: (context) => pressOnRoutesTab(context, 'common.nearMe.label') },
  {
    name: 'near-me-denied',
    open: async (context) => {
      await context.app.withDevice((device) => device.location.setPermission('blocked'));
      await context.app.withDevice((device) => device.system.leaveAndReturn());
      await pressOnRoutesTab(context, 'common.nearMe.label');
    },
  },
  { name: 'mine', states: ['empty'], open: (context) => pressOnRoutesTab(context, 'routes.mine') },
  { name: 'map', states: ['loaded', 'offline', 'loading', 'failed'], open: openMap },
  {
    name: 'map-list',
    open: async (context) => {
      await openMap(context);
      await context.pressKey('routes.map.list');
    },
  },
  {
    name: 'map-selection',
    open: async (context) => {
      const { app, api } = context;
      const [route] = (await api.get('/routes')).items;
      await openMap(context);
      await app.page.getByRole('searchbox').fill(route.title);
      await app.page.getByTestId(`map-marker-${route.id}`).click();
    },
  },
  {
    name: 'detail',
    states: DETAIL_STATES,
    open: async (context) => void (await openOwnRoute(context)),
  },
  {
    name: 'detail-imported',
    states: ['loaded', 'scrolled'],
    open: async (context) => {
      const { app, api } = context;
      const { items } = await api.get('/routes?region=arava');
      await overrideFields(context, '/routes/*', {
        author: null,
        source: { url: 'https://www.openstreetmap.org', credit: '© OpenStreetMap contributors' },
        isHorseAccessUnverified: true,
      });
      await app.navigate('RouteDetail', { routeId: items.at(-1).id });
    },
  },
  {
    name: 'photos',
    states: ['scrolled'],
    open: async (context) => {
      await addPhotos(context, '/routes/*');
      await openOwnRoute(context);
    },
  },
  { name: 'menu', open: (context) => pressOnOwnRoute(context, 'common.actions.more') },
  { name: 'full-map', open: (context) => pressOnOwnRoute(context, 'common.track.expand') },
  { name: 'navigate', open: (context) => pressOnOwnRoute(context, 'common.actions.navigate') },
  {
    name: 'edit',
    states: DETAIL_STATES,
    open: async (context) =>
      context.app.navigate('EditRoute', { routeId: await openOwnRoute(context) }),
  },
  { name: 'publish', account: 'new', states: DETAIL_STATES, open: openPublishForm },
  {
    name: 'publish-invalid',
    account: 'new',
    open: async (context) => {
      await openPublishForm(context);
      await context.pressKey('routes.publish.submit');
    },
  },
  {
    name: 'publish-too-short',
    account: 'new',
    open: (context) =>
      openPublishForm(context, [
        [35, 32.7],
        [35, 32.701],
      ]),
  },
  {
    name: 'publish-untrimmed',
    account: 'new',
    open: async (context) => {
      await openPublishForm(context);
      await context.pressKey('routes.preview.trim');
    },
  },
  {
    name: 'publish-without-preview',
    account: 'new',
    open: async (context) => {
      await context.app.page.route('**/route-preview*', (request) => request.abort());
      await openPublishForm(context);
      await context.app.waitUntilIdle();
      await context.app.page.unroute('**/route-preview*');
    },
  },
  { name: 'import', states: ['loaded', 'offline'], open: ({ app }) => app.navigate('ImportGpx') },
  { name: 'import-refused', open: (context) => pickGpxFile(context, '<kml></kml>') },
  { name: 'import-form', open: (context) => pickGpxFile(context) },
  { name: 'pending', open: importRoute },
  { name: 'long-title', states: FORM_STATES, open: (context) => importRoute(context, LONG_TITLE) },
  {
    name: 'long-title-list',
    open: async (context) => {
      await importRoute(context, LONG_TITLE);
      await context.app.navigate('Routes');
    },
  },
  {
    name: 'refused',
    open: async (context) => {
      await refuseWrites(context, '/routes', 'route_hidden_by_trimming');
      await importRoute(context);
      await context.app.setOnline(true);
    },
  },
  {
    name: 'hidden',
    open: async (context) => {
      await markAsHidden(context, '/routes/*');
      await openOwnRoute(context);
    },
  },
  {
    name: 'delete',
    open: async (context) => {
      await pressOnOwnRoute(context, 'common.actions.more');
      await context.pressKey('common.actions.delete');
    },
  },
  {
    name: 'no-matches',
    open: async ({ app }) => {
      await app.navigate('Routes');
      await app.page.getByRole('searchbox').fill('zzz');
      await app.getText(await app.translate('routes.noMatches.title')).waitFor();
    },
  },
  { name: 'saved-detail', open: (context) => pressOnOwnRoute(context, 'routes.saved.save') },
  {
    name: 'saved-remove',
    open: async (context) => {
      await pressOnOwnRoute(context, 'routes.saved.save');
      await context.pressKey('routes.saved.remove');
    },
  },
  {
    name: 'saved-withdrawn',
    open: async (context) => {
      const { app, pressKey } = context;
      const routeId = await openOwnRoute(context);
      await pressKey('routes.saved.save');
      await app.getText(await app.translate('routes.saved.available')).waitFor();
      await app.page.route(`**/routes/${routeId}`, (request) =>
        request.fulfill({
          status: 404,
          json: { code: 'not_found', message: 'Simulated deletion' },
        }),
      );
      await app.launch();
      await app.navigate('RouteDetail', { routeId });
    },
  },
  { name: 'saved-empty', open: ({ app }) => app.navigate('SavedRoutes') },
  {
    name: 'saved-list',
    states: ['loaded', 'offline'],
    open: async ({ app, api, pressKey }) => {
      for (const { id } of (await api.get('/routes?limit=3')).items) {
        await app.navigate('RouteDetail', { routeId: id });
        await pressKey('routes.saved.save');
        await pressKey('common.actions.back');
        await app.withDevice((device) => {
          device.offlineMaps.failsDownloads = device.offlineMaps.regions.size === 2;
        });
      }
      await app.navigate('SavedRoutes');
    },
  },
];
