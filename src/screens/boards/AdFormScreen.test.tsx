import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPhoto } from '../../../dev/fakes/FakeMediaService';
import { AD_ID, createAd } from '../../../dev/testing/adFactories';
import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { flushPromises, startRuntime } from '../../../dev/testing/startRuntime';
import AdFormScreen from './AdFormScreen';

async function fillForm(board, api = new FakeApi().on('POST /ads', {})) {
  const app = await renderScreen(AdFormScreen, { params: { board }, api });
  fireEvent.changeText(screen.getByLabelText('Title'), 'For sale');
  fireEvent.changeText(screen.getByLabelText('Price'), '₪12,500');
  await press('Other', 'radio');
  await press('South', 'radio');
  return app;
}

it('acceptance 7: shows an error for a horse ad with no photo, and publishes nothing', async () => {
  const { api } = await fillForm('horses');

  await press('Publish the ad');

  expect(screen.getByText('A horse ad needs at least one photo')).toBeOnTheScreen();
  expect(api.getRequests('POST /ads')).toEqual([]);
});

it('T4: publishes equipment with no photo and the typed price as an integer', async () => {
  const { api } = await fillForm('equipment');

  await press('Publish the ad');

  expect(api.getRequests('POST /ads')[0].body).toMatchObject({ priceIls: 12500, photoUrls: [] });
});

it('sends a horse ad that was written offline, with its photo, on reconnection', async () => {
  const api = new FakeApi().on('POST /media', { url: '/media/1.jpg' }).on('POST /ads', {});
  const { device } = await fillForm('horses', api);
  await act(() => device.network.setOnline(false));
  fireEvent.changeText(screen.getByLabelText('Age'), '7');
  device.media.queueGalleryPick(createPhoto());
  await press('Gallery');
  await press('Publish the ad');

  await act(() => device.network.setOnline(true));
  await act(flushPromises);

  expect(api.getRequests('POST /ads').map(({ body }) => body)).toMatchObject([
    { ageYears: 7, heightCm: null, photoUrls: ['/media/1.jpg'] },
  ]);
});

it('restores the draft after the form was left', async () => {
  const app = await fillForm('equipment');
  screen.unmount();

  await renderScreen(AdFormScreen, { params: { board: 'equipment' }, app });

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('₪12,500');
});

it('saves a new photo order', async () => {
  const api = new FakeApi().on(`GET /ads/${AD_ID}`, createAd()).on(`PUT /ads/${AD_ID}`, {});
  await renderScreen(AdFormScreen, { params: { board: 'horses', adId: AD_ID }, api });

  await press('Move attachment 2 to the front');
  await press('Save');

  expect(api.getRequests(`PUT /ads/${AD_ID}`)[0].body.photoUrls).toEqual([
    '/media/2.jpg',
    '/media/1.jpg',
  ]);
});

it('sends a refused ad again as a creation once it is corrected', async () => {
  const api = new FakeApi().on('POST /ads', replyWithError(422, 'invalid_input'));
  const app = await startRuntime({ api });
  const args = { adCreate: createAd() };
  await app.runtime.outbox.enqueue({ endpoint: 'createAd', args, entityId: AD_ID, title: 'Ad' });
  await renderScreen(AdFormScreen, { params: { board: 'horses', adId: AD_ID }, app });
  api.on('POST /ads', {});

  fireEvent.changeText(screen.getByLabelText('Title'), 'Corrected');
  await press('Save');

  expect(api.getRequests('POST /ads').at(-1).body).toMatchObject({ id: AD_ID, title: 'Corrected' });
  expect(app.runtime.outbox.getOperations()).toEqual([]);
});
