import { expect, test } from './support/fixtures';

test('a rider exports their data, then deletes the account', async ({
  rider: { app, api, me },
}) => {
  await app.navigate('DeleteAccount');
  await app.press(/ייצוא המידע שלי/);
  const readExport = () =>
    app.withDevice(({ files, share }) => files.readText(share.sharedFiles[0]?.path ?? ''));
  await expect.poll(readExport).toContain(`"id":"${me.id}"`);

  await app.press('מחיקת החשבון שלי');
  await app.press('מחיקה לצמיתות');

  await expect(app.getText('החשבון נמחק')).toBeVisible();
  await expect(app.getControl('מחיקת החשבון שלי')).toBeHidden();
  expect((await api.send('GET', '/me')).status).toBe(401);
});
