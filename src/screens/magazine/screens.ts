import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import ArticleDetailScreen from './ArticleDetailScreen';
import ArticleFormScreen from './editor/ArticleFormScreen';
import EditorArticlesScreen from './editor/EditorArticlesScreen';
import MagazineScreen from './MagazineScreen';

export type MagazineParams = {
  Magazine: undefined;
  ArticleDetail: { articleId: string };
  EditorArticles: undefined;
  ArticleForm: { articleId: string } | undefined;
};

export const magazineScreens: ScreenDefinitions<MagazineParams> = {
  Magazine: { getComponent: () => MagazineScreen, path: 'articles' },
  ArticleDetail: { getComponent: () => ArticleDetailScreen, path: 'articles/:articleId' },
  EditorArticles: { getComponent: () => EditorArticlesScreen, needsConnection: true },
  ArticleForm: { getComponent: () => ArticleFormScreen, needsConnection: true },
};
