import { refuseWrites } from './harness/overrideResponses';
import { FORM_STATES } from './harness/scene';
import type { Scene, SceneContext } from './harness/scene';

async function openRefusedItem(context: SceneContext) {
  const { app, api, pressKey } = context;
  await refuseWrites(context, '/content-flags', 'own_content');
  await app.navigate('AdDetail', { adId: (await api.get('/ads?board=horses')).items[0].id });
  await pressKey('moderation.report.ad');
  await pressKey('moderation.reasons.spam');
  await pressKey('moderation.send');
  await app.navigate('UnsentItems');
}

export const scenes: Scene[] = [
  {
    name: 'me',
    states: ['loaded', 'scrolled', 'offline', 'empty', 'loading', 'failed'],
    open: ({ app }) => app.navigate('Me'),
  },
  {
    name: 'long-name',
    account: 'new',
    open: async ({ app, api }) => {
      await api.patch('/me', {
        displayName: 'אלכסנדרה־מרגריטה בן־שושן רוזנבלום־אבוטבול מחוות הבוקרים',
      });
      await app.launch();
      await app.navigate('Me');
    },
  },
  { name: 'settings', states: FORM_STATES, open: ({ app }) => app.navigate('Settings') },
  {
    name: 'edit-profile',
    states: [...FORM_STATES, 'offline'],
    open: ({ app }) => app.navigate('EditProfile'),
  },
  {
    name: 'leave-confirmation',
    open: async ({ app, pressKey }) => {
      await app.navigate('EditProfile');
      await pressKey('me.roles.trainer');
      await pressKey('common.actions.back');
    },
  },
  { name: 'about', states: FORM_STATES, open: ({ app }) => app.navigate('About') },
  {
    name: 'delete-account',
    states: [...FORM_STATES, 'offline'],
    open: ({ app }) => app.navigate('DeleteAccount'),
  },
  {
    name: 'confirm-deletion',
    open: async ({ app, pressKey }) => {
      await app.navigate('DeleteAccount');
      await pressKey('account.deletion.action');
    },
  },
  {
    name: 'unsent-items',
    open: async ({ app, pressKey }) => {
      await app.navigate('EditProfile');
      await app.setOnline(false);
      await pressKey('common.actions.save');
      await app.navigate('UnsentItems');
    },
  },
  { name: 'refused-item', open: openRefusedItem },
  {
    name: 'discard-confirmation',
    open: async (context) => {
      await openRefusedItem(context);
      await context.pressKey('common.actions.delete');
    },
  },
  { name: 'nothing-unsent', open: ({ app }) => app.navigate('UnsentItems') },
  {
    name: 'sign-out',
    open: async ({ app, pressKey }) => {
      await app.navigate('Me');
      await pressKey('me.signOut.action');
    },
  },
];
