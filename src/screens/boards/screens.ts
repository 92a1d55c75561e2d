import type { AdBoard } from '../../api/generated/endpoints';
import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import AdDetailScreen from './AdDetailScreen';
import AdFormScreen from './AdFormScreen';
import FavoriteAdsScreen from './FavoriteAdsScreen';
import MyAdsScreen from './MyAdsScreen';

export type BoardsParams = {
  AdDetail: { adId: string };
  AdForm: { board: AdBoard; adId?: string };
  FavoriteAds: undefined;
  MyAds: undefined;
};

export const boardsScreens: ScreenDefinitions<BoardsParams> = {
  AdDetail: { getComponent: () => AdDetailScreen, path: 'ads/:adId' },
  AdForm: { getComponent: () => AdFormScreen },
  FavoriteAds: { getComponent: () => FavoriteAdsScreen },
  MyAds: { getComponent: () => MyAdsScreen },
};
