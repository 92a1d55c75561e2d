import { randomUUID } from 'node:crypto';

import { createAccount, signInAccount } from './support/ApiClient';
import { expect, test } from './support/fixtures';

test.use({ language: 'en' });

test('the third flag hides an ad until an editor restores it', async ({ rider, openRider }) => {
  const seller = await createAccount();
  const adId = randomUUID();
  const title = `Saddle ${adId.slice(0, 8)}`;
  const fields = { board: 'equipment', category: 'saddle', priceIls: 900, region: 'north' };
  await seller.api.post('/ads', { ...fields, id: adId, title });
  for (const { api } of [await createAccount(), await createAccount()]) {
    await api.post('/content-flags', { targetType: 'ad', targetId: adId, reason: 'fraud' });
  }
  const getAdStatus = async () => (await rider.api.send('GET', `/ads/${adId}`)).status;

  await rider.app.navigate('AdDetail', { adId });
  await rider.app.press('Report ad');
  await rider.app.press('Spam or advertising');
  await rider.app.press('Send report');
  await expect.poll(getAdStatus).toBe(404);

  const { app } = await openRider('editor@example.com');
  await app.navigate('Me');
  await app.press(/Editor tools/);
  await app.press(/Reported items/);
  await app.press(new RegExp(title));
  await app.press('Restore');
  await app.press('Approve item');
  await expect.poll(getAdStatus).toBe(200);
});

test('a suspended rider sees why at once and can still call for help', async ({
  rider: { app, me },
}) => {
  const editor = await signInAccount('editor@example.com');

  await editor.api.put(`/editor/accounts/${me.id}/suspension`, { isSuspended: true });
  await expect(app.getText('Your account is suspended')).toBeVisible();
  await app.getControl(await app.translate('distress.button.label')).hover();
  await app.page.mouse.down();

  await expect
    .poll(() => app.withDevice(({ links }) => links.dialedPhones), { timeout: 15_000 })
    .toEqual(['101']);
});

test('a suspended rider deletes the account', async ({ rider: { app, me } }) => {
  const editor = await signInAccount('editor@example.com');
  await editor.api.put(`/editor/accounts/${me.id}/suspension`, { isSuspended: true });
  await expect(app.getText('Your account is suspended')).toBeVisible();

  await app.press(/Delete account/);
  await app.press('Delete my account');
  await app.press('Delete for good');

  await expect(app.getText('Your account was deleted')).toBeVisible();
  expect((await editor.api.send('GET', `/editor/accounts/${me.id}`)).status).toBe(404);
});
