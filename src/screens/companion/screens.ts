import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type CompanionParams = { SavedRoutes: undefined };

export const companionScreens: ScreenDefinitions<CompanionParams> = {};
