import { markAsHidden, refuseWrites } from './harness/overrideResponses';
import { DETAIL_STATES, FORM_STATES, LIST_STATES } from './harness/scene';
import type { Scene, SceneContext } from './harness/scene';

interface Report {
  id: string;
  status: string;
  lat: number;
  lng: number;
}

async function listReports({ api }: SceneContext): Promise<Report[]> {
  return (await api.get('/hazard-reports')).items;
}

function openOwnReport(status: string): Scene['open'] {
  return async (context) => {
    const report = (await listReports(context)).find((item) => item.status === status);
    await context.app.navigate('HazardDetail', { reportId: report?.id ?? '' });
  };
}

async function findCarmelRouteId({ api }: SceneContext): Promise<string> {
  return (await api.get(`/routes?q=${encodeURIComponent('סובב רכס הכרמל')}`)).items[0].id;
}

async function findCarmelHazard(context: SceneContext): Promise<Report> {
  const routeId = await findCarmelRouteId(context);
  return (await context.api.get(`/routes/${routeId}/hazards`)).items.at(-1);
}

async function fillForm({ app, pressKey }: SceneContext) {
  await app.navigate('ReportHazard');
  await pressKey('hazards.tiles.fence');
  await app.fill(await app.translate('hazards.form.description'), 'גדר תיל קרועה על השביל');
  // Typing scrolled the form to the description.
  await app.getText(await app.translate('hazards.form.what')).scrollIntoViewIfNeeded();
}

async function submitReport(context: SceneContext) {
  await fillForm(context);
  const label = await context.app.translate('hazards.form.submit');
  await context.app.press(label);
  await context.app.getControl(label).waitFor({ state: 'hidden' });
}

async function queueReport(context: SceneContext) {
  await context.app.setOnline(false);
  await submitReport(context);
}

async function openNewestEntry({ app }: SceneContext) {
  await app.navigate('MyReports');
  await app.press(/גדר תיל קרועה על השביל/);
}

async function openCamera({ app, pressKey }: SceneContext) {
  await app.navigate('ReportHazard');
  await pressKey('common.media.camera');
}

export const scenes: Scene[] = [
  { name: 'form', states: FORM_STATES, open: fillForm },
  {
    name: 'form-media',
    open: async (context) => {
      await fillForm(context);
      await context.app.pickPhoto(() => context.pressKey('common.media.gallery'));
    },
  },
  {
    name: 'form-dragged',
    open: async (context) => {
      await fillForm(context);
      await context.app.waitUntilIdle();
      const map = context.app.page.locator('.maplibregl-canvas:visible');
      await map.dragTo(map, {
        sourcePosition: { x: 220, y: 160 },
        targetPosition: { x: 160, y: 135 },
      });
      await context.app.getControl(await context.app.translate('common.location.undo')).waitFor();
    },
  },
  { name: 'camera', open: openCamera },
  {
    name: 'camera-recording',
    open: async (context) => {
      await openCamera(context);
      await context.pressKey('common.media.video');
      await context.pressKey('common.media.startVideo');
    },
  },
  {
    name: 'detail-hidden',
    states: ['loaded', 'scrolled'],
    open: async (context) => {
      await markAsHidden(context, '/hazard-reports/*');
      await openOwnReport('submitted')(context);
    },
  },
  {
    name: 'form-offline',
    states: FORM_STATES,
    open: async (context) => {
      await context.app.setOnline(false);
      await fillForm(context);
    },
  },
  {
    name: 'form-nearby',
    open: async (context) => {
      const { lat, lng } = await findCarmelHazard(context);
      await context.app.emitFixes([{ lat: lat + 0.0008, lng }]);
      await fillForm(context);
      const label = await context.app.translate('hazards.form.nearbyAction');
      await context.app.getControl(label).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'form-no-location',
    states: FORM_STATES,
    open: async ({ app, pressKey }) => {
      await app.withDevice(({ location }) => location.setPermission('blocked'));
      await app.navigate('ReportHazard');
      await pressKey('hazards.form.submit');
    },
  },
  {
    name: 'form-draft',
    open: async (context) => {
      await fillForm(context);
      await context.pressKey('common.actions.back');
      await context.app.navigate('ReportHazard');
    },
  },
  {
    name: 'picker',
    open: async ({ app, pressKey }) => {
      await app.navigate('ReportHazard');
      await pressKey('common.location.expand');
    },
  },
  { name: 'list', states: LIST_STATES, open: ({ app }) => app.navigate('MyReports') },
  {
    name: 'list-unsent',
    open: async (context) => {
      await context.app.navigate('MyReports');
      await context.app.waitUntilIdle();
      await queueReport(context);
      await fillForm(context);
      await context.pressKey('common.actions.back');
    },
  },
  {
    name: 'detail-queued',
    open: async (context) => {
      await queueReport(context);
      await openNewestEntry(context);
    },
  },
  {
    name: 'detail-refused',
    open: async (context) => {
      await refuseWrites(context, '/hazard-reports', 'unsupported_media');
      await submitReport(context);
      await openNewestEntry(context);
    },
  },
  {
    name: 'close-report',
    open: async (context) => {
      await openOwnReport('forwarded')(context);
      await context.pressKey('hazards.detail.cleared');
    },
  },
  { name: 'detail-forwarded', states: DETAIL_STATES, open: openOwnReport('forwarded') },
  { name: 'detail-no-address', states: ['loaded', 'scrolled'], open: openOwnReport('submitted') },
  { name: 'detail-resolved', states: ['loaded', 'scrolled'], open: openOwnReport('resolved') },
  { name: 'detail-rejected', states: ['loaded', 'scrolled'], open: openOwnReport('rejected') },
  {
    name: 'detail-other-rider',
    open: async (context) =>
      context.app.navigate('HazardDetail', { reportId: (await findCarmelHazard(context)).id }),
  },
  {
    name: 'route-warnings',
    open: async (context) =>
      context.app.navigate('RouteDetail', { routeId: await findCarmelRouteId(context) }),
  },
  {
    name: 'recorder',
    open: async (context) =>
      context.app.navigate('Recorder', { routeId: await findCarmelRouteId(context) }),
  },
  {
    name: 'routes-map',
    open: async ({ app, pressKey }) => {
      await app.emitFixes([{ lat: 32.68, lng: 35.04 }]);
      await app.navigate('Routes');
      await pressKey('common.nearMe.label');
      await pressKey('routes.showMap');
    },
  },
];
