import { act, screen } from '@testing-library/react-native';

import { FakeMap } from '../../../dev/fakes/fakeViews';
import { FakeApi } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createLine } from '../../../dev/testing/routeFactories';
import { flushPromises, startRuntime } from '../../../dev/testing/startRuntime';
import PublishRouteScreen from './PublishRouteScreen';

const params = { tripId: 'trip' };
const TRIP = {
  id: 'trip',
  title: 'Morning ride',
  startedAt: '2027-01-01T06:00:00Z',
  endedAt: '2027-01-01T07:00:00Z',
  durationS: 3600,
  distanceKm: 1,
  geometry: createLine(1000),
  segmentStartIndexes: [0],
};
const PREVIEW = { geometry: createLine(800), segmentStartIndexes: [0], distanceKm: 0.8 };

function renderSentTrip({ trip = TRIP, preview = PREVIEW } = {}) {
  const api = new FakeApi()
    .on('GET /trips/trip', { ...trip, region: 'north' })
    .on('GET /trips/trip/route-preview', preview)
    .on('POST /routes', {});
  return renderScreen(PublishRouteScreen, { params, api });
}

async function renderUnsentTrip() {
  const app = await startRuntime();
  app.setOnline(false);
  const args = { tripCreate: TRIP };
  await app.runtime.outbox.enqueue({ endpoint: 'createTrip', args, entityId: 'trip', title: 'T' });
  return renderScreen(PublishRouteScreen, { params, app });
}

function getDrawnLines() {
  const { lines } = screen.UNSAFE_getByType(FakeMap).props;
  return Object.fromEntries(lines.map(({ kind, segments }) => [kind, segments[0]]));
}

it('draws the trimmed line of the server over the dashed trip', async () => {
  await renderSentTrip();

  expect(getDrawnLines()).toEqual({
    track: PREVIEW.geometry.coordinates,
    guide: TRIP.geometry.coordinates,
  });
});

it('draws the whole trip and warns when trimming is off', async () => {
  await renderSentTrip();

  await press('Hide the start and the end', 'switch');

  expect(getDrawnLines()).toEqual({ track: TRIP.geometry.coordinates });
  expect(screen.getByText('The whole track is published (1 km)')).toBeOnTheScreen();
});

it('says so when trimming leaves no line', async () => {
  await renderSentTrip({ preview: { ...PREVIEW, geometry: null } });

  expect(screen.getByText(/leaves nothing to publish/)).toBeOnTheScreen();
});

it('publishes with trimming on by default', async () => {
  const { api } = await renderSentTrip();

  await press('Easy', 'radio');
  await press('Publish route');

  expect(api.getRequests('POST /routes')[0].body).toMatchObject({
    tripId: 'trip',
    title: 'Morning ride',
    region: 'north',
    difficulty: 'easy',
    visibility: 'public',
    trimsEndpoints: true,
  });
});

it('requires a difficulty', async () => {
  const { api } = await renderSentTrip();

  await press('Publish route');

  expect(screen.getByText('This field is required')).toBeOnTheScreen();
  expect(api.getRequests('POST /routes')).toEqual([]);
});

it('acceptance 6: offers no form for a 150 m trip', async () => {
  await renderSentTrip({ trip: { ...TRIP, distanceKm: 0.15 } });

  expect(screen.getByText('A route must be at least 200 m long.')).toBeOnTheScreen();
});

it('draws no solid line and says why with no connection', async () => {
  await renderUnsentTrip();

  expect(getDrawnLines()).toEqual({ guide: TRIP.geometry.coordinates });
  expect(screen.getByText('The exact line cannot be shown now')).toBeOnTheScreen();
});

it('sends a route that was published offline after its trip', async () => {
  const { api, setOnline } = await renderUnsentTrip();
  await press('North', 'radio');
  await press('Easy', 'radio');
  await press('Publish route');
  let finishTrip;
  api.on('POST /trips', () => new Promise((resolve) => (finishTrip = resolve)));
  api.on('POST /routes', {});

  await act(async () => setOnline(true));
  await act(flushPromises);
  expect(api.getRequests('POST /routes')).toHaveLength(0);
  await act(async () => finishTrip({}));
  await act(flushPromises);

  expect(api.getRequests('POST /routes')).toHaveLength(1);
});
