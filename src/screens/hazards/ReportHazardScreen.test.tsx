import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPhoto, createVideo } from '../../../dev/fakes/FakeMediaService';
import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import {
  createAuthority,
  createReport,
  createReportRequest,
} from '../../../dev/testing/hazardFixtures';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { flushPromises, ME, startRuntime } from '../../../dev/testing/startRuntime';
import ReportHazardScreen from './ReportHazardScreen';

const MEBIBYTE = 1024 * 1024;

function createApi() {
  let uploadCount = 0;
  return new FakeApi()
    .on('POST /media', () => ({ url: `/media/${++uploadCount}.jpg` }))
    .on('POST /hazard-reports', {})
    .on('GET /hazards/nearby', { items: [] })
    .on('GET /authorities/lookup', createAuthority());
}

async function fillForm(app) {
  await renderScreen(ReportHazardScreen, { app });
  await act(() => app.device.location.emitFix({ lat: 32.73, lng: 35.005 }));
  await press('Fence', 'radio');
  fireEvent.changeText(screen.getByLabelText('Description'), 'Torn wire');
}

async function attachMedia({ device }, ...media) {
  device.media.queueGalleryPick(...media);
  await press('Gallery');
}

function getDraft({ runtime }) {
  return runtime.store.getState().drafts[ME.id]?.hazardReport;
}

it('acceptance 4: queues a report with 2 photos offline and sends it on reconnecting', async () => {
  const app = await startRuntime({ api: createApi() });
  app.setOnline(false);
  await fillForm(app);
  await attachMedia(app, createPhoto(), createPhoto());
  await press('Send report');
  expect(app.runtime.outbox.getOperations()).toHaveLength(1);

  await act(async () => app.setOnline(true));
  await act(flushPromises);

  expect(app.api.getRequests('POST /hazard-reports').map(({ body }) => body)).toMatchObject([
    { category: 'fence', lat: 32.73, lng: 35.005, mediaUrls: ['/media/1.jpg', '/media/2.jpg'] },
  ]);
  expect(app.runtime.outbox.getOperations()).toEqual([]);
});

it('O2: uploads two reports made offline after a restart', async () => {
  const app = await startRuntime({ api: createApi() });
  app.setOnline(false);
  await app.runtime.outbox.enqueue(createReportRequest('first'));
  await app.runtime.outbox.enqueue(createReportRequest('second'));

  (await app.restart()).setOnline(true);
  await flushPromises();

  const ids = app.api.getRequests('POST /hazard-reports').map(({ body }) => body.id);
  expect(ids).toEqual(['first', 'second']);
});

it('names the authority before submitting', async () => {
  await fillForm(await startRuntime({ api: createApi() }));
  expect(await screen.findByText('Hof HaCarmel')).toBeOnTheScreen();
});

it('says offline that the authority is decided when sent', async () => {
  const app = await startRuntime({ api: createApi() });
  app.setOnline(false);
  await fillForm(app);
  expect(screen.getByText('The authority is decided when the report is sent')).toBeOnTheScreen();
});

it('points out the nearby report of the same category', async () => {
  const items = [
    createReport({ id: 'waste', category: 'waste', distanceM: 10 }),
    createReport({ id: 'fence', distanceM: 40 }),
  ];
  await fillForm(await startRuntime({ api: createApi().on('GET /hazards/nearby', { items }) }));
  expect(await screen.findByText('Already reported nearby: Broken fence')).toBeOnTheScreen();
});

it.each([
  ['a 61 s video', [createVideo({ durationS: 61 })], 'A video can be up to 60 seconds long.'],
  ['a 101 MB video', [createVideo({ sizeBytes: 101 * MEBIBYTE })], 'A video can be up to 100 MB.'],
  ['an 11 MB photo', [createPhoto({ sizeBytes: 11 * MEBIBYTE })], 'A photo can be up to 10 MB.'],
  ['a sixth attachment', Array(6).fill(createPhoto()), 'Up to 5 attachments'],
])('refuses %s and keeps the draft', async (_, media, expectedMessage) => {
  const app = await startRuntime({ api: createApi() });
  await fillForm(app);
  await attachMedia(app, ...media);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getDraft(app)).toMatchObject({ category: 'fence', description: 'Torn wire' });
});

it('refuses a text file named .jpg and keeps the draft', async () => {
  const app = await startRuntime({ api: createApi() });
  app.device.media.failsCompression = true;
  await fillForm(app);
  await attachMedia(app, createPhoto());
  expect(screen.getByText('This file is not a photo or a video.')).toBeOnTheScreen();
  expect(getDraft(app)).toMatchObject({ description: 'Torn wire', mediaUrls: [] });
});

it('keeps no draft of a position alone', async () => {
  const app = await renderScreen(ReportHazardScreen, { api: createApi() });
  await act(() => app.device.location.emitFix({ lat: 32.73, lng: 35.005 }));
  expect(getDraft(app)).toBeUndefined();
});

it('keeps the position of a restored draft when the rider is elsewhere', async () => {
  const app = await startRuntime({ api: createApi() });
  await fillForm(app);
  screen.unmount();
  await renderScreen(ReportHazardScreen, { app });
  await act(() => app.device.location.emitFix({ lat: 31, lng: 35 }));
  await press('Send report');
  expect(app.api.getRequests('POST /hazard-reports')[0].body.lat).toBe(32.73);
});

it('does not pin a restored draft that had no position to where the rider is now', async () => {
  const app = await renderScreen(ReportHazardScreen, { api: createApi() });
  await press('Fence', 'radio');
  screen.unmount();
  await renderScreen(ReportHazardScreen, { app });
  await act(() => app.device.location.emitFix({ lat: 31, lng: 35 }));
  expect(getDraft(app).position).toBeNull();
});

it('sends an edited refused report under its original id', async () => {
  const api = createApi().on('POST /hazard-reports', replyWithError(422, 'invalid_input'));
  const app = await startRuntime({ api });
  await app.runtime.outbox.enqueue(createReportRequest('refused'));
  await flushPromises();
  api.on('POST /hazard-reports', {});

  await renderScreen(ReportHazardScreen, { app, params: { reportId: 'refused' } });
  fireEvent.changeText(screen.getByLabelText('Description'), 'Edited');
  await press('Send report');

  const { body } = api.getRequests('POST /hazard-reports').at(-1);
  expect(body).toMatchObject({ id: 'refused', description: 'Edited' });
  expect(app.runtime.outbox.getOperations()).toEqual([]);
});
