import { expect, test } from './support/fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

test('acceptance 9 and 12, O4: a horse shod offline gets reminders and syncs', async ({
  rider: { app, api },
}) => {
  await app.navigate('MyStable');
  await app.press('הוספת הסוס הראשון');
  await app.waitUntilIdle();
  await app.setOnline(false);
  await app.fill('שם', 'ברק');
  await app.press('מסורס');
  await app.press('שמירה');
  await app.press('הוספת טיפול');
  await app.press('שמירה');

  const listLinks = () =>
    app.withDevice(({ pushScheduler }) => pushScheduler.scheduled.map(({ link }) => link));
  await expect.poll(listLinks).toHaveLength(2);

  await app.launch();
  await app.setOnline(true);
  await expect.poll(async () => (await api.get('/stable')).careRecords).toHaveLength(1);
  const [{ horseId, date, nextDue }] = (await api.get('/stable')).careRecords;
  expect(Date.parse(nextDue) - Date.parse(date)).toBe(42 * DAY_MS);
  await expect.poll(listLinks).toEqual([`horses/${horseId}`, `horses/${horseId}`]);

  await app.withDevice(({ pushScheduler }) =>
    pushScheduler.emitTap(pushScheduler.scheduled[0]?.link ?? ''),
  );
  await expect(app.page.getByRole('heading', { name: 'ברק' })).toBeVisible();
});
