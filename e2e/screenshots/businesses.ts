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
];
