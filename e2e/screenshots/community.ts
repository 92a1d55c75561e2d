import { randomUUID } from 'node:crypto';

import { createAccount } from '../support/ApiClient';
import { hideItem } from './harness/hideItem';
import { refuseWrites } from './harness/overrideResponses';
import { DETAIL_STATES, FORM_STATES, LIST_STATES } from './harness/scene';
import type { Scene, SceneContext } from './harness/scene';

const LONG_GROUP_NAME = 'רוכבי שישי בבוקר של עמק יזרעאל, הגלבוע ובקעת בית שאן';

async function findFirstId({ api }: SceneContext, path: string, query: string): Promise<string> {
  return (await api.get(`${path}?q=${encodeURIComponent(query)}`)).items[0].id;
}

async function openTab({ app }: SceneContext, tab: 'groups' | 'friends' | 'feed') {
  await app.navigate('Community');
  const name = new RegExp(`^${await app.translate(`community.tabs.${tab}`)}`);
  await app.page.getByRole('tab', { name }).click();
}

async function openGroup(context: SceneContext, name: string) {
  const groupId = await findFirstId(context, '/groups', name);
  await context.app.navigate('GroupDetail', { groupId });
}

async function openMembers(context: SceneContext, status: 'member' | 'pending') {
  const groupId = await findFirstId(context, '/groups', 'רוכבי הכרמל');
  await context.app.navigate('GroupMembers', { groupId, status });
}

async function openProfile(context: SceneContext, name: string) {
  const userId = await findFirstId(context, '/riders', name);
  await context.app.navigate('RiderProfile', { userId });
}

async function findTripId({ api }: SceneContext, title: string): Promise<string> {
  const { items } = await api.get('/trips');
  return items.find((trip: { title: string }) => trip.title === title).id;
}

async function submitGroupWithLongName({ app, pressKey }: SceneContext) {
  await app.navigate('GroupForm');
  await app.fill(await app.translate('community.form.name'), LONG_GROUP_NAME);
  await pressKey('community.form.create');
}

async function createGroup({ api }: SceneContext): Promise<string> {
  const group = { id: randomUUID(), name: LONG_GROUP_NAME, region: 'north', isPrivate: true };
  return (await api.post('/groups', group)).id;
}

export const scenes: Scene[] = [
  { name: 'notifications', states: LIST_STATES, open: ({ app }) => app.navigate('Notifications') },
  { name: 'groups', states: LIST_STATES, open: (context) => openTab(context, 'groups') },
  {
    name: 'discover-groups',
    open: async (context) => {
      await openTab(context, 'groups');
      await context.pressKey('community.groups.discover');
    },
  },
  { name: 'group', states: DETAIL_STATES, open: (context) => openGroup(context, 'רוכבי הכרמל') },
  { name: 'private-group', open: (context) => openGroup(context, 'רכיבות ירח') },
  {
    name: 'pending-group',
    account: 'lior@example.com',
    open: (context) => openGroup(context, 'רוכבי הכרמל'),
  },
  { name: 'group-form', states: FORM_STATES, open: ({ app }) => app.navigate('GroupForm') },
  {
    name: 'unsent-group',
    open: async (context) => {
      await context.app.waitUntilIdle();
      await context.app.setOnline(false);
      await submitGroupWithLongName(context);
    },
  },
  { name: 'members', open: (context) => openMembers(context, 'member') },
  { name: 'join-requests', open: (context) => openMembers(context, 'pending') },
  {
    name: 'member-menu',
    open: async (context) => {
      await openMembers(context, 'member');
      await context.pressKey('community.members.manage', { name: 'יואב שגיא' });
    },
  },
  { name: 'friends', states: LIST_STATES, open: (context) => openTab(context, 'friends') },
  {
    name: 'find-riders',
    open: async (context) => {
      await openTab(context, 'friends');
      await context.pressKey('community.friends.discover');
    },
  },
  {
    name: 'friend-requests',
    states: ['loaded', 'empty'],
    open: ({ app }) => app.navigate('FriendRequests'),
  },
  { name: 'feed', states: LIST_STATES, open: (context) => openTab(context, 'feed') },
  { name: 'profile', states: DETAIL_STATES, open: (context) => openProfile(context, 'יואב') },
  { name: 'requester-profile', open: (context) => openProfile(context, 'דנה') },
  { name: 'stranger-profile', states: FORM_STATES, open: (context) => openProfile(context, 'אבי') },
  {
    name: 'block',
    open: async (context) => {
      await openProfile(context, 'אבי');
      await context.pressKey('common.actions.more');
      await context.pressKey('community.blocks.block');
    },
  },
  {
    name: 'blocked-users',
    account: 'omer@example.com',
    states: ['loaded', 'empty'],
    open: ({ app }) => app.navigate('BlockedUsers'),
  },
  {
    name: 'participants-field',
    states: ['scrolled'],
    open: async (context) =>
      context.app.navigate('EditTrip', { tripId: await findTripId(context, 'בוקר בכרמל') }),
  },
  {
    name: 'participants',
    open: async (context) => {
      const { app } = context;
      await app.navigate('TripDetail', { tripId: await findTripId(context, 'הסיבוב של שישי') });
      await app
        .getControl(await app.translate('community.participants.leave'))
        .scrollIntoViewIfNeeded();
    },
  },
  { name: 'joined-trips', open: ({ app }) => app.navigate('MyTrips') },

  {
    name: 'refused-group',
    open: async (context) => {
      await refuseWrites(context, '/groups');
      await submitGroupWithLongName(context);
    },
  },
  {
    name: 'hidden-group',
    account: 'new',
    open: async (context) => {
      const groupId = await createGroup(context);
      await hideItem('group', groupId);
      await context.app.navigate('GroupDetail', { groupId });
    },
  },
  {
    name: 'group-menu',
    open: async (context) => {
      await openGroup(context, 'רוכבי הכרמל');
      await context.pressKey('common.actions.more');
    },
  },
  {
    name: 'no-join-requests',
    account: 'new',
    open: async (context) =>
      context.app.navigate('GroupMembers', {
        groupId: await createGroup(context),
        status: 'pending',
      }),
  },
  {
    name: 'long-name-request',
    account: 'new',
    open: async (context) => {
      const { api } = await createAccount({ displayName: 'אלכסנדרה רוזנבלום־אבוטבול מהגליל' });
      await api.put(`/friend-requests/${context.me.id}`);
      await context.app.launch();
      await openTab(context, 'friends');
    },
  },
  {
    name: 'requests-to-search',
    account: 'new',
    open: async ({ app, pressKey }) => {
      await app.navigate('FriendRequests');
      await pressKey('community.friends.discover');
    },
  },
];
