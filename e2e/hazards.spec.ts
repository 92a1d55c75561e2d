import { expect, test } from './support/fixtures';

test('acceptance 4: an offline report with 2 photos is queued, then submitted', async ({
  rider: { app, api },
}) => {
  await app.setOnline(false);
  await app.navigate('MyReports');
  await app.press('דיווח על מפגע');
  await app.press('גדר');
  await expect(app.getText('הרשות תיקבע בעת השליחה')).toBeVisible();
  await app.fill('תיאור', 'גדר תיל קרועה על השביל');
  for (const position of [1, 2]) {
    await app.pickPhoto(() => app.press('גלריה'));
    await expect(
      app.getControl(await app.translate('common.media.remove', { position })),
    ).toBeVisible();
  }
  await app.press('שליחת הדיווח');
  const pendingLabel = await app.translate('common.pending');
  await expect(app.getText(pendingLabel)).toBeVisible();

  await app.launch();
  await app.navigate('MyReports');
  await expect(app.getText(pendingLabel)).toBeVisible();
  await app.setOnline(true);

  await expect(app.getText(/^התקבל$/)).toBeVisible();
  const { items } = await api.get('/hazard-reports');
  expect(items).toMatchObject([{ status: 'submitted', lat: 32.59, lng: 35.06 }]);
  expect(items[0].mediaUrls).toHaveLength(2);
});

test('a report is sent from where the pin was dragged in the form', async ({
  rider: { app, api },
}) => {
  await app.navigate('ReportHazard');
  await app.press('גדר');
  await expect(app.getText('גרירה להזזת הסיכה')).toBeVisible();
  await app.waitUntilIdle();

  // Dragging the map towards its top left corner moves the pin to the south-east.
  const map = app.page.locator('.maplibregl-canvas:visible');
  await map.dragTo(map, { sourcePosition: { x: 220, y: 160 }, targetPosition: { x: 160, y: 135 } });
  await expect(app.getControl('ביטול ההזזה')).toBeVisible();
  await app.press('שליחת הדיווח');

  await expect.poll(async () => (await api.get('/hazard-reports')).items).toHaveLength(1);
  const [{ lat, lng }] = (await api.get('/hazard-reports')).items;
  expect(lat).toBeLessThan(32.59);
  expect(lng).toBeGreaterThan(35.06);
});
