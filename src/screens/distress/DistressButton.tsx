import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useCurrentPlacement } from '../../components/overlays/distressPlacement';
import Text from '../../components/Text';
import { HOLD_DURATION_MS, HoldGesture } from '../../distress/HoldGesture';
import { useRuntime } from '../../hooks/useRuntime';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import ProgressRing from './ProgressRing';

/** Wider than a thumb, which covers the button itself. */
const RING_SIZE = 88;
/** How far the finger may slide off the button during the hold. */
const RETENTION_OFFSET = 120;
const EXPLANATION_DURATION_MS = 4000;

export default function DistressButton() {
  const { t } = useTranslation();
  const { distress } = useRuntime();
  const { edge, offset } = useCurrentPlacement();
  const [state, setState] = useState<'idle' | 'holding' | 'explaining'>('idle');
  const [gesture] = useState(
    () =>
      new HoldGesture({
        onStart() {
          setState('holding');
          distress.startHold();
        },
        onComplete() {
          setState('idle');
          distress.startCountdown();
        },
        onAbort() {
          setState('explaining');
          distress.abortHold();
        },
      }),
  );

  useEffect(() => gesture.reset, [gesture]);
  useEffect(() => {
    if (state !== 'explaining') return;
    const timer = setTimeout(() => setState('idle'), EXPLANATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [state]);

  return (
    <View style={[styles.row, { [edge]: offset }]}>
      {state !== 'idle' && (
        <View style={styles.bubble}>
          <Text variant="cardTitle" color={colors.onDark}>
            {t(`distress.button.${state}`)}
          </Text>
        </View>
      )}
      <Pressable
        testID="distress-button"
        role="button"
        aria-label={t('distress.button.label')}
        accessibilityHint={t('distress.button.hint')}
        // A screen reader cannot hold: TalkBack sends the action, VoiceOver the tap.
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={distress.startWithoutHold}
        onAccessibilityTap={distress.startWithoutHold}
        cancelable={false}
        pressRetentionOffset={RETENTION_OFFSET}
        onPressIn={gesture.press}
        onPressOut={gesture.release}
        // A click from a keyboard or a switch has no press-in.
        onPress={() => setState((current) => (current === 'idle' ? 'explaining' : current))}
        style={styles.button}
      >
        {state === 'holding' && (
          <ProgressRing
            size={RING_SIZE}
            thickness={8}
            color={colors.distress}
            trackColor={colors.border}
            durationMs={HOLD_DURATION_MS}
          />
        )}
        <Text variant="cardTitle" color={colors.onDark} allowFontScaling={false} selectable={false}>
          {t('distress.button.text')}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    start: spacing.gutter,
    end: spacing.gutter,
    height: sizes.largeTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.section,
    pointerEvents: 'box-none',
  },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.dark,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  button: {
    width: sizes.largeTouchTarget,
    height: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.distress,
    boxShadow: shadows.distress,
  },
});
