import type { ArticleSummary } from '../../src/api/generated/endpoints';
import { DETAIL_STATES, LIST_STATES, type Scene, type SceneContext } from './harness/scene';

const account = 'editor@example.com';

async function getArticleParams({ api }: SceneContext) {
  return { articleId: (await api.get('/articles')).items[0].id };
}

async function addLink({ app, pressKey }: SceneContext, address: string): Promise<void> {
  await pressKey('magazine.editor.link');
  await app.fill(await app.translate('magazine.editor.linkAddress'), address);
  await pressKey('magazine.editor.addLink');
}

/** The toolbar formats the word at the caret, which is the last one typed. */
async function writeFormattedParagraph(scene: SceneContext): Promise<void> {
  const { app, pressKey } = scene;
  await app.navigate('ArticleForm');
  const label = `${await app.translate('magazine.blocks.paragraph')} 1`;
  await app.fill(label, 'בחורף מנקים את הפרסות פעמיים');
  await pressKey('magazine.editor.bold');
  await app.fill(label, 'בחורף מנקים את הפרסות פעמיים ביום, לפי ההנחיות');
  await addLink(scene, 'example.com/hoof-care');
}

export const scenes: Scene[] = [
  { name: 'list', states: LIST_STATES, open: ({ app }) => app.navigate('Magazine') },
  {
    name: 'empty-category',
    states: ['empty'],
    open: async ({ app, pressKey }) => {
      await app.navigate('Magazine');
      await pressKey('magazine.categories.grooming');
    },
  },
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
    states: LIST_STATES,
    open: ({ app }) => app.navigate('EditorArticles'),
  },
  { name: 'editor-new', account, open: ({ app }) => app.navigate('ArticleForm') },
  {
    name: 'editor-form',
    account,
    states: DETAIL_STATES,
    open: async (scene) => scene.app.navigate('ArticleForm', await getArticleParams(scene)),
  },
  {
    name: 'editor-blocks',
    account,
    open: async (scene) => {
      await writeFormattedParagraph(scene);
      await scene.pressKey('magazine.blocks.heading');
      await scene.app.page.keyboard.type('לפני היציאה');
    },
  },
  {
    name: 'editor-link',
    account,
    open: async (scene) => {
      await writeFormattedParagraph(scene);
      await addLink(scene, 'רשימת ציוד');
    },
  },
  {
    name: 'editor-errors',
    account,
    open: async ({ app, pressKey }) => {
      await app.navigate('ArticleForm');
      await pressKey('publishing.saveDraft');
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
    name: 'remove-block',
    account,
    open: async (scene) => {
      await scene.app.navigate('ArticleForm', await getArticleParams(scene));
      await scene.pressKey('magazine.editor.blockActions', { position: 4 });
      await scene.pressKey('common.actions.delete');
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
