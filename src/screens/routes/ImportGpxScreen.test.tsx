import { act, screen } from '@testing-library/react-native';

import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createLine } from '../../../dev/testing/routeFactories';
import { i18n } from '../../i18n';
import ImportGpxScreen from './ImportGpxScreen';

const PARSED_GPX = {
  name: null,
  distanceKm: 1,
  region: 'south',
  geometry: createLine(),
  segmentStartIndexes: [0],
};

async function pickFile({ response = PARSED_GPX, sizeBytes = 1000 } = {}) {
  const api = new FakeApi().on('POST /gpx/parse', response).on('POST /routes', {});
  const app = await renderScreen(ImportGpxScreen, { api });
  app.device.media.queueDocumentPick({ uri: 'file:///a', name: 'Negev loop.GPX', sizeBytes });
  await press('Choose a file');
  return app;
}

it('says that choosing a file needs a connection', async () => {
  const { setOnline } = await renderScreen(ImportGpxScreen);

  act(() => setOnline(false));

  expect(screen.getByText(i18n.t('common.offlineReadOnly'))).toBeOnTheScreen();
});

it('refuses a file over 20 MB without uploading it', async () => {
  const { api } = await pickFile({ sizeBytes: 20 * 1024 ** 2 + 1 });

  expect(screen.getByText('A GPX file can be up to 20 MB.')).toBeOnTheScreen();
  expect(api.getRequests('POST /gpx/parse')).toEqual([]);
});

it.each([
  ['gpx_only_waypoints', /only waypoints/],
  ['gpx_is_kml', /KML file/],
  ['gpx_not_xml', /may be a photo/],
  ['gpx_has_entities', /DOCTYPE/],
])('G4: names the cause %s', async (code, expectedMessage) => {
  await pickFile({ response: replyWithError(422, code) });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('refuses a track under 200 m before the form', async () => {
  await pickFile({ response: { ...PARSED_GPX, distanceKm: 0.15 } });

  expect(screen.getByText('A route must be at least 200 m long.')).toBeOnTheScreen();
});

it('removes its copy of the file', async () => {
  const { device } = await pickFile();

  expect([...device.files.entries.keys()].filter((path) => path.endsWith('.gpx'))).toEqual([]);
});

it('saves an unnamed track as a private, trimmed route with the name of the file', async () => {
  const { api } = await pickFile();

  await press('Hard', 'radio');
  await press('Save route');

  expect(api.getRequests('POST /routes')[0].body).toMatchObject({
    title: 'Negev loop',
    region: 'south',
    visibility: 'private',
    trimsEndpoints: true,
    geometry: PARSED_GPX.geometry,
  });
});
