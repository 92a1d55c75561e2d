import { markAsHidden, refuseWrites } from './harness/overrideResponses';
import { DETAIL_STATES, FORM_STATES, LIST_STATES } from './harness/scene';
import type { Scene, SceneContext } from './harness/scene';

async function openFirstAd({ app, api }: SceneContext, listPath: string): Promise<void> {
  await app.navigate('AdDetail', { adId: (await api.get(listPath)).items[0].id });
}

async function pressOnBoards({ app, pressKey }: SceneContext, key: string): Promise<void> {
  await app.navigate('Boards');
  await pressKey(key);
}

async function publishLongAd({ app, pressKey }: SceneContext): Promise<void> {
  await app.navigate('AdForm', { board: 'equipment' });
  await app.fill(
    await app.translate('boards.fields.title'),
    'שלוש רשתות חציר להאכלה איטית, עם טבעות תלייה וחבל, כמו חדשות',
  );
  await app.fill(await app.translate('boards.fields.price'), '1000000');
  await pressKey('boards.categories.stable');
  await pressKey('boards.form.publish');
}

async function restoreDraft({ app }: SceneContext): Promise<void> {
  await app.navigate('AdForm', { board: 'equipment' });
  await app.fill(await app.translate('boards.fields.title'), 'רשת חציר');
  await app.waitUntilIdle();
  await app.launch();
  await app.navigate('AdForm', { board: 'equipment' });
}

async function openSoldAd({ app, api }: SceneContext): Promise<void> {
  const { items } = await api.get('/me/ads');
  await app.navigate('AdDetail', {
    adId: items.find(({ status }: { status: string }) => status === 'sold').id,
  });
}

async function applyPriceRange(context: SceneContext, minimum: string, maximum: string) {
  const { app, pressKey } = context;
  await pressOnBoards(context, 'boards.fields.price');
  await app.waitUntilIdle();
  await app.fill(await app.translate('boards.prices.minPrice'), minimum);
  await app.fill(await app.translate('boards.prices.maxPrice'), maximum);
  await pressKey('boards.filters.apply');
}

export const scenes: Scene[] = [
  { name: 'horses', states: LIST_STATES, open: ({ app }) => app.navigate('Boards') },
  {
    name: 'equipment',
    states: ['loaded', 'scrolled', 'empty'],
    open: (context) => pressOnBoards(context, 'boards.equipment.title'),
  },
  { name: 'services', open: (context) => pressOnBoards(context, 'businesses.title') },
  {
    name: 'filters',
    states: FORM_STATES,
    open: (context) => pressOnBoards(context, 'common.actions.filter'),
  },
  { name: 'price', open: (context) => pressOnBoards(context, 'boards.fields.price') },
  {
    name: 'detail',
    states: DETAIL_STATES,
    open: (context) => openFirstAd(context, '/ads?board=horses'),
  },
  { name: 'equipment-detail', open: (context) => openFirstAd(context, '/ads?board=equipment') },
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
    states: ['loaded', 'offline', 'loading', 'failed'],
    open: async ({ app, api }) =>
      app.navigate('AdForm', { board: 'horses', adId: (await api.get('/me/ads')).items[0].id }),
  },
  { name: 'mine', states: LIST_STATES, open: ({ app }) => app.navigate('MyAds') },
  {
    name: 'mine-unsent',
    account: 'new',
    open: async (context) => {
      await context.app.setOnline(false);
      await publishLongAd(context);
      // The ad's detail replaces the form once the ad is queued.
      await context.app.getControl(await context.app.translate('common.actions.more')).waitFor();
      await context.app.navigate('MyAds');
    },
  },
  {
    name: 'favorites',
    states: LIST_STATES,
    open: ({ app }) => app.navigate('FavoriteAds'),
  },
  { name: 'region', open: (context) => pressOnBoards(context, 'boards.fields.region') },
  { name: 'category', open: (context) => pressOnBoards(context, 'boards.fields.category') },
  { name: 'price-error', open: (context) => applyPriceRange(context, '20,000', '500') },
  { name: 'no-matches', open: (context) => applyPriceRange(context, '200,000', '300,000') },
  { name: 'sold-detail', open: openSoldAd },
  {
    name: 'owner-menu',
    open: async (context) => {
      await openFirstAd(context, '/me/ads');
      await context.pressKey('common.actions.more');
    },
  },
  {
    name: 'delete',
    open: async (context) => {
      await openSoldAd(context);
      await context.pressKey('common.actions.more');
      await context.pressKey('common.actions.delete');
    },
  },
  {
    name: 'choose-board',
    open: async ({ app, pressKey }) => {
      await app.navigate('MyAds');
      await pressKey('boards.add');
    },
  },
  {
    name: 'refused',
    open: async (context) => {
      const { app } = context;
      await refuseWrites(context, '/ads');
      await publishLongAd(context);
      await app.page
        .getByRole('alert')
        .getByText(await app.translate('common.notSent'))
        .waitFor();
    },
  },
  {
    name: 'hidden-detail',
    open: async (context) => {
      await markAsHidden(context, '/ads/*');
      await openFirstAd(context, '/me/ads');
    },
  },
  { name: 'mine-hidden', account: 'seller@example.com', open: ({ app }) => app.navigate('MyAds') },
  { name: 'restored-draft', open: restoreDraft },
  {
    name: 'discard-draft',
    open: async (context) => {
      await restoreDraft(context);
      await context.pressKey('boards.form.startOver');
    },
  },
  {
    name: 'photo-viewer',
    open: async ({ app, api, pressKey }) => {
      const { items } = await api.get('/ads?board=horses');
      const { id, photoUrls } = await api.get(`/ads/${items[0].id}`);
      await app.navigate('AdDetail', { adId: id });
      await pressKey('common.gallery.photo', { position: 1, total: photoUrls.length });
    },
  },
];
