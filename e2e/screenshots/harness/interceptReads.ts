import type { Page, Route } from '@playwright/test';

import { apiUrl } from '../../support/stackAddresses';
import type { SceneState } from './scene';

/** The app cannot reach a screen without these. */
const PASSED_PATHS = /^\/(me$|auth\/|media\/)/;

async function removeItems(route: Route): Promise<void> {
  const response = await route.fetch();
  const body = await response.json();
  const json = Array.isArray(body?.items) ? { ...body, items: [], nextCursor: null } : body;
  await route.fulfill({ response, json });
}

const HANDLERS: Partial<Record<SceneState, (route: Route) => Promise<void>>> = {
  empty: removeItems,
  loading: async () => {},
  failed: (route) =>
    route.fulfill({ status: 500, json: { code: 'server_error', message: 'Simulated failure' } }),
};

export async function interceptReads(page: Page, state: SceneState): Promise<void> {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  const handler = HANDLERS[state];
  if (!handler) return;
  await page.route(
    (url) => url.origin === apiUrl && !PASSED_PATHS.test(url.pathname),
    (route) => (route.request().method() === 'GET' ? handler(route) : route.continue()),
  );
}
