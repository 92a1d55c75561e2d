import { act, fireEvent, screen } from '@testing-library/react-native';

import { ARTICLE_ID, createArticle } from '../../../dev/testing/contentFixtures';
import { FakeApi } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import ArticleDetailScreen from './ArticleDetailScreen';

const params = { articleId: ARTICLE_ID };

function renderArticle(fields = {}) {
  const api = new FakeApi().on(`GET /articles/${ARTICLE_ID}`, createArticle(fields));
  return renderScreen(ArticleDetailScreen, { api, params });
}

it('shows an opened article offline after a restart', async () => {
  const app = await renderArticle();
  screen.unmount();
  app.setOnline(false);
  await renderScreen(ArticleDetailScreen, { app: await app.restart(), params });
  expect(screen.getByTestId('rich-text')).toHaveTextContent(/<p>Mud<\/p>/);
});

it.each([
  ['https://example.com/', ['https://example.com/']],
  ['javascript:alert(1)', []],
  ['intent://scan', []],
])('hands the link %s to another app only if it is safe', async (url, expectedUrls) => {
  const { device } = await renderArticle();
  await act(async () => fireEvent(screen.getByTestId('rich-text'), 'linkPress', url));
  expect(device.links.openedUrls).toEqual(expectedUrls);
});

it('loads the video player only after a press', async () => {
  await renderArticle({ videoId: 'a1B2c3D4_-5' });
  expect(screen.queryByTestId('embedded-player')).toBeNull();
  await press(/Watch the video/);
  expect(screen.getByTestId('embedded-player')).toHaveTextContent(
    'https://www.youtube-nocookie.com/embed/a1B2c3D4_-5?autoplay=1&playsinline=1',
  );
});
