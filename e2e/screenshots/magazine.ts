import type { ArticleSummary } from '../../src/api/generated/endpoints';
import { DETAIL_STATES, LIST_STATES, type Scene, type SceneContext } from './harness/scene';

const account = 'editor@example.com';

async function getArticleParams({ api }: SceneContext) {
  return { articleId: (await api.get('/articles')).items[0].id };
}

export const scenes: Scene[] = [
  { name: 'list', states: LIST_STATES, open: ({ app }) => app.navigate('Magazine') },
  {
    name: 'article',
    states: DETAIL_STATES,
    open: async (scene) => scene.app.navigate('ArticleDetail', await getArticleParams(scene)),
  },
  {
    name: 'video',
    states: ['scrolled'],
    open: async ({ app, api }) => {
      const articles: ArticleSummary[] = (await api.get('/articles')).items;
      const article = articles.find(({ videoId }) => videoId);
      if (!article) throw new Error('No demo article has a videoId');
      await app.navigate('ArticleDetail', { articleId: article.id });
    },
  },
  {
    name: 'editor-list',
    account,
    states: ['loaded', 'empty'],
    open: ({ app }) => app.navigate('EditorArticles'),
  },
  { name: 'editor-new', account, open: ({ app }) => app.navigate('ArticleForm') },
  {
    name: 'editor-blocks',
    account,
    states: ['loaded', 'scrolled'],
    open: async (scene) => {
      await scene.app.navigate('ArticleForm', await getArticleParams(scene));
      await scene.pressKey('magazine.editor.link');
    },
  },
  {
    name: 'block-menu',
    account,
    open: async (scene) => {
      await scene.app.navigate('ArticleForm', await getArticleParams(scene));
      await scene.pressKey('magazine.editor.blockActions', { position: 2 });
    },
  },
  {
    name: 'confirm-deletion',
    account,
    open: async (scene) => {
      await scene.app.navigate('ArticleForm', await getArticleParams(scene));
      await scene.pressKey('common.actions.delete');
    },
  },
  {
    name: 'restored-draft',
    account,
    open: async ({ app }) => {
      await app.navigate('ArticleForm');
      await app.fill(await app.translate('magazine.fields.title'), 'רכיבה בבוץ');
      await app.waitUntilIdle();
      await app.launch();
      await app.navigate('ArticleForm');
    },
  },
  {
    name: 'editor-preview',
    account,
    open: async (scene) => {
      await scene.app.navigate('ArticleForm', await getArticleParams(scene));
      await scene.pressKey('publishing.preview');
    },
  },
];
