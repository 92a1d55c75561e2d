import { expect, test } from './support/fixtures';

test.use({ language: 'en' });

test('a shared link shows the position move, and none after the ride', async ({
  rider: { app },
  browser,
}) => {
  await app.shiftClock(-3_600_000);
  await app.navigate('Recorder');
  await app.press(await app.translate('trips.recorder.start'));
  await app.press(/^Ride safety/);
  await app.press('Share a link');
  await expect(app.getControl('Stop sharing')).toBeVisible();
  await app.press('Close');
  await app.shiftClock(30_000);
  await app.emitFixes([{ lat: 32.59, lng: 35.06 }]);
  const url = (await app.withDevice(({ share }) => share.sharedTexts[0]))?.split('\n')[1] ?? '';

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

  await app.press(await app.translate('trips.recorder.stop'));
  await expectAfterRefresh('The ride has ended');
  expect(await page.content()).not.toContain('35.06');
  expect([...origins]).toEqual([new URL(url).origin]);
  await page.close();
});
