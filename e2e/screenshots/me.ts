import { refuseWrites } from './harness/overrideResponses';
import { FORM_STATES } from './harness/scene';
import type { Scene } from './harness/scene';

export const scenes: Scene[] = [
  {
    name: 'me',
    states: ['loaded', 'scrolled', 'offline', 'empty', 'failed'],
    open: ({ app }) => app.navigate('Me'),
  },
  { name: 'settings', states: FORM_STATES, open: ({ app }) => app.navigate('Settings') },
  { name: 'edit-profile', open: ({ app }) => app.navigate('EditProfile') },
  { name: 'about', states: FORM_STATES, open: ({ app }) => app.navigate('About') },
  { name: 'delete-account', states: FORM_STATES, open: ({ app }) => app.navigate('DeleteAccount') },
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
  {
    name: 'refused-item',
    open: async (context) => {
      const { app, api, pressKey } = context;
      await refuseWrites(context, '/content-flags', 'own_content');
      await app.navigate('AdDetail', { adId: (await api.get('/ads?board=horses')).items[0].id });
      await pressKey('moderation.report.ad');
      await pressKey('moderation.reasons.spam');
      await pressKey('moderation.send');
      await app.navigate('UnsentItems');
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
