import { randomUUID } from 'node:crypto';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test.use({ language: 'en' });

/** Starts an article of one paragraph, and returns its unique title. */
async function writeArticle(app: AppDriver, paragraph: string): Promise<string> {
  const title = `Mud season ${randomUUID().slice(0, 8)}`;
  await app.navigate('ArticleForm');
  await app.fill('Title', title);
  await app.press('News');
  await app.fill('Paragraph 1', paragraph);
  return title;
}

async function publishArticle(app: AppDriver): Promise<void> {
  await app.press('Visible to all riders');
  await app.press('Publish');
  await expect(app.getText('Saved and published')).toBeVisible();
}

/** Opens the article from Home, and returns its body. */
async function openArticle(app: AppDriver, title: string) {
  await app.press(new RegExp(title));
  return app.page.getByTestId('rich-text').contentFrame();
}

test('a rider sees the bold text and the image that an editor published', async ({ openRider }) => {
  const { app: editor } = await openRider('editor@example.com');
  const title = await writeArticle(editor, 'Pick hooves daily');
  await editor.press('Bold');
  await editor.pickPhoto(() => editor.press('Image'));
  await editor.fill('Image 2', 'A dry corner');
  await publishArticle(editor);

  const body = await openArticle((await openRider()).app, title);

  await expect(body.locator('strong')).toHaveText('daily');
  await expect(body.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('a rider sees typed HTML and Markdown as text', async ({ openRider }) => {
  const paragraph = '<img src=x onerror=alert(1)> **2*3** _a_ [b](https://example.com)';
  const { app: editor } = await openRider('editor@example.com');
  const title = await writeArticle(editor, paragraph);
  await publishArticle(editor);

  const body = await openArticle((await openRider()).app, title);

  await expect(body.locator('p')).toHaveText(paragraph);
});

test('an opened article reads offline after a restart', async ({ openRider }) => {
  const { app: editor } = await openRider('editor@example.com');
  const title = await writeArticle(editor, 'Pick hooves daily');
  await publishArticle(editor);
  const { app } = await openRider();
  await expect((await openArticle(app, title)).locator('p')).toBeVisible();
  // The preview stores files in order, so this write completes after that of the cache entry.
  await app.withDevice(({ files }) => files.writeText('barrier.txt', ''));

  await app.setOnline(false);
  await app.launch();

  await expect((await openArticle(app, title)).locator('p')).toHaveText('Pick hooves daily');
});
