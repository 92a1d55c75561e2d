import { apiUrl } from '../support/stackAddresses';
import { refuseWrites } from './harness/overrideResponses';
import { FORM_STATES } from './harness/scene';
import type { Scene, SceneContext } from './harness/scene';

async function openCodeScreen({ app }: SceneContext) {
  await app.navigate('Code', { method: 'phone', destination: '+972502345678' });
}

export const scenes: Scene[] = [
  { name: 'welcome', account: 'signedOut', open: async () => {} },
  {
    name: 'email-only',
    account: 'signedOut',
    open: async ({ app }) => {
      const json = { email: true, phone: false };
      await app.page.route(`${apiUrl}/auth/methods`, (route) => route.fulfill({ json }));
      await app.launch();
    },
  },
  {
    name: 'session-expired',
    open: async ({ app }) => {
      const json = { code: 'unauthorized', message: 'Simulated expiry' };
      await app.page.route(`${apiUrl}/{me,auth/refresh}`, (route) =>
        route.fulfill({ status: 401, json }),
      );
      await app.launch();
      await app.getText(await app.translate('auth.expired')).waitFor();
    },
  },
  { name: 'phone', account: 'signedOut', open: ({ pressKey }) => pressKey('auth.phone.action') },
  {
    name: 'email-invalid',
    account: 'signedOut',
    open: async ({ app, pressKey }) => {
      await pressKey('auth.email.action');
      await app.fill(await app.translate('auth.email.label'), 'noa@');
      await pressKey('auth.sendCode');
    },
  },
  {
    name: 'code',
    account: 'signedOut',
    open: async (context) => {
      await openCodeScreen(context);
      await context.app.fill(await context.app.translate('auth.code.label'), '123');
    },
  },
  {
    name: 'code-refused',
    account: 'signedOut',
    open: async (context) => {
      await refuseWrites(context, '/auth/verify', 'invalid_code');
      await openCodeScreen(context);
      await context.app.fill(await context.app.translate('auth.code.label'), '123456');
    },
  },
  {
    name: 'complete-profile',
    account: 'noProfile',
    states: [...FORM_STATES, 'offline'],
    open: async () => {},
  },
  {
    name: 'profile-invalid',
    account: 'noProfile',
    states: FORM_STATES,
    open: ({ pressKey }) => pressKey('auth.profile.submit'),
  },
  {
    name: 'terms',
    account: 'noProfile',
    open: ({ pressKey }) => pressKey('auth.profile.readTerms'),
  },
];
