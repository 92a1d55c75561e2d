import { DETAIL_STATES, FORM_STATES, LIST_STATES } from './harness/scene';
import type { Scene, SceneContext } from './harness/scene';

async function openFirstAd({ app, api }: SceneContext, listPath: string): Promise<void> {
  await app.navigate('AdDetail', { adId: (await api.get(listPath)).items[0].id });
}

async function pressOnBoards({ app, pressKey }: SceneContext, key: string): Promise<void> {
  await app.navigate('Boards');
  await pressKey(key);
}

async function writeUnsentAd({ app, pressKey }: SceneContext): Promise<void> {
  await app.setOnline(false);
  await app.navigate('AdForm', { board: 'equipment' });
  await app.fill(await app.translate('boards.fields.title'), 'רשת חציר');
  await app.fill(await app.translate('boards.fields.price'), '60');
  await pressKey('boards.categories.stable');
  await pressKey('boards.form.publish');
}

export const scenes: Scene[] = [
  { name: 'horses', states: LIST_STATES, open: ({ app }) => app.navigate('Boards') },
  {
    name: 'equipment',
    states: ['loaded', 'scrolled'],
    open: (context) => pressOnBoards(context, 'boards.equipment.title'),
  },
  { name: 'services', open: (context) => pressOnBoards(context, 'businesses.title') },
  { name: 'filters', open: (context) => pressOnBoards(context, 'common.actions.filter') },
  { name: 'price', open: (context) => pressOnBoards(context, 'boards.fields.price') },
  {
    name: 'detail',
    states: DETAIL_STATES,
    open: (context) => openFirstAd(context, '/ads?board=horses'),
  },
  { name: 'own-detail', open: (context) => openFirstAd(context, '/me/ads') },
  {
    name: 'form',
    states: FORM_STATES,
    open: ({ app }) => app.navigate('AdForm', { board: 'horses' }),
  },
  {
    name: 'form-errors',
    open: async ({ app, pressKey }) => {
      await app.navigate('AdForm', { board: 'horses' });
      await app.fill(await app.translate('boards.fields.price'), '12.5');
      await pressKey('boards.form.publish');
    },
  },
  {
    name: 'edit',
    account: 'samir@example.com',
    open: async ({ app, api }) =>
      app.navigate('AdForm', { board: 'horses', adId: (await api.get('/me/ads')).items[0].id }),
  },
  { name: 'mine', states: LIST_STATES, open: ({ app }) => app.navigate('MyAds') },
  {
    name: 'mine-unsent',
    account: 'new',
    open: async (context) => {
      await writeUnsentAd(context);
      await context.app.navigate('MyAds');
    },
  },
  {
    name: 'favorites',
    states: ['loaded', 'empty'],
    open: ({ app }) => app.navigate('FavoriteAds'),
  },
];
