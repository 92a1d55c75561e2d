import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createRoute, createRouteFields, ROUTE_ID } from '../../../dev/testing/routeFactories';
import { createPage, flushPromises, startRuntime } from '../../../dev/testing/startRuntime';
import { createStoredTrip, createTripInput } from '../../../dev/testing/trips';
import { navigationRef } from '../../navigation/navigationRef';
import { buildRouteCreation } from '../routes/routeCreation';
import EditTripScreen from './EditTripScreen';
import MyTripsScreen from './MyTripsScreen';
import TripDetailScreen from './TripDetailScreen';
import { enqueueTripCreation } from './tripWrites';

const params = { tripId: 'trip-1' };

function renderTrip(fields, Component = TripDetailScreen) {
  const api = new FakeApi().on('GET /trips/trip-1', createStoredTrip(fields));
  return renderScreen(Component, { params, api });
}

it('opens publishing for a 200 m trip', async () => {
  const { navigations } = await renderTrip({ distanceKm: 0.2 });
  await press('Publish as route');
  expect(navigations).toEqual([{ name: 'PublishRoute', params }]);
});

it('disables publishing for a 199 m trip and gives the reason', async () => {
  await renderTrip({ distanceKm: 0.199 });
  expect(screen.getByRole('button', { name: 'Publish as route' })).toBeDisabled();
  expect(screen.getByText('A route must be at least 200 m long.')).toBeOnTheScreen();
});

it('offers another viewer no action of the owner', async () => {
  await renderTrip({ user: { id: 'other', displayName: 'Yoav', avatarUrl: null } });
  await press('More actions');
  expect(screen.getByRole('button', { name: 'Export GPX file' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Publish|Edit|Delete/ })).toBeNull();
});

it.each([
  ['private', 'Morning ride: 222 m on horseback, recorded with Dahara'],
  ['public', 'Morning ride: 222 m on horseback, recorded with Dahara\ndahara://trips/trip-1'],
])('shares a %s trip', async (visibility, expectedText) => {
  const { device } = await renderTrip({ visibility });
  await press('Share');
  expect(device.share.sharedTexts).toEqual([expectedText]);
});

it('opens the profile of the rider whose trip it is', async () => {
  const user = { id: 'yoav', displayName: 'Yoav', avatarUrl: null };
  const { navigations } = await renderTrip({ user });

  await press(/Yoav/);

  expect(navigations).toEqual([{ name: 'RiderProfile', params: { userId: 'yoav' } }]);
});

it('opens the route that was published from the trip while it is still unsent', async () => {
  const { runtime, setOnline, navigations } = await renderTrip();
  act(() => setOnline(false));
  await act(() => runtime.outbox.enqueue(buildRouteCreation(createRouteFields(params))));

  await press('Open the published route');

  expect(navigations).toEqual([{ name: 'RouteDetail', params: { routeId: ROUTE_ID } }]);
});

describe('the route that the trip followed', () => {
  function renderWithRoute(routeReply) {
    const api = new FakeApi()
      .on('GET /trips/trip-1', createStoredTrip({ routeId: ROUTE_ID }))
      .on(`GET /routes/${ROUTE_ID}`, routeReply);
    return renderScreen(TripDetailScreen, { params, api });
  }

  it('opens from a row with its name', async () => {
    const { navigations } = await renderWithRoute(createRoute());

    await press(/Carmel ridge/);

    expect(navigations).toEqual([{ name: 'RouteDetail', params: { routeId: ROUTE_ID } }]);
  });

  it('has no row when the viewer cannot open it', async () => {
    await renderWithRoute(replyWithError(404, 'not_found'));

    expect(screen.queryByText('The route of this ride')).toBeNull();
  });
});

it('shares the GPX file that the server exports', async () => {
  const { api, device } = await renderTrip();
  api.on('GET /trips/trip-1/gpx', '<gpx/>');

  await press('More actions');
  await press('Export GPX file');

  expect(await device.files.readText(device.share.sharedFiles[0].path)).toBe('<gpx/>');
});

it('shares no file when the GPX export fails', async () => {
  const { api, device } = await renderTrip();
  api.on('GET /trips/trip-1/gpx', replyWithError(404, 'not_found'));

  await press('More actions');
  await press('Export GPX file');

  expect(device.share.sharedFiles).toEqual([]);
});

it('deletes a trip after confirmation', async () => {
  const { api, hasGoneBack } = await renderTrip();
  await press('More actions');
  await press('Delete');
  expect(api.getRequests('DELETE /trips/trip-1')).toHaveLength(0);
  await press('Delete');
  expect([api.getRequests('DELETE /trips/trip-1').length, hasGoneBack()]).toEqual([1, true]);
});

it('sends an edited title and leaves the form', async () => {
  const { api, hasGoneBack } = await renderTrip({}, EditTripScreen);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Carmel');
  await press('Save');
  expect(api.getRequests('PATCH /trips/trip-1')).toMatchObject([{ body: { title: 'Carmel' } }]);
  expect(hasGoneBack()).toBe(true);
});

it('R1: opens a queued trip without the server', async () => {
  const app = await startRuntime();
  app.setOnline(false);
  await enqueueTripCreation(app.runtime.outbox, createTripInput());
  await renderScreen(TripDetailScreen, { params, app });
  expect(screen.getByLabelText('0.22 km')).toBeOnTheScreen();
});

it('does not show a queued trip when a link opens another trip on its screen', async () => {
  const app = await startRuntime();
  app.setOnline(false);
  await enqueueTripCreation(app.runtime.outbox, createTripInput());
  await renderScreen(TripDetailScreen, { params, app });

  act(() => navigationRef.setParams({ tripId: 'trip-2' }));
  await act(flushPromises);

  expect(screen.queryByText('Morning ride')).toBeNull();
});

it.each([
  ['its detail', TripDetailScreen],
  ['My Trips', MyTripsScreen],
])('shows a trip that was sent in the background in %s while offline', async (_, Component) => {
  const trip = createStoredTrip();
  const api = new FakeApi()
    .on('POST /trips', trip)
    .on('GET /trips/trip-1', trip)
    .on('GET /trips', createPage([trip]));
  const app = await startRuntime({ api });
  await enqueueTripCreation(app.runtime.outbox, createTripInput());
  await flushPromises();
  app.setOnline(false);
  await renderScreen(Component, { params, app: await app.restart() });
  expect(screen.getByText('Morning ride')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting to send')).toBeNull();
});
