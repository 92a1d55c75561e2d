import { fireEvent, screen } from '@testing-library/react-native';

import { createGroup, createRider } from '../../../../dev/testing/communityFactories';
import { FakeApi, replyWithError } from '../../../../dev/testing/FakeApi';
import { press } from '../../../../dev/testing/press';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createPage, startRuntime } from '../../../../dev/testing/startRuntime';
import CommunityScreen from '../CommunityScreen';
import GroupDetailScreen from './GroupDetailScreen';
import GroupFormScreen from './GroupFormScreen';
import GroupMembersScreen from './GroupMembersScreen';
import { enqueueGroupCreation, enqueueGroupDeletion, enqueueGroupUpdate } from './groupWrites';

const params = { groupId: 'group-1' };
const ADMIN = { memberStatus: 'member', isAdmin: true };
const VALUES = {
  id: 'group-1',
  name: 'Friday riders',
  description: '',
  region: 'north',
  isPrivate: true,
  photoUrl: null,
};

function createApi(fields) {
  return new FakeApi().on('GET /groups/group-1', createGroup(fields));
}

async function startOffline(api = new FakeApi()) {
  const app = await startRuntime({ api });
  app.device.network.setOnline(false);
  return app;
}

it('acceptance 10: keeps the chat hidden after a request to join', async () => {
  const api = createApi().on('POST /groups/group-1/join', () => {
    api.on('GET /groups/group-1', createGroup({ memberStatus: 'pending' }));
    return {};
  });
  await renderScreen(GroupDetailScreen, { params, api });

  await press('Ask to join');

  expect(await screen.findByText('Awaiting approval')).toBeOnTheScreen();
  expect(screen.queryByText('Open the chat')).toBeNull();
  expect(api.getRequests('GET /groups/group-1/members')).toEqual([]);
});

it('opens the chat for a member', async () => {
  const api = createApi({ memberStatus: 'member' });
  const { navigations } = await renderScreen(GroupDetailScreen, { params, api });

  await press('Open the chat');

  expect(navigations).toEqual([
    { name: 'Conversation', params: { conversationId: 'conversation-1' } },
  ]);
});

it('explains why the last admin cannot leave', async () => {
  const api = createApi(ADMIN).on('POST /groups/group-1/leave', replyWithError(409, 'last_admin'));
  await renderScreen(GroupDetailScreen, { params, api });

  await press('More actions');
  await press('Leave the group');
  await press('Leave the group');

  expect(await screen.findByText(/A group needs an admin/)).toBeOnTheScreen();
});

it('closes the group after leaving it', async () => {
  const api = createApi({ memberStatus: 'member' }).on('POST /groups/group-1/leave', {});
  const { hasGoneBack } = await renderScreen(GroupDetailScreen, { params, api });

  await press('More actions');
  await press('Leave the group');
  await press('Leave the group');

  expect(hasGoneBack()).toBe(true);
});

it('says offline that joining needs a connection', async () => {
  await renderScreen(GroupDetailScreen, { params, app: await startOffline(createApi()) });

  expect(screen.getByText('No connection. Changes here need one.')).toBeOnTheScreen();
});

it('explains why an unsent group has no chat yet', async () => {
  const app = await startOffline();
  await enqueueGroupCreation(app.runtime.outbox, VALUES);

  await renderScreen(GroupDetailScreen, { params, app });

  expect(screen.getByText(/open once the group is sent/)).toBeOnTheScreen();
});

it('retries a member list that failed to load', async () => {
  const api = createApi({ isPrivate: false }).on(
    'GET /groups/group-1/members',
    replyWithError(500, 'internal_error'),
  );
  await renderScreen(GroupDetailScreen, { params, api });
  api.on('GET /groups/group-1/members', createPage([createRider()]));

  await press('Try again');

  expect(screen.getByText('Dana')).toBeOnTheScreen();
});

it('removes an approved request from the list', async () => {
  const api = createApi(ADMIN)
    .on('GET /groups/group-1/members', createPage([createRider()]))
    .on('POST /groups/group-1/members/rider-1/approve', () => {
      api.on('GET /groups/group-1/members', createPage([]));
      return {};
    });
  await renderScreen(GroupMembersScreen, { params: { ...params, status: 'pending' }, api });

  await press('Approve');

  expect(await screen.findByText('No requests to join')).toBeOnTheScreen();
});

it('offers no member controls to an ordinary member', async () => {
  const api = createApi({ memberStatus: 'member' }).on(
    'GET /groups/group-1/members',
    createPage([createRider()]),
  );
  await renderScreen(GroupMembersScreen, { params, api });

  expect(await screen.findByText('Dana')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Manage Dana' })).toBeNull();
});

it("creates a private group in the rider's region by default", async () => {
  const api = new FakeApi().on('POST /groups', createGroup());
  await renderScreen(GroupFormScreen, { api });

  fireEvent.changeText(screen.getByLabelText('Name'), ' Friday riders ');
  await press('Create the group');

  expect(api.getRequests('POST /groups')[0].body).toEqual({ ...VALUES, id: expect.any(String) });
});

it('lists a group that is not sent yet', async () => {
  const app = await startOffline();
  app.api.isReachable = false;
  await enqueueGroupCreation(app.runtime.outbox, VALUES);

  await renderScreen(CommunityScreen, { app });

  expect(await screen.findByText('Friday riders')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

it('never sends the old privacy of a group that was edited while unsent', async () => {
  const { outbox } = (await startOffline()).runtime;
  await enqueueGroupCreation(outbox, { ...VALUES, isPrivate: false });

  await enqueueGroupUpdate(outbox, VALUES);

  expect(outbox.getOperations()[0].args).toEqual({ groupCreate: VALUES });
});

it('omits a group whose deletion is queued', async () => {
  const app = await startOffline(new FakeApi().on('GET /groups', createPage([createGroup(ADMIN)])));
  await enqueueGroupDeletion(app.runtime.outbox, createGroup(ADMIN));

  await renderScreen(CommunityScreen, { app });

  expect(await screen.findByText('Find your riding group')).toBeOnTheScreen();
});
