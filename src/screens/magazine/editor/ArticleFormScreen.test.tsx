import { fireEvent, screen } from '@testing-library/react-native';

import { createPhoto } from '../../../../dev/fakes/FakeMediaService';
import { ARTICLE_ID, createArticle } from '../../../../dev/testing/contentFixtures';
import { FakeApi } from '../../../../dev/testing/FakeApi';
import { press } from '../../../../dev/testing/press';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { ME } from '../../../../dev/testing/startRuntime';
import ArticleFormScreen from './ArticleFormScreen';

const CREATE_ROUTE = 'POST /editor/articles';
const ARTICLE_PATH = `/editor/articles/${ARTICLE_ID}`;
const UPDATE_ROUTE = `PUT ${ARTICLE_PATH}`;

function createApi() {
  return new FakeApi()
    .on(CREATE_ROUTE, {})
    .on('POST /media', { url: '/media/a.jpg' })
    .on('POST /editor/articles/preview', { bodyHtml: '<p>Rendered</p>', readingMinutes: 1 })
    .on(`GET ${ARTICLE_PATH}`, createArticle())
    .on(`DELETE ${ARTICLE_PATH}`, {});
}

async function writeArticle() {
  const app = await renderScreen(ArticleFormScreen, { api: createApi() });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Hooves');
  await press('Grooming', 'radio');
  fireEvent.changeText(screen.getByLabelText('Paragraph 1'), 'Pick daily');
  return app;
}

async function reopenForm(app) {
  screen.unmount();
  await renderScreen(ArticleFormScreen, { app });
}

it('saves the blocks in the order that the editor set', async () => {
  const app = await writeArticle();
  await press('Heading');
  fireEvent.changeText(screen.getByLabelText('Heading 2'), 'Mud');
  await press('Actions for block 2');
  await press('Move up');
  await press('Save draft');
  expect(app.api.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
    blocks: [
      { kind: 'heading', text: 'Mud' },
      { kind: 'paragraph', text: 'Pick daily' },
    ],
  });
});

it('publishes an article that is marked visible', async () => {
  const { api } = await writeArticle();
  await press('Visible to all riders', 'switch');
  await press('Publish');
  expect(api.getRequests(CREATE_ROUTE)[0].body.isPublished).toBe(true);
});

it('closes the form after a save', async () => {
  const { hasGoneBack } = await writeArticle();
  await press('Save draft');
  expect(hasGoneBack()).toBe(true);
});

it('links the selected words', async () => {
  const { api } = await writeArticle();
  const paragraph = screen.getByLabelText('Paragraph 1');
  fireEvent(paragraph, 'selectionChange', { nativeEvent: { selection: { start: 0, end: 4 } } });
  await press('Link');
  fireEvent.changeText(screen.getByLabelText('Link address'), 'example.com');
  await press('Add');
  await press('Save draft');
  expect(api.getRequests(CREATE_ROUTE)[0].body.blocks[0].text).toBe(
    '[Pick](https://example.com) daily',
  );
});

describe('a stored paragraph with bold text and a link', () => {
  function openArticle() {
    const text = '**Pick** [daily](https://example.com)';
    const article = createArticle({ blocks: [{ kind: 'paragraph', text, imageUrl: null }] });
    const api = createApi().on(`GET ${ARTICLE_PATH}`, article).on(UPDATE_ROUTE, {});
    return renderScreen(ArticleFormScreen, { api, params: { articleId: ARTICLE_ID } });
  }

  it('is edited without its markup', async () => {
    await openArticle();
    expect(screen.getByLabelText('Paragraph 1')).toHaveDisplayValue('Pick daily');
  });

  it('shows its bold words in bold', async () => {
    await openArticle();
    expect(screen.getByText('Pick', { includeHiddenElements: true })).toHaveStyle({
      fontFamily: 'Heebo-ExtraBold',
    });
  });

  it('keeps its formatting through an edit', async () => {
    const { api } = await openArticle();
    fireEvent.changeText(screen.getByLabelText('Paragraph 1'), 'Pick hooves daily');
    await press('Save');
    expect(api.getRequests(UPDATE_ROUTE)[0].body.blocks[0].text).toBe(
      '**Pick** hooves [daily](https://example.com)',
    );
  });

  it('keeps the label of a link that is removed', async () => {
    const { api } = await openArticle();
    await press(/^Remove the link/);
    await press('Save');
    expect(api.getRequests(UPDATE_ROUTE)[0].body.blocks[0].text).toBe('**Pick** daily');
  });
});

it('previews the body that the server renders', async () => {
  await writeArticle();
  await press('Preview');
  expect(screen.getByTestId('rich-text')).toHaveTextContent(/<p>Rendered<\/p>/);
});

it('uploads an image once for the preview and the save', async () => {
  const { api, device } = await writeArticle();
  device.media.queueGalleryPick(createPhoto());
  await press('Image');
  await press('Preview');
  await press('Close');
  await press('Save draft');
  expect(api.getRequests('POST /media')).toHaveLength(1);
  expect(api.getRequests(CREATE_ROUTE)[0].body.blocks[1].imageUrl).toBe('/media/a.jpg');
});

it('refuses a video link of another site', async () => {
  await writeArticle();
  fireEvent.changeText(screen.getByLabelText('YouTube link'), 'https://example.com/video');
  await press('Save draft');
  expect(screen.getByText('Paste a link to a YouTube video')).toBeOnTheScreen();
});

it('shows the length error under its block', async () => {
  await writeArticle();
  fireEvent.changeText(screen.getByLabelText('Paragraph 1'), 'a'.repeat(4001));
  await press('Save draft');
  expect(screen.getByText('At most 4000 characters')).toBeOnTheScreen();
});

it('restores the text after a save that failed', async () => {
  const app = await writeArticle();
  app.api.isReachable = false;
  await press('Save draft');
  await reopenForm(app);
  expect(screen.getByLabelText('Paragraph 1')).toHaveDisplayValue('Pick daily');
});

it('clears every field when restored changes are discarded', async () => {
  await reopenForm(await writeArticle());
  await press('Discard changes');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard changes' }).at(-1));
  await screen.findByRole('radio', { name: 'Grooming', checked: false });
  expect(screen.getByLabelText('Paragraph 1')).toHaveDisplayValue('');
});

it('stores no draft of an article that was only previewed', async () => {
  const params = { articleId: ARTICLE_ID };
  const { runtime } = await renderScreen(ArticleFormScreen, { api: createApi(), params });
  await press('Preview');
  expect(runtime.store.getState().drafts[ME.id]).toBeUndefined();
});
