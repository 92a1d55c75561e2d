import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import SavedRoutesScreen from './SavedRoutesScreen';

export type CompanionParams = { SavedRoutes: undefined };

export const companionScreens: ScreenDefinitions<CompanionParams> = {
  SavedRoutes: { getComponent: () => SavedRoutesScreen },
};
