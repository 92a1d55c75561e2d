import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import CodeScreen from './CodeScreen';
import SignInScreen from './SignInScreen';
import WelcomeScreen from './WelcomeScreen';

export type SignInMethod = 'phone' | 'email';

export type AuthParams = {
  Welcome: undefined;
  SignIn: { method: SignInMethod };
  Code: { method: SignInMethod; destination: string };
};

export const authScreens: ScreenDefinitions<AuthParams> = {
  Welcome: { getComponent: () => WelcomeScreen },
  SignIn: { getComponent: () => SignInScreen },
  Code: { getComponent: () => CodeScreen },
};
