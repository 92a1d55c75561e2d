import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type MagazineParams = { Magazine: undefined; ArticleDetail: { articleId: string } };

export const magazineScreens: ScreenDefinitions<MagazineParams> = {};
