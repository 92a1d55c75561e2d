import { createAccount, signInAccount } from '../support/ApiClient';
import type { Scene } from './harness/scene';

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
      const flag = { targetType: 'profile', targetId: me.id, reason: 'offensive' };
      for (let count = 0; count < 3; count++) {
        await (await createAccount()).api.post('/content-flags', flag);
      }
      await app.launch();
      await app.navigate('Me');
    },
  },
  {
    name: 'suspended',
    account: 'new',
    open: async ({ app, me }) => {
      const editor = await signInAccount('editor@example.com');
      await editor.api.put(`/editor/accounts/${me.id}/suspension`, { isSuspended: true });
      await app.getText(await app.translate('moderation.suspended.title')).waitFor();
    },
  },
];
