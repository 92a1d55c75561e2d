import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import SearchScreen from './SearchScreen';

export type HomeParams = { Search: undefined };

export const homeScreens: ScreenDefinitions<HomeParams> = {
  Search: { getComponent: () => SearchScreen },
};
