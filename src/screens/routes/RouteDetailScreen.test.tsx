import { act, screen } from '@testing-library/react-native';

import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import {
  createOwnRoute,
  createRoute,
  createRouteFields,
  ROUTE_ID,
} from '../../../dev/testing/routeFactories';
import { flushPromises, ME, startRuntime } from '../../../dev/testing/startRuntime';
import { buildRouteCreation } from './routeCreation';
import RouteDetailScreen from './RouteDetailScreen';

const params = { routeId: ROUTE_ID };

function renderDetail(route = createRoute()) {
  const api = new FakeApi()
    .on(`GET /routes/${ROUTE_ID}`, route)
    .on(`GET /routes/${ROUTE_ID}/gpx`, '<gpx/>')
    .on(`GET /routes/${ROUTE_ID}/hazards`, { items: [] });
  return renderScreen(RouteDetailScreen, { params, api });
}

async function startWithSavedRoute() {
  const app = await startRuntime();
  await app.runtime.savedRoutes.save(createRoute());
  return app;
}

async function renderRefusedRoute() {
  const api = new FakeApi().on('POST /routes', replyWithError(422, 'route_too_short'));
  const app = await startRuntime({ api });
  await app.runtime.outbox.enqueue(buildRouteCreation(createRouteFields()));
  await flushPromises();
  return renderScreen(RouteDetailScreen, { params, app });
}

it('starts a trip on the route', async () => {
  const { navigations } = await renderDetail();

  await press('Start trip');

  expect(navigations).toEqual([{ name: 'Recorder', params }]);
});

it('G2: leaves out the ascent of a route without altitudes', async () => {
  await renderDetail(createRoute({ elevationM: null }));

  expect(screen.getByLabelText('12.4 km')).toBeOnTheScreen();
  expect(screen.queryByText('m ascent')).toBeNull();
});

it('opens the profile of the author', async () => {
  const { navigations } = await renderDetail();

  await press(/Yoav/);

  expect(navigations).toEqual([{ name: 'RiderProfile', params: { userId: 'yoav' } }]);
});

it('hands the start to Waze', async () => {
  const { device } = await renderDetail();

  await press('Navigate');
  await press('Waze');

  expect(device.links.openedUrls).toEqual(['https://waze.com/ul?ll=32,35&navigate=yes']);
});

it('shares the title, the facts and a link', async () => {
  const { device } = await renderDetail();

  await press('Share');

  expect(device.share.sharedTexts).toEqual([
    `Carmel ridge\n12.4 km · Medium · North\ndahara://routes/${ROUTE_ID}`,
  ]);
});

it('shares the GPX file under a safe name', async () => {
  const { device } = await renderDetail(createRoute({ title: '../Carmel: ridge' }));

  await press('More actions');
  await press('Export GPX file');

  const path = `accounts/${ME.id}/exports/Carmel-ridge.gpx`;
  expect(device.share.sharedFiles).toEqual([{ path, mimeType: 'application/gpx+xml' }]);
  expect(await device.files.readText(path)).toBe('<gpx/>');
});

it('warns that the horse access of an imported route is not verified', async () => {
  await renderDetail(createRoute({ isHorseAccessUnverified: true }));

  expect(screen.getByText('Horse access is not verified')).toBeOnTheScreen();
});

it('credits the source of an imported route', async () => {
  const source = { url: 'https://example.com/trail', credit: '© Trail mappers' };

  await renderDetail(createRoute({ author: null, source }));

  expect(screen.getByText(/© Trail mappers/)).toBeOnTheScreen();
});

it('tells the author that the route is hidden', async () => {
  await renderDetail(createOwnRoute({ hiddenAt: '2027-01-02T00:00:00Z' }));

  expect(screen.getByText('The route is hidden from others')).toBeOnTheScreen();
});

it('says why the server refused the route', async () => {
  await renderRefusedRoute();

  expect(screen.getByText('A route must be at least 200 m long.')).toBeOnTheScreen();
});

it('opens the form from the notice of a refused route', async () => {
  const { navigations } = await renderRefusedRoute();

  await press('Edit');

  expect(navigations).toEqual([{ name: 'EditRoute', params }]);
});

it('offers no deletion to another rider', async () => {
  await renderDetail();

  await press('More actions');

  expect(screen.getByText('Export GPX file')).toBeOnTheScreen();
  expect(screen.queryByText('Delete')).toBeNull();
});

it('queues the deletion of an own route with no connection', async () => {
  const { runtime, setOnline, hasGoneBack } = await renderDetail(createOwnRoute());
  act(() => setOnline(false));

  await press('More actions');
  await press('Delete');
  await press('Delete');

  expect(runtime.outbox.getOperations()).toMatchObject([{ endpoint: 'deleteRoute', args: params }]);
  expect(hasGoneBack()).toBe(true);
});

it('saves the route with its map and hazards', async () => {
  const { runtime } = await renderDetail();

  await press('Save for offline use');

  expect(runtime.savedRoutes.find(ROUTE_ID)).toMatchObject({ mapSizeBytes: 4e6, hazards: [] });
  expect(screen.getByText(/Track and map · .4 MB/)).toBeOnTheScreen();
});

it('confirms that the route was saved', async () => {
  await renderDetail();

  await press('Save for offline use');

  expect(screen.getByText('Added to your saved routes')).toBeOnTheScreen();
});

it('opens a saved route after a restart, with no connection and no cache', async () => {
  const firstApp = await startWithSavedRoute();
  firstApp.setOnline(false);

  await renderScreen(RouteDetailScreen, { params, app: await firstApp.restart() });

  expect(screen.getByRole('heading', { name: 'Carmel ridge' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start trip' })).toBeEnabled();
});

it('warns of the saved hazards with no connection and no cache', async () => {
  const app = await startWithSavedRoute();
  const hazard = {
    id: 'gate',
    category: 'fence',
    lat: 32,
    lng: 35,
    distanceAlongKm: 4.2,
    observedAt: '2027-01-01T00:00:00Z',
  };
  await app.runtime.savedRoutes.update(ROUTE_ID, { hazards: [hazard] });
  app.setOnline(false);

  await renderScreen(RouteDetailScreen, { params, app });

  expect(screen.getByText(/4\.2 km/)).toBeOnTheScreen();
  expect(screen.getByLabelText('hazard marker gate')).toBeOnTheScreen();
});

it('keeps the saved copy of a route that the server no longer shows', async () => {
  const app = await startWithSavedRoute();
  app.api.on(`GET /routes/${ROUTE_ID}`, replyWithError(404, 'not_found'));

  await renderScreen(RouteDetailScreen, { params, app });

  expect(screen.getByText('This is your saved copy')).toBeOnTheScreen();
});

it('updates the saved copy from the server', async () => {
  const app = await startWithSavedRoute();
  app.api.on(`GET /routes/${ROUTE_ID}`, createRoute({ title: 'Renamed' }));

  await renderScreen(RouteDetailScreen, { params, app });

  expect(app.runtime.savedRoutes.find(ROUTE_ID).route.title).toBe('Renamed');
});
