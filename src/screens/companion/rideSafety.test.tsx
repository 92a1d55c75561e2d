import { act, screen } from '@testing-library/react-native';

import { replyWithError } from '../../../dev/testing/FakeApi';
import { LiveRideApi, SHARE_URL } from '../../../dev/testing/LiveRideApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createPage, flushPromises, startRuntime } from '../../../dev/testing/startRuntime';
import RecorderScreen from '../trips/recorder/RecorderScreen';

const CONTACT = { id: 'mom', name: 'Mom', phone: '+12025550101', email: null };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T08:00:00Z') }));
afterEach(() => jest.useRealTimers());

async function openSheet(contacts = [CONTACT]) {
  const api = new LiveRideApi().on('GET /emergency-contacts', createPage(contacts));
  const app = await startRuntime({ api });
  await app.runtime.emergencyContacts.synchronize();
  await app.runtime.recorder.startRide();
  const rendered = await renderScreen(RecorderScreen, { app });
  await press(/^Ride safety/);
  return rendered;
}

async function runAction(action) {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

it('hands the link to the share sheet', async () => {
  const { device } = await openSheet();

  await press('Share a link');

  expect(device.share.sharedTexts).toEqual([`Follow my ride live on Dahara:\n${SHARE_URL}`]);
});

it('shows the alert as armed only after the server confirms it', async () => {
  const { api } = await openSheet();
  let release;
  api.nextRequestDelay = new Promise((resolve) => (release = resolve));

  await press('Turn on the alert');
  expect(screen.queryByText('Back by 12:00')).toBeNull();
  await runAction(release);

  expect(screen.getByText(/ends by 12:15, we alert your emergency contact/)).toBeTruthy();
});

it('extends the return time', async () => {
  const { api } = await openSheet();
  await press('Turn on the alert');

  await press('Add 30 min');

  expect(api.ride.returnAt).toBe('2027-01-10T10:30:00.000Z');
});

it('asks for a contact when there is none', async () => {
  await openSheet([]);

  expect(screen.getByText('The alert needs an emergency contact.')).toBeTruthy();
});

it('says why the server refused to arm', async () => {
  const { api } = await openSheet();
  api.refusal = replyWithError(409, 'no_reachable_contact');

  await press('Turn on the alert');

  expect(screen.getByText(/^No emergency contact can be reached/)).toBeTruthy();
});

it('warns while a finished ride has not reached the server', async () => {
  const { runtime, setOnline } = await openSheet();
  await press('Turn on the alert');
  await press('Close');

  await runAction(() => setOnline(false));
  await runAction(() => runtime.recorder.stopRide());

  expect(screen.getByText(/^Open Dahara with a signal before 12:15/)).toBeTruthy();
});

it('says that resuming a stopped ride does not restore the alert', async () => {
  const { runtime } = await openSheet();
  await press('Turn on the alert');
  await press('Close');

  await runAction(() => runtime.recorder.stopRide());
  await runAction(() => runtime.recorder.resumeRide());

  expect(screen.getByText(/^Stopping the ride turned off/)).toBeTruthy();
});
