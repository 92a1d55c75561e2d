import { LIST_STATES, type Scene, type SceneContext } from './harness/scene';

async function pressDistressButton({ app }: SceneContext): Promise<void> {
  await app.page.getByTestId('distress-button').hover();
  await app.page.mouse.down();
}

async function startCountdown(context: SceneContext): Promise<void> {
  await context.app.waitUntilIdle();
  await pressDistressButton(context);
  await context.app.page.getByRole('timer').waitFor();
  await context.app.page.mouse.up();
}

async function dial(context: SceneContext): Promise<void> {
  await startCountdown(context);
  await context.app.shiftClock(5000);
  await context.app.page.getByRole('timer').waitFor({ state: 'detached' });
}

export const scenes: Scene[] = [
  { name: 'holding', open: pressDistressButton },
  { name: 'short-tap', open: ({ app }) => app.page.getByTestId('distress-button').click() },
  {
    name: 'countdown',
    open: async (context) => {
      await startCountdown(context);
      await context.app.page.getByRole('timer').getByText('4').waitFor();
    },
  },
  { name: 'dialed', states: ['loaded', 'scrolled'], open: dial },
  {
    name: 'location-denied',
    account: 'signedOut',
    open: async (context) => {
      await context.app.withDevice(({ location }) => location.setPermission('blocked'));
      // The running app remembers the fix that it read at launch.
      await context.app.launch();
      await dial(context);
    },
  },
  {
    name: 'spoofed-cannot-dial',
    open: async (context) => {
      await context.app.withDevice(({ links }) => (links.acceptsRequests = false));
      await dial(context);
      await context.app.emitFixes([{ lat: 33.817, lng: 35.49 }]);
    },
  },
  { name: 'contacts', states: LIST_STATES, open: ({ app }) => app.navigate('EmergencyContacts') },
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
      await pressDistressButton(context);
    },
  },
  {
    name: 'holding-over-sheet',
    open: async (context) => {
      await context.app.navigate('Routes');
      await context.pressKey('common.actions.filter');
      await context.app.waitUntilIdle();
      await pressDistressButton(context);
    },
  },
  {
    name: 'holding-over-camera',
    open: async (context) => {
      await context.app.navigate('ReportHazard');
      await context.pressKey('common.media.camera');
      await context.app.waitUntilIdle();
      await pressDistressButton(context);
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
