import { expect, test } from './support/fixtures';

test.use({ language: 'en' });

test('an editor publishes an article, and a rider reads its markup as text, offline too', async ({
  openRider,
}) => {
  const title = `Mud season ${Date.now()}`;
  const { app: editorApp } = await openRider('editor@example.com');
  await editorApp.navigate('ArticleForm');
  await editorApp.fill('Title', title);
  await editorApp.press('News');
  await editorApp.fill('Paragraph 1', '<img src=x onerror=alert(1)> daily');
  await editorApp.press('Bold');
  await editorApp.pickPhoto(() => editorApp.press('Image'));
  await editorApp.fill('Image 2', 'A dry corner');
  await editorApp.press('Visible to all riders');
  await editorApp.press('Publish');
  await expect(editorApp.getText('Saved and published')).toBeVisible();

  const { app } = await openRider();
  const body = app.page.getByTestId('rich-text').contentFrame();
  await app.press(new RegExp(title));
  await expect(body.locator('strong')).toHaveText('daily');
  await expect(body.locator('img')).not.toHaveJSProperty('naturalWidth', 0);

  await app.setOnline(false);
  await app.launch();
  await app.press(new RegExp(title));
  await expect(body.locator('p')).toHaveText('<img src=x onerror=alert(1)> daily');
});
