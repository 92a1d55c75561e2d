import { randomUUID } from 'node:crypto';

import { signInAccount } from '../support/ApiClient';
import { hideItem } from './harness/hideItem';
import type { Scene, SceneContext } from './harness/scene';

async function suspendAccount({ app, me }: SceneContext) {
  const editor = await signInAccount('editor@example.com');
  await editor.api.put(`/editor/accounts/${me.id}/suspension`, { isSuspended: true });
  await app.getText(await app.translate('moderation.suspended.title')).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'report-sheet',
    open: async ({ app, api, pressKey }) => {
      const { items } = await api.get('/ads?board=horses');
      await app.navigate('AdDetail', { adId: items[0].id });
      await pressKey('moderation.report.ad');
    },
  },
  {
    name: 'hidden-ad',
    account: 'seller@example.com',
    open: async ({ app, api }) =>
      app.navigate('AdDetail', { adId: (await api.get('/me/ads')).items[0].id }),
  },
  {
    name: 'hidden-profile',
    account: 'new',
    open: async ({ app, me }) => {
      await hideItem('profile', me.id);
      await app.launch();
      await app.navigate('Me');
    },
  },
  {
    name: 'suspended',
    account: 'new',
    states: ['loaded', 'scrolled', 'offline'],
    open: suspendAccount,
  },
  {
    name: 'suspended-deletion',
    account: 'new',
    open: async (context) => {
      await suspendAccount(context);
      await context.app.navigate('DeleteAccount');
    },
  },
  {
    name: 'suspended-with-live-ride',
    account: 'new',
    states: ['loaded', 'scrolled', 'offline'],
    open: async (context) => {
      const { api } = context;
      const path = `/live-rides/${randomUUID()}`;
      const returnAt = new Date(Date.now() + 3_600_000);
      await api.put(`/emergency-contacts/${randomUUID()}`, { name: 'אמא', phone: '+12025550101' });
      await api.put(`${path}/link`, { language: 'he' });
      await api.put(`${path}/return-time`, { language: 'he', returnAt });
      await suspendAccount(context);
    },
  },
  {
    name: 'suspended-while-recording',
    account: 'new',
    open: async (context) => {
      await context.app.navigate('Recorder');
      await context.pressKey('trips.recorder.start');
      await suspendAccount(context);
    },
  },
];
