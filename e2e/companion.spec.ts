import { expect, test } from './support/fixtures';

test.use({ language: 'en' });

test('a shared link shows the position move, and none after the ride', async ({
  rider: { app },
  browser,
}) => {
  await app.shiftClock(-3_600_000);
  await app.navigate('Recorder');
  await app.press('Start');
  await app.press(/^Ride safety/);
  await app.press('Share a link');
  await expect(app.getControl('Stop sharing')).toBeVisible();
  const getSharedText = () => app.withDevice(({ share }) => share.sharedTexts[0]);
  await expect.poll(getSharedText).toBeDefined();
  const url = (await getSharedText())?.split('\n')[1] ?? '';
  await app.press('Close');
  // A fix that arrives during the first upload would wait 30 s for the next one.
  await app.waitUntilIdle();
  await app.shiftClock(30_000);
  await app.emitFixes([{ lat: 32.59, lng: 35.06 }]);

  const page = await browser.newPage();
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.clock.install();
  await page.goto(url);
  const expectAfterRefresh = (text: string) =>
    expect(async () => {
      await page.clock.fastForward(10_000);
      await expect(page.getByText(text)).toBeVisible({ timeout: 2000 });
    }).toPass();
  await expectAfterRefresh('32.59000, 35.06000');

  await app.simulateRide({ distanceM: 1112 });
  await expectAfterRefresh('32.60000, 35.06000');

  await app.press('Finish');
  await expectAfterRefresh('The ride has ended');
  expect(await page.content()).not.toContain('35.06');
  expect([...origins]).toEqual([new URL(url).origin]);
  await page.close();
});
