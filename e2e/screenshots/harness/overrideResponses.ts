import { apiUrl } from '../../support/stackAddresses';
import type { SceneContext } from './scene';

/** Answers each POST to `path` with a 422 and `code`, until the next load. */
export async function refuseWrites({ app }: SceneContext, path: string, code = 'invalid_input') {
  await app.page.route(`${apiUrl}${path}`, (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 422, json: { code, message: 'Simulated refusal' } })
      : route.fallback(),
  );
}

/** Answers requests to `pathGlob` with a 204, so that they change no demo data. */
export async function ignoreWrites({ app }: SceneContext, pathGlob: string) {
  await app.page.route(`${apiUrl}${pathGlob}`, (route) => route.fulfill({ status: 204 }));
}

/** Sets `fields` in the responses of `pathGlob`, without changing demo data for other scenes. */
export async function overrideFields({ app }: SceneContext, pathGlob: string, fields: object) {
  await app.page.route(`${apiUrl}${pathGlob}`, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), ...fields };
    await route.fulfill({ response, json });
  });
}

export function markAsHidden(context: SceneContext, pathGlob: string) {
  return overrideFields(context, pathGlob, { hiddenAt: new Date().toISOString() });
}
