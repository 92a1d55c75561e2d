import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type MeParams = {
  Settings: undefined;
  EditProfile: undefined;
  UnsentItems: undefined;
  About: undefined;
};

export const meScreens: ScreenDefinitions<MeParams> = {};
