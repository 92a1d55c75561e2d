import { randomUUID } from 'node:crypto';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

/** Fills in all but the photo, and returns the ad's unique title. */
async function fillHorseAd(app: AppDriver): Promise<string> {
  const title = `סוסה ${randomUUID().slice(0, 8)}`;
  await app.navigate('Boards');
  await app.press('פרסום מודעה');
  await app.fill('כותרת', title);
  await app.fill('מחיר', '12,500');
  await app.press('שטח');
  return title;
}

async function publishHorseAd(app: AppDriver): Promise<string> {
  const title = await fillHorseAd(app);
  await app.pickPhoto(() => app.press('גלריה'));
  await expect(app.getControl(/^הסרת/)).toBeVisible();
  await app.press('פרסום המודעה');
  // The badge appears once the server has the ad.
  await expect(app.getText('פעילה')).toBeVisible();
  return title;
}

test('acceptance 7: a horse ad without a photo is refused', async ({ rider: { app } }) => {
  await fillHorseAd(app);

  await app.press('פרסום המודעה');

  await expect(app.getText('במודעה על סוס נדרשת לפחות תמונה אחת')).toBeVisible();
});

test('another rider sees a published ad on the board', async ({ rider, openRider }) => {
  const title = await publishHorseAd(rider.app);

  const { app: buyer } = await openRider();
  await buyer.navigate('Boards');

  await expect(buyer.getControl(new RegExp(`12,500.*${title}`))).toBeVisible();
});

test('acceptance 8: a sold ad is marked in My Ads and leaves the board', async ({
  rider: { app: seller, api },
  openRider,
}) => {
  const title = await publishHorseAd(seller);
  await seller.navigate('MyAds');

  await seller.press('סימון כנמכר');

  await expect(seller.getControl(new RegExp(`${title}.*נמכר$`))).toBeVisible();
  await expect.poll(async () => (await api.get('/me/ads')).items[0].status).toBe('sold');
  const { app: buyer } = await openRider();
  await buyer.navigate('Boards');
  await buyer.page.getByRole('searchbox').fill(title);
  await expect(buyer.getText('לא נמצאו מודעות')).toBeVisible();
});

test.describe('acceptance 11: the farrier filter', () => {
  const VET_NAME = 'מרפאת סוסי העמק';

  test.beforeEach(async ({ rider: { app } }) => {
    // Without a position, the map shows the whole country.
    await app.withDevice(({ location }) => location.setPermission('denied'));
    await app.navigate('Boards');
    await app.press('שירותים');
    await expect(app.getText(VET_NAME)).toBeVisible();
    await app.press('מפרזלים');
  });

  test('leaves only farriers in the list', async ({ rider: { app, api } }) => {
    const farriers = (await api.get('/businesses?type=farrier')).items;

    await expect(app.getText(VET_NAME)).toBeHidden();
    await expect(app.getText(/^מפרזל$/)).toHaveCount(farriers.length);
  });

  test('leaves only farriers on the map', async ({ rider: { app, api } }) => {
    const farriers = (await api.get('/businesses?type=farrier')).items;

    await app.press('הצגת המפה');

    await expect(app.getText(`${farriers.length} נותני שירות באזור`)).toBeVisible();
    await app.page
      .getByTestId(/^map-marker-/)
      .first()
      .click();
    await expect(app.getText(/^מפרזל$/)).toBeVisible();
  });
});
