import { apiUrl } from '../support/stackAddresses';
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

/** Opens a demo listing with `fields` replaced, which leaves the demo data as it is. */
async function openChangedBusiness(context: SceneContext, listPath: string, fields: object) {
  const { app, api } = context;
  const { id } = (await api.get(listPath)).items[0];
  const json = { ...(await api.get(`/businesses/${id}`)), ...fields };
  await app.page.route(`${apiUrl}/businesses/${id}`, (route) => route.fulfill({ json }));
  await app.navigate('BusinessDetail', { businessId: id });
}

async function openOwnerMenu(context: SceneContext): Promise<void> {
  await openFirstBusiness(context, '/me/businesses');
  await context.pressKey('common.actions.more');
}

export const scenes: Scene[] = [
  { name: 'list', states: LIST_STATES, open: ({ app }) => app.navigate('Businesses') },
  { name: 'map', states: ['loaded', 'offline', 'loading', 'failed'], open: openMap },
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
    states: ['loaded', 'offline', 'loading', 'failed'],
    open: (context) => openFirstBusiness(context, '/businesses?type=shop', 'ClaimBusiness'),
  },
  {
    name: 'claim-pending',
    account: 'samir@example.com',
    states: ['scrolled'],
    open: (context) => openFirstBusiness(context, '/me/businesses'),
  },
  {
    name: 'claim-rejected',
    states: ['scrolled'],
    open: (context) =>
      openChangedBusiness(context, '/businesses?type=shop', { claimStatus: 'rejected' }),
  },
  {
    name: 'navigate',
    open: async (context) => {
      await openFirstBusiness(context, '/businesses?type=farrier');
      await context.pressKey('common.actions.navigate');
    },
  },
  {
    name: 'form-errors',
    open: async ({ app, pressKey }) => {
      await app.navigate('BusinessForm');
      await app.fill(await app.translate('businesses.form.phone'), '050');
      await pressKey('businesses.form.publish');
    },
  },
  { name: 'form', states: FORM_STATES, open: ({ app }) => app.navigate('BusinessForm') },
  {
    name: 'edit',
    account: 'farrier@example.com',
    states: DETAIL_STATES,
    open: (context) => openFirstBusiness(context, '/me/businesses', 'BusinessForm'),
  },
  {
    name: 'mine',
    account: 'farrier@example.com',
    states: LIST_STATES,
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
  { name: 'owner-menu', account: 'farrier@example.com', open: openOwnerMenu },
  {
    name: 'delete',
    account: 'farrier@example.com',
    open: async (context) => {
      await openOwnerMenu(context);
      await context.pressKey('common.actions.delete');
    },
  },
  {
    name: 'unsent-edit',
    account: 'farrier@example.com',
    open: async (context) => {
      const { app, pressKey } = context;
      await openOwnerMenu(context);
      await pressKey('common.actions.edit');
      await app.setOnline(false);
      await pressKey('common.actions.save');
    },
  },
  {
    name: 'hidden',
    account: 'farrier@example.com',
    states: FORM_STATES,
    open: (context) =>
      openChangedBusiness(context, '/me/businesses', {
        name: 'חוות הרכיבה והפנסיון של משפחת אברמוביץ׳־בן שמעון בגליל העליון',
        type: 'boarding',
        phone: '*3639',
        hasMobilePhone: false,
        serviceArea: 'הגליל העליון, עמק החולה, רמת הגולן ויישובי סובב הכנרת',
        hiddenAt: new Date().toISOString(),
      }),
  },
];
