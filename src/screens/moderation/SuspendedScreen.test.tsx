import { screen, waitFor } from '@testing-library/react-native';

import { LiveRideApi } from '../../../dev/testing/LiveRideApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createPage, startRuntime } from '../../../dev/testing/startRuntime';
import { applySuspension } from '../../stores/suspension';
import DeleteAccountScreen from '../me/DeleteAccountScreen';
import SuspendedScreen from './SuspendedScreen';

const CONTACT = { id: 'mom', name: 'Mom', phone: '+12025550101', email: null };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T08:00:00Z') }));
afterEach(() => jest.useRealTimers());

async function renderSuspended({ Component = SuspendedScreen, isRiding = false } = {}) {
  const api = new LiveRideApi().on('GET /emergency-contacts', createPage([CONTACT]));
  const app = await startRuntime({ api });
  const { liveRide, recorder, store } = app.runtime;
  if (isRiding) {
    await recorder.startRide();
    await liveRide.share();
    await liveRide.setReturnTime(Date.parse('2027-01-10T10:00:00Z'));
  }
  store.dispatch(applySuspension());
  return renderScreen(Component, { app });
}

it('ends the live ride on the server when the recording stops', async () => {
  const { api } = await renderSuspended({ isRiding: true });

  await press('Stop recording');

  expect(api.ride).toBeNull();
});

it('extends the return time', async () => {
  const { api } = await renderSuspended({ isRiding: true });

  await press('Add 30 min');

  expect(api.ride.returnAt).toBe('2027-01-10T10:30:00.000Z');
});

it('revokes the live link', async () => {
  const { api } = await renderSuspended({ isRiding: true });

  await press('Stop sharing');

  expect(api.ride.shareUrl).toBeNull();
});

it('offers no new link or alert', async () => {
  await renderSuspended();

  expect(screen.queryByText(/Share a link|Turn on the alert/)).toBeNull();
});

it('loads the emergency contacts for the distress SMS', async () => {
  const { runtime } = await renderSuspended();

  expect(runtime.emergencyContacts.getState().contacts).toEqual([CONTACT]);
});

it('exports the data', async () => {
  const { api, device } = await renderSuspended();
  api.on('GET /me/export', '{}');

  await press(/Export my data/);

  await waitFor(() => expect(device.share.sharedFiles).toHaveLength(1));
});

it('opens the deletion of the account', async () => {
  const { navigations } = await renderSuspended();

  await press(/Delete account/);

  expect(navigations).toEqual([{ name: 'DeleteAccount', params: undefined }]);
});

it('says what outlives the deletion', async () => {
  await renderSuspended({ Component: DeleteAccountScreen });

  expect(screen.getByText(/a new account with the same .* starts suspended/)).toBeOnTheScreen();
});
