import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type BoardsParams = { AdDetail: { adId: string }; MyAds: undefined };

export const boardsScreens: ScreenDefinitions<BoardsParams> = {};
