// Imported first so that its afterEach, which unmounts, runs before the runtime is stopped.
import { act, render } from '@testing-library/react-native';

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import AppProviders from '../../src/AppProviders';
import OverlayHost from '../../src/components/overlays/OverlayHost';
import { navigationRef } from '../../src/navigation/navigationRef';
import { flushPromises, startRuntime } from './startRuntime';

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

/**
 * Renders one screen above an empty one. `navigations` collects `{ name, params }` for each screen
 * that it opens. Pass `app` from `startRuntime` to prepare state first, or that function's options.
 */
export async function renderScreen(Component, { params, app, ...runtimeOptions } = {}) {
  const startedApp = app ?? (await startRuntime(runtimeOptions));
  const navigations = [];
  render(
    <AppProviders runtime={startedApp.runtime}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Tested', params }] }}
        onUnhandledAction={({ payload }) =>
          navigations.push({ name: payload?.name, params: payload?.params })
        }
      >
        <OverlayHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={EmptyScreen} />
            <Stack.Screen name="Tested" component={Component} />
          </Stack.Navigator>
        </OverlayHost>
      </NavigationContainer>
    </AppProviders>,
  );
  await act(flushPromises);
  const hasGoneBack = () => navigationRef.getCurrentRoute().name === 'Previous';
  return { ...startedApp, navigations, hasGoneBack };
}
