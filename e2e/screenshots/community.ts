import { randomUUID } from 'node:crypto';

import { createAccount } from '../support/ApiClient';
import { hideItem } from './harness/hideItem';
import { ignoreWrites, refuseWrites } from './harness/overrideResponses';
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

async function openMemberMenu(context: SceneContext) {
  await openMembers(context, 'member');
  await context.pressKey('community.members.manage', { name: 'יואב שגיא' });
}

async function openGroupMenu(context: SceneContext) {
  await openGroup(context, 'רוכבי הכרמל');
  await context.pressKey('common.actions.more');
}

async function openFriendMenu(context: SceneContext) {
  await openProfile(context, 'יואב שגיא');
  await context.pressKey('common.actions.more');
}

/** Lists the centre region, because the riders and groups that scenes create fill the north. */
async function openDirectory(context: SceneContext, tab: 'groups' | 'friends') {
  await openTab(context, tab);
  await context.pressKey(`community.${tab}.discover`);
  await context.pressKey('common.regions.center');
}

async function searchWithoutResults(context: SceneContext, tab: 'groups' | 'friends') {
  const { app } = context;
  await openTab(context, tab);
  await app.page.getByRole('searchbox').fill('אוורסט');
  await app.getText(await app.translate('community.noResults')).waitFor();
}

/** Opens a screen with `open`, then presses the control that `key` names. */
function pressAfter(open: Scene['open'], key: string): Scene['open'] {
  return async (context) => {
    await open(context);
    await context.pressKey(key);
  };
}

export const scenes: Scene[] = [
  {
    name: 'notifications',
    states: LIST_STATES,
    open: async (context) => {
      await ignoreWrites(context, '/notifications/read');
      await context.app.navigate('Notifications');
    },
  },
  { name: 'groups', states: LIST_STATES, open: (context) => openTab(context, 'groups') },
  { name: 'discover-groups', open: (context) => openDirectory(context, 'groups') },
  { name: 'no-groups-found', open: (context) => searchWithoutResults(context, 'groups') },
  { name: 'group', states: DETAIL_STATES, open: (context) => openGroup(context, 'רוכבי הכרמל') },
  {
    name: 'public-group',
    states: ['loaded', 'offline'],
    open: (context) => openGroup(context, 'קופצים בשרון'),
  },
  { name: 'private-group', open: (context) => openGroup(context, 'רכיבות ירח') },
  {
    name: 'pending-group',
    account: 'lior@example.com',
    open: (context) => openGroup(context, 'רוכבי הכרמל'),
  },
  { name: 'group-form', states: FORM_STATES, open: ({ app }) => app.navigate('GroupForm') },
  {
    name: 'group-errors',
    open: pressAfter(({ app }) => app.navigate('GroupForm'), 'community.form.create'),
  },
  { name: 'edit-group', open: pressAfter(openGroupMenu, 'common.actions.edit') },
  {
    name: 'unsent-group',
    open: async (context) => {
      await context.app.waitUntilIdle();
      await context.app.setOnline(false);
      await submitGroupWithLongName(context);
    },
  },
  {
    name: 'members',
    states: ['loaded', 'offline', 'loading', 'failed'],
    open: (context) => openMembers(context, 'member'),
  },
  { name: 'join-requests', open: (context) => openMembers(context, 'pending') },
  { name: 'member-menu', open: openMemberMenu },
  { name: 'remove-member', open: pressAfter(openMemberMenu, 'community.members.remove') },
  { name: 'friends', states: LIST_STATES, open: (context) => openTab(context, 'friends') },
  { name: 'find-riders', open: (context) => openDirectory(context, 'friends') },
  { name: 'no-riders-found', open: (context) => searchWithoutResults(context, 'friends') },
  {
    name: 'friend-requests',
    states: LIST_STATES,
    open: ({ app }) => app.navigate('FriendRequests'),
  },
  {
    name: 'sent-requests',
    open: pressAfter(({ app }) => app.navigate('FriendRequests'), 'community.requests.outgoing'),
  },
  { name: 'feed', states: LIST_STATES, open: (context) => openTab(context, 'feed') },
  { name: 'profile', states: DETAIL_STATES, open: (context) => openProfile(context, 'יואב שגיא') },
  {
    name: 'profile-routes',
    states: ['scrolled'],
    open: pressAfter((context) => openProfile(context, 'יואב שגיא'), 'community.profile.routes'),
  },
  { name: 'requester-profile', open: (context) => openProfile(context, 'דנה לביא') },
  {
    name: 'stranger-profile',
    states: FORM_STATES,
    open: (context) => openProfile(context, 'אבי נחמיאס'),
  },
  {
    name: 'own-profile',
    account: 'new',
    states: ['scrolled'],
    open: ({ app, me }) => app.navigate('RiderProfile', { userId: me.id }),
  },
  { name: 'profile-menu', open: openFriendMenu },
  { name: 'unfriend', open: pressAfter(openFriendMenu, 'community.friends.remove') },
  { name: 'block', open: pressAfter(openFriendMenu, 'community.blocks.block') },
  {
    name: 'blocked-users',
    account: 'omer@example.com',
    states: LIST_STATES,
    open: ({ app }) => app.navigate('BlockedUsers'),
  },
  {
    name: 'participants-field',
    states: FORM_STATES,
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
  { name: 'group-menu', open: openGroupMenu },
  { name: 'leave-group', open: pressAfter(openGroupMenu, 'community.groups.leave') },
  { name: 'delete-group', open: pressAfter(openGroupMenu, 'community.groups.delete') },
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
];
