import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type HomeParams = { Search: undefined };

export const homeScreens: ScreenDefinitions<HomeParams> = {};
