import { DETAIL_STATES, LIST_STATES, type Scene, type SceneContext } from './harness/scene';

const account = 'editor@example.com';

async function getArticleParams({ api }: SceneContext, index = 0) {
  return { articleId: (await api.get('/articles')).items[index].id };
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
    open: async (scene) => scene.app.navigate('ArticleDetail', await getArticleParams(scene, 1)),
  },
  { name: 'editor-list', account, open: ({ app }) => app.navigate('EditorArticles') },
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
    name: 'editor-preview',
    account,
    open: async (scene) => {
      await scene.app.navigate('ArticleForm', await getArticleParams(scene));
      await scene.pressKey('publishing.preview');
    },
  },
];
