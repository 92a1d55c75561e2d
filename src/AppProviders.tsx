import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { DistressPlacementProvider } from './components/overlays/distressPlacement';
import ToastHost from './components/overlays/ToastHost';
import { RuntimeContext } from './hooks/useRuntime';
import type { Runtime } from './runtime';
import { colors } from './theme';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export default function AppProviders({ runtime, children }: AppProvidersProps) {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {/* One for the whole app, so that footers, sheets and the distress button all rise. */}
          <KeyboardAvoidingView behavior="padding" style={styles.root}>
            <GestureHandlerRootView style={styles.root}>
              <DistressPlacementProvider>
                <ToastHost>{children}</ToastHost>
              </DistressPlacementProvider>
            </GestureHandlerRootView>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
