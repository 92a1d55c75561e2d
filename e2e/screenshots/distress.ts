import { HOLD_DURATION_MS } from '../../src/distress/HoldGesture';
import { LIST_STATES, type Scene, type SceneContext } from './harness/scene';

/**
 * Stops `Date.now` at `offsetMs` from its current value, so that a capture does not race the hold
 * or the countdown. Playwright's clock would outlive the scene; this ends with the page load.
 */
async function freezeDate({ app }: SceneContext, offsetMs = 0): Promise<void> {
  await app.page.evaluate((offset) => {
    const frozenAtMs = Date.now() + offset;
    Date.now = () => frozenAtMs;
  }, offsetMs);
}

/** Neither the hold nor the explanation of a short tap ends. */
async function disableLongTimeouts({ app }: SceneContext): Promise<void> {
  await app.page.evaluate((minDelayMs) => {
    const startTimeout = window.setTimeout.bind(window);
    window.setTimeout = ((handler: () => void, delayMs = 0) =>
      delayMs < minDelayMs ? startTimeout(handler, delayMs) : -1) as typeof window.setTimeout;
  }, HOLD_DURATION_MS);
}

async function pressDistressButton(context: SceneContext): Promise<void> {
  const { app } = context;
  await app.waitUntilIdle();
  await app.page.getByTestId('distress-button').hover();
  await freezeDate(context);
  await app.page.mouse.down();
}

async function holdDistressButton(context: SceneContext): Promise<void> {
  await disableLongTimeouts(context);
  await pressDistressButton(context);
  await context.app.getText(await context.app.translate('distress.button.holding')).waitFor();
  await freezeDate(context, HOLD_DURATION_MS * 0.6);
}

async function startCountdown(context: SceneContext): Promise<void> {
  await pressDistressButton(context);
  await context.app.page.getByRole('timer').waitFor();
  await context.app.page.mouse.up();
}

async function completeCountdown(context: SceneContext): Promise<void> {
  await startCountdown(context);
  await freezeDate(context, 5000);
  await context.app.page.getByRole('timer').waitFor({ state: 'detached' });
}

async function addContact({ app, pressKey }: SceneContext, name: string, phone: string) {
  await pressKey('distress.contacts.add');
  await app.fill(await app.translate('distress.form.name'), name);
  await app.fill(await app.translate('distress.form.phone'), phone);
  await pressKey('common.actions.save');
  await app.getControl(new RegExp(name)).waitFor();
}

export const scenes: Scene[] = [
  { name: 'holding', open: holdDistressButton },
  {
    name: 'short-tap',
    open: async (context) => {
      await disableLongTimeouts(context);
      await context.app.page.getByTestId('distress-button').click();
    },
  },
  {
    name: 'countdown',
    open: async (context) => {
      await startCountdown(context);
      await freezeDate(context, 2000);
      await context.app.page.getByRole('timer').getByText('3').waitFor();
    },
  },
  { name: 'dialed', states: ['loaded', 'scrolled'], open: completeCountdown },
  {
    name: 'location-denied',
    account: 'signedOut',
    open: async (context) => {
      await context.app.withDevice(({ location }) => location.setPermission('blocked'));
      // The running app remembers the fix that it read at launch.
      await context.app.launch();
      await completeCountdown(context);
    },
  },
  {
    name: 'spoofed-cannot-dial',
    open: async (context) => {
      await context.app.withDevice(({ links }) => (links.acceptsRequests = false));
      await completeCountdown(context);
      await context.app.emitFixes([{ lat: 33.817, lng: 35.49 }]);
    },
  },
  { name: 'contacts', states: LIST_STATES, open: ({ app }) => app.navigate('EmergencyContacts') },
  {
    name: 'contacts-full-unsent',
    account: 'new',
    states: ['loaded', 'scrolled'],
    open: async (context) => {
      await context.app.navigate('EmergencyContacts');
      await context.app.waitUntilIdle();
      await context.app.setOnline(false);
      const names = ['אלכסנדרה בן־אברהם מחוות הסוסים ברמות מנשה', 'Daniel', 'אבא', 'יעל', 'רון'];
      for (const [index, name] of names.entries()) {
        await addContact(context, name, `052555010${index}`);
      }
    },
  },
  {
    name: 'contacts-permission',
    open: async ({ app }) => {
      await app.withDevice(({ location }) => location.setPermission('undetermined'));
      await app.navigate('EmergencyContacts');
    },
  },
  {
    name: 'contact-edit',
    open: async ({ app }) => {
      await app.navigate('EmergencyContacts');
      await app.press(/אמא/);
    },
  },
  {
    name: 'holding-over-dialog',
    open: async (context) => {
      await context.app.navigate('EmergencyContacts');
      await context.app.press(/אמא/);
      await context.pressKey('distress.form.delete');
      await holdDistressButton(context);
    },
  },
  {
    name: 'holding-over-sheet',
    open: async (context) => {
      await context.app.navigate('Routes');
      await context.pressKey('common.actions.filter');
      await holdDistressButton(context);
    },
  },
  {
    name: 'holding-over-camera',
    open: async (context) => {
      await context.app.navigate('ReportHazard');
      await context.pressKey('common.media.camera');
      await holdDistressButton(context);
    },
  },
  {
    name: 'contact-errors',
    open: async ({ app, pressKey }) => {
      await app.navigate('EmergencyContactForm', {});
      await app.fill(await app.translate('distress.form.phone'), '052');
      await app.fill(await app.translate('distress.form.email'), 'rina');
      await pressKey('common.actions.save');
    },
  },
];
