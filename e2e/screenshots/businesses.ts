import { randomUUID } from 'node:crypto';

import { hideItem } from './harness/hideItem';
import { DETAIL_STATES, FORM_STATES, LIST_STATES } from './harness/scene';
import type { Scene, SceneContext } from './harness/scene';

async function openFirstBusiness(
  { app, api }: SceneContext,
  listPath: string,
  screenName: 'BusinessDetail' | 'BusinessForm' | 'ClaimBusiness' = 'BusinessDetail',
): Promise<void> {
  await app.navigate(screenName, { businessId: (await api.get(listPath)).items[0].id });
}

async function openMap({ app, pressKey }: SceneContext): Promise<void> {
  await app.navigate('Businesses');
  await pressKey('businesses.showMap');
}

async function createBusinessWithLongName({ api }: SceneContext): Promise<string> {
  const { id } = await api.post('/businesses', {
    id: randomUUID(),
    name: 'חוות הרכיבה והפנסיון של משפחת אברמוביץ׳־בן שמעון בגליל העליון',
    type: 'boarding',
    phone: '*3639',
    lat: 33.1,
    lng: 35.5,
    serviceArea: 'הגליל העליון, עמק החולה, רמת הגולן ויישובי סובב הכנרת',
  });
  return id;
}

export const scenes: Scene[] = [
  { name: 'list', states: LIST_STATES, open: ({ app }) => app.navigate('Businesses') },
  { name: 'map', states: ['loaded', 'failed'], open: openMap },
  {
    name: 'map-selection',
    open: async (context) => {
      await openMap(context);
      await context.pressKey('businesses.filters.farrier');
      await context.app.waitUntilIdle();
      await context.app.page
        .getByTestId(/^map-marker-/)
        .first()
        .click();
    },
  },
  {
    name: 'detail',
    states: DETAIL_STATES,
    open: (context) => openFirstBusiness(context, '/businesses?type=farrier'),
  },
  {
    name: 'unowned',
    states: ['scrolled'],
    open: (context) => openFirstBusiness(context, '/businesses?type=shop'),
  },
  {
    name: 'claim',
    open: (context) => openFirstBusiness(context, '/businesses?type=shop', 'ClaimBusiness'),
  },
  {
    name: 'claim-pending',
    account: 'samir@example.com',
    states: ['scrolled'],
    open: (context) => openFirstBusiness(context, '/me/businesses'),
  },
  { name: 'form', states: FORM_STATES, open: ({ app }) => app.navigate('BusinessForm') },
  {
    name: 'edit',
    account: 'farrier@example.com',
    states: FORM_STATES,
    open: (context) => openFirstBusiness(context, '/me/businesses', 'BusinessForm'),
  },
  {
    name: 'mine',
    account: 'farrier@example.com',
    states: ['loaded', 'empty'],
    open: ({ app }) => app.navigate('MyBusinesses'),
  },

  {
    name: 'no-matches',
    open: async ({ app }) => {
      await app.navigate('Businesses');
      await app.page.getByRole('searchbox').fill('גמלים');
      await app.getText(await app.translate('businesses.noMatches.title')).waitFor();
    },
  },
  {
    name: 'map-list',
    open: async (context) => {
      await openMap(context);
      await context.pressKey('businesses.filters.farrier');
      await context.app.waitUntilIdle();
      await context.pressKey('businesses.map.list');
    },
  },
  {
    name: 'owner-menu',
    account: 'farrier@example.com',
    open: async (context) => {
      await openFirstBusiness(context, '/me/businesses');
      await context.pressKey('common.actions.more');
    },
  },
  {
    name: 'unsent-edit',
    account: 'farrier@example.com',
    open: async (context) => {
      const { app, pressKey } = context;
      await openFirstBusiness(context, '/me/businesses');
      await pressKey('common.actions.more');
      await pressKey('common.actions.edit');
      await app.setOnline(false);
      await pressKey('common.actions.save');
    },
  },
  {
    name: 'hidden',
    account: 'new',
    states: FORM_STATES,
    open: async (context) => {
      const businessId = await createBusinessWithLongName(context);
      await hideItem('business', businessId);
      await context.app.navigate('BusinessDetail', { businessId });
    },
  },
];
