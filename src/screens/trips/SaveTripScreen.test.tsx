import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRideFixes } from '../../../dev/fakes/createRideFixes';
import { createPhoto } from '../../../dev/fakes/FakeMediaService';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { flushPromises, startRuntime } from '../../../dev/testing/startRuntime';
import { navigationRef } from '../../navigation/navigationRef';
import SaveTripScreen from './SaveTripScreen';
import TripDetailScreen from './TripDetailScreen';

async function renderAfterRide(distanceM) {
  const app = await startRuntime();
  app.setOnline(false);
  await app.runtime.recorder.startRide();
  await app.device.location.emitFixes(createRideFixes({ distanceM }));
  await app.runtime.recorder.stopRide();
  return renderScreen(SaveTripScreen, { app });
}

it('moves the ride to the outbox as a private trip while offline', async () => {
  const { runtime } = await renderAfterRide(500);
  fireEvent.changeText(screen.getByLabelText('Title'), ' Carmel ');
  await press('Save');
  expect(runtime.outbox.getOperations()).toMatchObject([
    { args: { tripCreate: { title: 'Carmel', visibility: 'private' } } },
  ]);
  expect(runtime.recorder.getState().ride).toBeNull();
});

it('uploads an attached photo and sends the trip with its URL when the signal returns', async () => {
  const { api, device, setOnline } = await renderAfterRide(500);
  api.on('POST /media', { url: '/media/a.jpg' }).on('POST /trips', {});
  device.media.queueGalleryPick(createPhoto());
  await press(/Gallery/);
  await press('Save');

  act(() => setOnline(true));
  await act(flushPromises);

  expect(api.getRequests('POST /trips')[0].body.photoUrls).toEqual(['/media/a.jpg']);
});

it('opens the detail of a ride that was saved offline', async () => {
  const app = await renderAfterRide(500);
  await press('Save');
  const { params } = app.navigations[0];

  await renderScreen(TripDetailScreen, { params, app });

  expect(screen.getByRole('button', { name: 'Publish as route' })).toBeEnabled();
});

it('keeps the ride when the outbox cannot be written', async () => {
  const { runtime, device, navigations } = await renderAfterRide(500);
  device.files.isFull = true;
  await press('Save');
  expect(runtime.recorder.getState().ride.status).toBe('stopped');
  expect(navigations).toEqual([]);
});

it('refuses a blank title', async () => {
  await renderAfterRide(500);
  fireEvent.changeText(screen.getByLabelText('Title'), '  ');
  await press('Save');
  expect(screen.getByText('This field is required')).toBeOnTheScreen();
});

it('offers no saving for a ride without movement', async () => {
  await renderAfterRide(0);
  expect(screen.getByText('No movement was recorded')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('saves the distance that was ridden while another screen covered the form', async () => {
  const { runtime, device } = await renderAfterRide(500);
  act(() => navigationRef.navigate('Previous'));
  await act(async () => {
    await runtime.recorder.resumeRide();
    await device.location.emitFixes(createRideFixes({ distanceM: 1000 }).slice(21));
    await runtime.recorder.stopRide();
  });
  act(() => navigationRef.goBack());
  await press('Save');
  const { tripCreate } = runtime.outbox.getOperations()[0].args;
  expect(tripCreate.segmentStartIndexes).toEqual([0, 21]);
});
