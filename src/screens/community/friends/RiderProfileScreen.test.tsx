import { screen } from '@testing-library/react-native';

import { createRider } from '../../../../dev/testing/communityFactories';
import { FakeApi, replyWithError } from '../../../../dev/testing/FakeApi';
import { press } from '../../../../dev/testing/press';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createPage, ME } from '../../../../dev/testing/startRuntime';
import RiderProfileScreen from './RiderProfileScreen';

function renderProfile(rider = createRider(), api = new FakeApi()) {
  api.on(`GET /riders/${rider.id}`, rider);
  return renderScreen(RiderProfileScreen, { params: { userId: rider.id }, api });
}

it('offers to cancel a request once it is sent', async () => {
  const api = new FakeApi().on('PUT /friend-requests/rider-1', () => {
    api.on('GET /riders/rider-1', createRider({ friendshipState: 'outgoing' }));
    return {};
  });
  await renderProfile(createRider(), api);

  await press('Add friend');

  expect(await screen.findByText('Cancel request')).toBeOnTheScreen();
});

it('explains the daily limit of requests', async () => {
  const refusal = replyWithError(429, 'friend_request_limit');
  await renderProfile(createRider(), new FakeApi().on('PUT /friend-requests/rider-1', refusal));

  await press('Add friend');

  expect(await screen.findByText(/up to 50 friend requests a day/)).toBeOnTheScreen();
});

it('opens a direct chat', async () => {
  const { navigations } = await renderProfile();

  await press('Message');

  expect(navigations).toEqual([{ name: 'DirectChat', params: { userId: 'rider-1' } }]);
});

it('asks for confirmation before blocking', async () => {
  const { api } = await renderProfile();

  await press('More actions');
  await press('Block');

  expect(screen.getByText('Block Dana?')).toBeOnTheScreen();
  expect(api.getRequests('PUT /blocks/rider-1')).toHaveLength(0);
});

it('closes the profile of a rider once blocked', async () => {
  const api = new FakeApi().on('PUT /blocks/rider-1', {});
  const { hasGoneBack } = await renderProfile(createRider(), api);

  await press('More actions');
  await press('Block');
  await press('Block');

  expect(api.getRequests('PUT /blocks/rider-1')).toHaveLength(1);
  expect(hasGoneBack()).toBe(true);
});

it('leads from an empty profile to a chat with the rider', async () => {
  const api = new FakeApi().on('GET /riders/rider-1/trips', createPage([]));
  const { navigations } = await renderProfile(createRider(), api);

  await press('Suggest a ride together');

  expect(navigations).toEqual([{ name: 'DirectChat', params: { userId: 'rider-1' } }]);
});

it("leads from the user's own empty profile to the recorder", async () => {
  const api = new FakeApi().on(`GET /riders/${ME.id}/trips`, createPage([]));
  const { navigations } = await renderProfile(createRider({ id: ME.id }), api);

  await press('Record a ride');

  expect(navigations).toEqual([{ name: 'Recorder' }]);
});

it("offers no friend request in the user's own profile", async () => {
  await renderProfile(createRider({ id: ME.id }));

  expect(screen.getByText('Dana')).toBeOnTheScreen();
  expect(screen.queryByText('Add friend')).toBeNull();
});
