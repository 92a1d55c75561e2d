import { CommonActions } from '@react-navigation/native';

import type { TokenPair } from '../../src/api/generated/endpoints';
import { i18n, type Language } from '../../src/i18n';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { TabParams } from '../../src/navigation/types';
import type { Runtime } from '../../src/runtime';
import { languageChanged } from '../../src/stores/preferences';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { auditScreen } from './auditScreen';
import { reportFontScale } from './fontScale';
import { scaleText } from './scaleText';
import { waitForStableLayout } from './waitForStableLayout';

const TAB_NAMES: (keyof TabParams)[] = ['Home', 'Routes', 'Boards', 'Community', 'Me'];

function navigate(screenName: string, params?: object): void {
  if (TAB_NAMES.some((name) => name === screenName)) {
    navigationRef.dispatch(
      CommonActions.navigate('Tabs', { screen: screenName, params }, { pop: true }),
    );
  } else if (navigationRef.getRootState()?.routeNames.includes(screenName)) {
    navigationRef.dispatch(CommonActions.navigate(screenName, params));
  } else {
    throw new Error(`The navigator has no screen named ${screenName}`);
  }
}

function translate(key: string, values?: Record<string, unknown>): string {
  if (!i18n.exists(key, values)) throw new Error(`No translation has the key ${key}`);
  return i18n.t(key, { ...values, defaultValue: '' });
}

/** What the control panel and the browser tests can reach, as `window.preview`. */
export function createPreviewHandle(device: FakeDevice, runtime: Runtime) {
  return {
    device,
    runtime,
    navigationRef,
    navigate,
    translate,
    auditScreen,
    reportFontScale,
    scaleText,
    waitForStableLayout,
    signIn: (tokens: TokenPair) => runtime.session.start(tokens),
    setLanguage: (language: Language) => void runtime.store.dispatch(languageChanged(language)),
  };
}

export type PreviewHandle = ReturnType<typeof createPreviewHandle>;

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}
