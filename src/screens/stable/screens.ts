import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type StableParams = { MyStable: undefined; HorseDetail: { horseId: string } };

export const stableScreens: ScreenDefinitions<StableParams> = {};
