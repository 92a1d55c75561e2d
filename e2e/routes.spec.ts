import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { createGpxFile } from './support/gpxFiles';

test('a route imported from GPX is found, opened and saved by another rider', async ({
  rider: { app: author },
  openRider,
}) => {
  const title = `שביל ${randomUUID().slice(0, 8)}`;
  await author.navigate('Routes');
  await author.press('הוספת מסלול');
  await author.press('ייבוא קובץ GPX');
  await author.pickFiles(() => author.press('בחירת קובץ'), createGpxFile());
  // 10% of the 1,112 m is trimmed from each end.
  await expect(author.getText('הקו הרציף יפורסם (889 מ׳)')).toBeVisible();
  await author.fill('שם המסלול', title);
  await author.press('קשה');
  await author.press('כולם');
  await author.press('שמירת המסלול');
  await expect(author.getText('פרופיל גובה')).toBeVisible();

  const { app } = await openRider();
  await app.navigate('Routes');
  await app.page.getByRole('searchbox').fill(title);
  await app.press('ערבה');
  await expect(app.getText('לא נמצאו מסלולים')).toBeVisible();
  await app.press('צפון');
  await app.press(new RegExp(title));
  await expect(app.page.getByLabel('0.9 ק״מ')).toBeVisible();

  await app.press('שמירה לשימוש בלי קליטה');
  await expect(app.getText('שמור בטלפון')).toBeVisible();
  await app.setOnline(false);
  await app.launch();
  await app.navigate('SavedRoutes');
  await app.press(new RegExp(`^${title}`));
  await expect(app.getControl('התחלת רכיבה')).toBeVisible();
});

test('a form scrolls to a required field that is out of view', async ({ rider: { app } }) => {
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.navigate('ImportGpx');
  await app.pickFiles(() => app.press('בחירת קובץ'), createGpxFile());
  await expect(app.getText('הקו הרציף יפורסם')).toBeVisible();

  await app.press('שמירת המסלול');

  await expect(app.getText(await app.translate('common.form.required'))).toBeInViewport();
});
