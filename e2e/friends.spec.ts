import { createAccount } from './support/ApiClient';
import { expect, test } from './support/fixtures';

test('T6: a rider found by name receives the request and accepts it from the bell', async ({
  rider,
  openRider,
}) => {
  const surname = String(Date.now());
  const other = await openRider(await createAccount({ displayName: `כַּרְמֶל ${surname}` }));

  await rider.app.navigate('Community');
  await rider.app.page.getByRole('tab', { name: 'חברים' }).click();
  await rider.app.page.getByRole('searchbox').fill(`כרמל ${surname}`);
  await expect(rider.app.page.getByRole('button', { name: 'הוספה', exact: true })).toHaveCount(1);
  await rider.app.press('הוספה');

  await other.app.navigate('Community');
  await other.app.press('התראות, 1');
  await other.app.press(/בקשת חברות מאת/);
  await other.app.press('אישור');

  await expect(rider.app.getControl(/הודעה אל/)).toBeVisible();
});
