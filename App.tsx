import { StatusBar } from 'react-native';

import AppProviders from './src/AppProviders';
import ErrorBoundary from './src/components/ErrorBoundary';
import AppNavigation from './src/navigation/AppNavigation';
import type { Runtime } from './src/runtime';
import DistressLayer from './src/screens/distress/DistressLayer';

export default function App({ runtime }: { runtime: Runtime }) {
  return (
    <AppProviders runtime={runtime}>
      <StatusBar barStyle="dark-content" />
      <DistressLayer>
        <ErrorBoundary>
          <AppNavigation />
        </ErrorBoundary>
      </DistressLayer>
    </AppProviders>
  );
}
