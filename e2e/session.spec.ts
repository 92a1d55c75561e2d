import { createEmail, waitForCode } from './support/ApiClient';
import { expect, test } from './support/fixtures';

test('T2: a new rider signs in by e-mail, fills in a profile and lands on Home', async ({
  app,
}) => {
  const email = createEmail();
  await app.press('כניסה עם דוא״ל');
  await app.fill('כתובת דוא״ל', ` ${email.toUpperCase()} `);
  await app.press('שליחת קוד');
  await app.fill('קוד בן שש ספרות', await waitForCode(email));

  await app.fill('שם לתצוגה', 'דנה');
  await app.pickPhoto(() => app.press('גלריה'));
  await app.press('צפון');
  await app.press('רמה בינונית');
  await app.press('תנאי השימוש והודעת הפרטיות מקובלים עליי');
  await app.press('יוצאים לדרך');

  await expect(app.page.getByRole('tab', { name: 'בית', selected: true })).toBeVisible();
});

test('a rider is still signed in after the app is killed with no signal', async ({ rider }) => {
  await rider.app.setOnline(false);

  await rider.app.launch();

  await expect(rider.app.page.getByRole('tab')).toHaveCount(5);
});

test('the language chosen in Settings survives a restart', async ({ rider: { app } }) => {
  await app.navigate('Settings');
  await app.press('English');
  await expect(app.getText('Settings')).toBeVisible();

  await app.launch();

  await expect(app.page.getByRole('tab', { name: 'Routes' })).toBeVisible();
});
