import { act, screen } from '@testing-library/react-native';

import { createFix } from '../../../dev/fakes/FakeLocationService';
import { FakeMap } from '../../../dev/fakes/fakeViews';
import { FakeApi } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createRoute, createRouteFields, ROUTE_ID } from '../../../dev/testing/routeFactories';
import { createPage, flushPromises, ME, startRuntime } from '../../../dev/testing/startRuntime';
import { buildRouteCreation } from './routeCreation';
import RoutesScreen from './RoutesScreen';

function renderRoutes(routes = [createRoute()]) {
  const bounds = { west: 35, south: 32, east: 35, north: 32 };
  const cluster = { lat: 32, lng: 35, count: 1, itemId: ROUTE_ID, bounds };
  const api = new FakeApi()
    .on('GET /routes', createPage(routes))
    .on('GET /routes/map', { totalCount: 1, clusters: [cluster], routes: [] })
    .on(`GET /routes/${ROUTE_ID}`, createRoute());
  return renderScreen(RoutesScreen, { api });
}

async function renderMapWithLine() {
  const app = await renderRoutes();
  app.api.on('GET /routes/map', { totalCount: 1, clusters: [], routes: [createRoute()] });
  await press('Show map');
  return app;
}

const getMapProps = () => screen.UNSAFE_getByType(FakeMap).props;
const getLastParams = (api, route = 'GET /routes') => api.getRequests(route).at(-1).params;

afterEach(() => jest.useRealTimers());

it('opens the pressed route', async () => {
  const { navigations } = await renderRoutes();

  await press(/Carmel ridge/);

  expect(navigations).toEqual([{ name: 'RouteDetail', params: { routeId: ROUTE_ID } }]);
});

it('shows the English title of an imported route in English', async () => {
  await renderRoutes([createRoute({ title: 'נוף הכרמל', titleEn: 'Carmel scenic trail' })]);

  expect(screen.getByText('Carmel scenic trail')).toBeOnTheScreen();
});

it('requests the filters that were chosen in the sheet', async () => {
  const { api } = await renderRoutes();

  await press('Filter');
  for (const name of ['Arava', 'Hard', 'Night', '5–10']) await press(name, 'radio');
  await press('Show routes');

  expect(getLastParams(api)).toEqual({
    region: 'arava',
    difficulty: 'hard',
    type: 'night',
    minKm: 5,
    maxKm: 10,
  });
});

it('keeps a choice when the filter sheet is dismissed', async () => {
  const { api } = await renderRoutes();
  await press('Filter');
  await press('Hard', 'radio');

  await press('Close');

  expect(getLastParams(api)).toEqual({ difficulty: 'hard' });
});

it('requests only the routes of the rider under My routes', async () => {
  const { api } = await renderRoutes();

  await press('My routes');

  expect(getLastParams(api)).toEqual({ authorId: ME.id });
});

it('offers to clear a filter that matches nothing', async () => {
  const { api } = await renderRoutes([]);
  await press('South');

  await press('Clear search and filters');

  expect(api.getRequests('GET /routes')[1].params).toEqual({ region: 'south' });
  expect(screen.getByText('No routes yet')).toBeOnTheScreen();
});

it('sends a rounded position for Near me', async () => {
  const { api, device } = await renderRoutes();
  device.location.lastKnownFix = createFix({ lat: 32.73412, lng: 34.98765 });

  await press('Near me');

  expect(getLastParams(api)).toEqual({ lat: 32.73, lng: 34.99 });
  expect(device.location.watcherCount).toBe(0);
});

it('keeps the list and offers Settings when location is denied', async () => {
  const { device } = await renderRoutes();
  device.location.setPermission('blocked');
  await act(async () => device.system.leaveAndReturn());

  await press('Near me');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByText('Carmel ridge')).toBeOnTheScreen();
});

it('says that no location was found after 10 s without a fix', async () => {
  await renderRoutes();
  jest.useFakeTimers();
  await press('Near me');

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText('Your location was not found')).toBeOnTheScreen();
});

it('lists an unsent route, marked as pending, with no connection and no cache', async () => {
  const app = await startRuntime();
  app.setOnline(false);
  await app.runtime.outbox.enqueue(buildRouteCreation(createRouteFields({ title: 'New loop' })));

  await renderScreen(RoutesScreen, { app });

  expect(screen.getByRole('button', { name: 'New loop' })).toHaveTextContent(/Waiting to send/);
});

it('leaves out a route whose deletion is unsent', async () => {
  const { runtime, setOnline } = await renderRoutes();

  await act(async () => {
    setOnline(false);
    await runtime.outbox.enqueue({
      endpoint: 'deleteRoute',
      args: { routeId: ROUTE_ID },
      entityId: ROUTE_ID,
      title: 'Deletion',
      isDeletion: true,
    });
  });

  expect(screen.queryByText('Carmel ridge')).toBeNull();
});

it('applies the filters of the list to the map', async () => {
  const { api } = await renderRoutes();
  await press('South');

  await press('Show map');

  expect(getLastParams(api, 'GET /routes/map').region).toBe('south');
});

it('shows a card for the selected marker', async () => {
  await renderRoutes();
  await press('Show map');

  await press(`route marker ${ROUTE_ID}`);

  expect(screen.getByText('12.4 km · Medium · North')).toBeOnTheScreen();
});

it.each([
  [0.5, 1],
  [1, 0],
])('in a viewport of %d° of latitude, draws %d lines', async (spanDegrees, expectedCount) => {
  await renderMapWithLine();
  const bounds = { west: 34.5, south: 32, east: 35.5, north: 32 + spanDegrees };

  act(() => getMapProps().onViewportChange({ bounds }));
  await act(flushPromises);

  expect(getMapProps().lines).toHaveLength(expectedCount);
});

it('opens a route from the list of the area in view', async () => {
  const { navigations } = await renderMapWithLine();

  await press('List');
  await press(/Carmel ridge/);

  expect(navigations).toEqual([{ name: 'RouteDetail', params: { routeId: ROUTE_ID } }]);
});
