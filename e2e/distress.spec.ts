import { expect, test } from './support/fixtures';

test('acceptance 1: a hold dials 101, drafts an SMS with the coordinates and saves an event', async ({
  rider: { app, api },
}) => {
  await app.navigate('EmergencyContactForm', {});
  await app.fill('שם', 'אמא');
  await app.fill('טלפון', '+1 (202) 555-0101');
  await app.press('שמירה');
  // The distress button moves when the form closes.
  await expect(app.getControl('שמירה')).toBeHidden();
  await app.emitFixes([{ lat: 32.59, lng: 35.06, accuracyM: 8 }]);
  await app.page.clock.install();

  await app.getControl('קריאת מצוקה').hover();
  await app.page.clock.pauseAt(Date.now() + 60_000);
  await app.page.mouse.down();
  // The hold takes 2 s, after react-native-web's 50 ms press delay.
  await app.page.clock.runFor(2100);
  await expect(app.getText('מחייגים למד״א')).toBeVisible();
  await app.page.mouse.up();
  await app.page.clock.runFor(5000);
  await expect(app.getControl('חיוג חוזר ל־101')).toBeVisible();
  await app.page.clock.resume();
  await app.withDevice(({ system }) => system.leaveAndReturn());

  expect(await app.withDevice(({ links }) => links.dialedPhones)).toEqual(['101']);
  await expect
    .poll(() => app.withDevice(({ links }) => links.smsDrafts))
    .toEqual([
      {
        recipients: ['101', '+12025550101'],
        body: expect.stringContaining('https://maps.google.com/?q=32.59000,35.06000'),
      },
    ]);
  await expect
    .poll(async () => (await api.get('/distress-events')).items)
    .toMatchObject([{ dialedNumber: '101', lat: 32.59, lng: 35.06, accuracyM: 8 }]);
});
