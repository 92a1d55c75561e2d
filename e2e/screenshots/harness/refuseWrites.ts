import type { AppDriver } from '../../support/AppDriver';

/** Answers the app's POST requests to `path` with a 422 that has the error `code`. */
export async function refuseWrites(app: AppDriver, path: string, code = 'invalid_input') {
  const json = { code, message: 'Refused by the scene' };
  await app.page.route(`**${path}`, (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 422, json }) : route.fallback(),
  );
}
