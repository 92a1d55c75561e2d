import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import AboutScreen from './AboutScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import EditProfileScreen from './EditProfileScreen';
import SettingsScreen from './SettingsScreen';
import UnsentItemsScreen from './UnsentItemsScreen';

export type MeParams = {
  Settings: undefined;
  EditProfile: undefined;
  UnsentItems: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export const meScreens: ScreenDefinitions<MeParams> = {
  Settings: { getComponent: () => SettingsScreen },
  EditProfile: { getComponent: () => EditProfileScreen },
  UnsentItems: { getComponent: () => UnsentItemsScreen },
  About: { getComponent: () => AboutScreen },
  DeleteAccount: { getComponent: () => DeleteAccountScreen, needsConnection: true },
};
