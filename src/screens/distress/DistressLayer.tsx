import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ErrorBoundary from '../../components/ErrorBoundary';
import { useObservable } from '../../hooks/useObservable';
import { useRuntime } from '../../hooks/useRuntime';
import { colors } from '../../theme';
import DistressButton from './DistressButton';
import DistressView from './DistressView';

/** Draws above the whole app, and needs neither the session nor the navigator. */
export default function DistressLayer({ children }: { children: ReactNode }) {
  const { distress } = useRuntime();
  const state = useObservable(distress);
  useEffect(() => void distress.restore(), [distress]);

  return (
    <>
      <View collapsable={false} aria-hidden={state.phase !== 'idle'} style={styles.app}>
        {children}
      </View>
      {state.phase === 'idle' ? (
        <DistressButton />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <ErrorBoundary>
            <DistressView state={state} />
          </ErrorBoundary>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  cover: { backgroundColor: colors.page },
});
