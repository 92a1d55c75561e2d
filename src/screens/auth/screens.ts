import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import WelcomeScreen from './WelcomeScreen';

export type AuthParams = { Welcome: undefined };

export const authScreens: ScreenDefinitions<AuthParams> = {
  Welcome: { getComponent: () => WelcomeScreen },
};
