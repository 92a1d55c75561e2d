import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../components/Button';
import type { CountdownState, DialedState } from '../../distress/DistressFlow';
import { useBackButton } from '../../hooks/useBackButton';
import { useRuntime } from '../../hooks/useRuntime';
import { colors, spacing } from '../../theme';
import { CancelButton, CountdownBody, CountdownHero } from './Countdown';
import { DialedBody, DialedHero } from './Dialed';

export default function DistressView({ state }: { state: CountdownState | DialedState }) {
  const { t } = useTranslation();
  const { distress } = useRuntime();
  const insets = useSafeAreaInsets();
  const isCountdown = state.phase === 'countdown';

  // After dialling, one Back too many on the way out of the dialer must not close the screen.
  const handleBack = useCallback(() => {
    if (isCountdown) distress.close();
  }, [distress, isCountdown]);
  useBackButton(true, handleBack);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View aria-modal onAccessibilityEscape={handleBack} style={styles.fill}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView key={state.phase} bounces={false}>
        <View style={styles.hero}>
          {isCountdown ? <CountdownHero state={state} /> : <DialedHero state={state} />}
        </View>
        <View style={styles.body}>
          {isCountdown ? <CountdownBody state={state} /> : <DialedBody state={state} />}
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        {isCountdown ? (
          <CancelButton />
        ) : (
          <Button
            label={t('distress.dialed.callAgain', { number: state.call.number })}
            icon="call"
            variant="dark"
            onPress={() => distress.dial(state.call.number)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  statusBar: { backgroundColor: colors.distress },
  hero: { gap: spacing.gutter, padding: spacing.gutter, backgroundColor: colors.distress },
  body: { gap: spacing.md, padding: spacing.gutter },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
