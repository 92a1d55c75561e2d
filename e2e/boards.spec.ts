import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';

test('acceptance 7 and 8: a horse ad needs a photo, and leaves the board when sold', async ({
  rider: { app: seller },
  openRider,
}) => {
  const title = `סוסה ${randomUUID().slice(0, 8)}`;
  await seller.navigate('Boards');
  await seller.press('פרסום מודעה');
  await seller.fill('כותרת', title);
  await seller.fill('מחיר', '12,500');
  await seller.press('שטח');
  await seller.press('פרסום המודעה');
  await expect(seller.getText('במודעה על סוס נדרשת לפחות תמונה אחת')).toBeVisible();
  await seller.pickPhoto(() => seller.press('גלריה'));
  await expect(seller.getControl(/^הסרת/)).toBeVisible();
  await seller.press('פרסום המודעה');
  await expect(seller.getText('פעילה')).toBeVisible();

  const { app: buyer } = await openRider();
  await buyer.navigate('Boards');
  await expect(buyer.getControl(new RegExp(`12,500.*${title}`))).toBeVisible();

  await seller.navigate('MyAds');
  await seller.press('סימון כנמכר');
  await expect(seller.getControl(new RegExp(`${title}.*נמכר$`))).toBeVisible();
  await buyer.page.getByRole('searchbox').fill(title);
  await expect(buyer.getText('לא נמצאו מודעות')).toBeVisible();
});

test('acceptance 11: filtering to farriers leaves only their rows and pins', async ({
  rider: { app, api },
}) => {
  const farriers = (await api.get('/businesses?type=farrier')).items;
  await app.navigate('Boards');
  await app.press('שירותים');
  await expect(app.getText('מרפאת סוסי העמק')).toBeVisible();

  await app.press('מפרזלים');

  await expect(app.getText('מרפאת סוסי העמק')).toBeHidden();
  await app.press('קרוב אליי');
  await app.press('הצגת המפה');
  await expect(app.getText(`${farriers.length} נותני שירות באזור`)).toBeVisible();
  await app.page
    .getByTestId(/^map-marker-/)
    .first()
    .click();
  await expect(app.page.getByText('מפרזל', { exact: true })).toBeVisible();
});
