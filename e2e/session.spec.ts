import { expect, test } from './support/fixtures';

test('a rider is still signed in after the app is killed with no signal', async ({ rider }) => {
  await rider.app.setOnline(false);

  await rider.app.launch();

  await expect(rider.app.page.getByRole('tab')).toHaveCount(5);
});
