import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type DistressParams = { EmergencyContacts: undefined };

export const distressScreens: ScreenDefinitions<DistressParams> = {};
