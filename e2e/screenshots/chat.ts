import { randomUUID } from 'node:crypto';

import { createAccount } from '../support/ApiClient';
import { apiUrl } from '../support/stackAddresses';
import { hideItem } from './harness/hideItem';
import { ignoreWrites, refuseWrites } from './harness/overrideResponses';
import { DETAIL_STATES, FORM_STATES, LIST_STATES } from './harness/scene';
import type { Scene, SceneContext } from './harness/scene';

interface Conversation {
  id: string;
  group: { id: string; name: string } | null;
  peer: { id: string } | null;
}

async function findConversation(
  { api }: SceneContext,
  matches: (conversation: Conversation) => boolean = ({ group }) => group?.name === 'רוכבי הכרמל',
): Promise<Conversation> {
  return (await api.get('/conversations')).items.find(matches);
}

function keepMessagesUnread(context: SceneContext): Promise<void> {
  return ignoreWrites(context, '/conversations/*/read-marker');
}

async function openGroupChat(context: SceneContext): Promise<void> {
  await keepMessagesUnread(context);
  const { id } = await findConversation(context);
  await context.app.navigate('Conversation', { conversationId: id });
}

async function openProposalForm(context: SceneContext): Promise<void> {
  const { id } = await findConversation(context);
  await context.app.navigate('ProposalForm', { conversationId: id });
}

async function openRoutePicker(context: SceneContext): Promise<void> {
  await openProposalForm(context);
  await context.pressKey('chat.form.chooseRoute');
}

async function openProposal(context: SceneContext): Promise<void> {
  const { group } = await findConversation(context);
  const [proposal] = (await context.api.get(`/groups/${group?.id}/proposals`)).items;
  await context.app.navigate('ProposalDetail', { proposalId: proposal.id });
}

async function openMessageMenu(context: SceneContext): Promise<void> {
  await openGroupChat(context);
  await context.app.waitUntilIdle();
  await context.app.getText('מגיעה עם קרמל!').click({ delay: 700 });
}

async function openNewGroupChat({ app, api }: SceneContext): Promise<string> {
  const group = { id: randomUUID(), name: 'רוכבי הגליל', region: 'north', isPrivate: true };
  const { conversationId } = await api.post('/groups', group);
  await app.navigate('Conversation', { conversationId });
  return conversationId;
}

async function sendMessage({ app, pressKey }: SceneContext, text: string): Promise<void> {
  await app.fill(await app.translate('chat.message'), text);
  await pressKey('chat.send');
}

/** Opens a new group's chat that has a cancelled proposal, and returns the proposal's id. */
async function openCancelledProposalChat(context: SceneContext): Promise<string> {
  const conversationId = await openNewGroupChat(context);
  const rideProposal = {
    startsAt: new Date(Date.now() + 86_400_000).toISOString(),
    meetingPoint: 'החניון העליון שליד השער הצהוב, אחרי הפנייה לבית אורן',
  };
  const { proposalId } = await context.api.post(`/conversations/${conversationId}/messages`, {
    id: randomUUID(),
    rideProposal,
  });
  await context.api.post(`/proposals/${proposalId}/cancel`);
  return proposalId;
}

export const scenes: Scene[] = [
  {
    name: 'inbox',
    states: LIST_STATES,
    open: async ({ app }) => {
      await app.navigate('Community');
      const name = new RegExp(await app.translate('chat.inbox.title'));
      await app.page.getByRole('tab', { name }).click();
    },
  },
  {
    name: 'conversation',
    states: ['loaded', 'loading', 'failed'],
    open: openGroupChat,
  },
  {
    name: 'history',
    open: async (context) => {
      await openGroupChat(context);
      await context.app.getText('מגיעה עם קרמל!').hover();
      await context.app.waitUntilIdle();
      await context.app.page.mouse.wheel(0, -600);
    },
  },
  {
    name: 'pending',
    open: async (context) => {
      await openGroupChat(context);
      await context.app.waitUntilIdle();
      await context.app.setOnline(false);
      await sendMessage(context, 'יש מקום לעוד סוס בקרון');
    },
  },
  {
    name: 'no-messages',
    account: 'new',
    open: async (context) => void (await openNewGroupChat(context)),
  },
  {
    name: 'refused',
    account: 'new',
    open: async (context) => {
      const { app, api } = context;
      const path = `/conversations/${await openNewGroupChat(context)}/messages`;
      const { id } = await api.post(path, { id: randomUUID(), text: 'טעות' });
      await api.delete(`/messages/${id}`);
      await app.waitUntilIdle();
      await refuseWrites(context, path);
      await sendMessage(context, 'נפגשים בשבע ליד השער');
    },
  },
  {
    name: 'attach',
    open: async (context) => {
      await openGroupChat(context);
      await context.pressKey('chat.attach');
    },
  },
  {
    name: 'photo-draft',
    open: async (context) => {
      const { app, pressKey } = context;
      await openGroupChat(context);
      await pressKey('chat.attach');
      await app.pickPhoto(() => pressKey('common.media.gallery'));
      await app.fill(await app.translate('chat.message'), 'ככה נראה השביל אחרי הגשם');
    },
  },
  { name: 'message-menu', open: openMessageMenu },
  {
    name: 'delete-message',
    open: async (context) => {
      await openMessageMenu(context);
      await context.pressKey('common.actions.delete');
    },
  },
  {
    name: 'direct-with-ad',
    account: 'new',
    open: async ({ app, api }) => {
      const seller = await createAccount({ displayName: 'עומר כרמי' });
      const ad = { board: 'equipment', category: 'saddle', priceIls: 3200, region: 'south' };
      const { id: adId } = await seller.api.post('/ads', {
        ...ad,
        id: randomUUID(),
        title: 'אוכף מערבי',
      });
      const { id } = await api.put(`/direct-conversations/${seller.me.id}`);
      const message = { id: randomUUID(), text: 'היי, האוכף עוד רלוונטי?', adId };
      await api.post(`/conversations/${id}/messages`, message);
      await app.navigate('DirectChat', { userId: seller.me.id, adId });
    },
  },
  {
    name: 'direct',
    states: ['loaded', 'offline'],
    open: async (context) => {
      await keepMessagesUnread(context);
      const { peer } = await findConversation(context, ({ group }) => !group);
      await context.app.navigate('DirectChat', { userId: peer?.id });
    },
  },
  {
    name: 'deleted-peer',
    open: async (context) => {
      await keepMessagesUnread(context);
      const { id } = await findConversation(context, ({ group }) => !group);
      const json = { id, group: null, peer: null };
      await context.app.page.route(`${apiUrl}/conversations/${id}`, (route) =>
        route.fulfill({ json }),
      );
      await context.app.navigate('Conversation', { conversationId: id });
    },
  },
  {
    name: 'no-access',
    open: ({ app }) => app.navigate('Conversation', { conversationId: randomUUID() }),
  },
  { name: 'proposal', states: DETAIL_STATES, open: openProposal },
  {
    name: 'cancel-ride',
    open: async (context) => {
      await openProposal(context);
      await context.pressKey('chat.proposal.cancel');
    },
  },
  { name: 'proposal-form', states: FORM_STATES, open: openProposalForm },
  {
    name: 'proposal-errors',
    open: async (context) => {
      await openProposalForm(context);
      await context.pressKey('chat.form.submit');
    },
  },
  { name: 'route-picker', states: ['loaded', 'loading', 'failed'], open: openRoutePicker },
  {
    name: 'no-routes',
    open: async (context) => {
      await openRoutePicker(context);
      // A click waits for the sheet to stop moving; focusing earlier would scroll its frame.
      await context.app.page.getByRole('searchbox').click();
      await context.app.page.getByRole('searchbox').fill('אוורסט');
      await context.app.getText(await context.app.translate('chat.form.noRoutes')).waitFor();
    },
  },
  {
    name: 'chosen-route',
    states: FORM_STATES,
    open: async (context) => {
      await openRoutePicker(context);
      await context.app.press(/12\.4/);
    },
  },
  {
    name: 'hidden-message',
    account: 'new',
    open: async (context) => {
      const { api } = context;
      const conversationId = await openNewGroupChat(context);
      const { group } = await api.get(`/conversations/${conversationId}`);
      const { id } = await api.post(`/conversations/${conversationId}/messages`, {
        id: randomUUID(),
        text: 'הלוואות בלי ריבית, פרטים בפרטי',
      });
      await hideItem('message', id, async (member) => {
        await member.api.post(`/groups/${group.id}/join`);
        await api.post(`/groups/${group.id}/members/${member.me.id}/approve`);
      });
    },
  },
  {
    name: 'cancelled-proposal',
    account: 'new',
    open: async (context) => void (await openCancelledProposalChat(context)),
  },
  {
    name: 'cancelled-ride',
    account: 'new',
    open: async (context) =>
      context.app.navigate('ProposalDetail', {
        proposalId: await openCancelledProposalChat(context),
      }),
  },
];
