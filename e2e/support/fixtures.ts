import { test as base, expect } from '@playwright/test';

import type { Language } from '../../src/i18n';
import { createAccount, signInAccount, type Account } from './ApiClient';
import { AppDriver } from './AppDriver';

export { expect };

export interface Rider extends Account {
  app: AppDriver;
}

interface Fixtures {
  language: Language;
  /** The app on its first launch, signed out. */
  app: AppDriver;
  /** A new rider with no content, signed in on `app`. */
  rider: Rider;
  /** Signs in on a phone of its own: an account, a demo login's e-mail, or else a new rider. */
  openRider: (account?: Account | string) => Promise<Rider>;
}

export const test = base.extend<Fixtures>({
  language: ['he', { option: true }],

  app: async ({ page, language }, use) => {
    const app = new AppDriver(page);
    await app.launch();
    await app.setLanguage(language);
    await use(app);
    expect(app.pageErrors, 'uncaught page errors').toEqual([]);
  },

  rider: async ({ app }, use) => {
    const account = await createAccount();
    await app.signIn(account);
    await use({ ...account, app });
  },

  openRider: async ({ browser, language }, use) => {
    const apps: AppDriver[] = [];
    await use(async (source) => {
      const account =
        typeof source === 'string'
          ? await signInAccount(source)
          : (source ?? (await createAccount()));
      const app = new AppDriver(await browser.newPage());
      apps.push(app);
      await app.launch();
      await app.setLanguage(language);
      await app.signIn(account);
      return { ...account, app };
    });
    await Promise.all(apps.map((app) => app.page.close()));
    expect(
      apps.flatMap((app) => app.pageErrors),
      'uncaught page errors',
    ).toEqual([]);
  },
});
