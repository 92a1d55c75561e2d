import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { colors, radii, spacing, tones } from '../../theme';
import { formatDate, formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import type { TimelineStep } from './timelineSteps';

const CIRCLE_SIZE = 28;

function StepCircle({ state }: Pick<TimelineStep, 'state'>) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`hazards.timeline.states.${state}`)}
      style={[styles.circle, styles[state]]}
    >
      {state === 'done' && <Icon name="checkmark" size={18} color={colors.onDark} />}
      {state === 'stopped' && <Icon name="close" size={18} color={colors.onDark} />}
      {state === 'current' && <View style={styles.dot} />}
    </View>
  );
}

export default function Timeline({ steps }: { steps: TimelineStep[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('hazards.detail.progress')}>
      <View role="list">
        {steps.map(({ state, title, message, time }, index) => {
          const isLast = index === steps.length - 1;
          return (
            <View key={index} role="listitem" style={styles.step}>
              <View style={styles.rail}>
                <StepCircle state={state} />
                {!isLast && <View style={[styles.line, state === 'done' && styles.done]} />}
              </View>
              <View style={[styles.texts, !isLast && styles.spacedTexts]}>
                <Text variant="cardTitle" color={state === 'future' ? colors.secondary : undefined}>
                  {title}
                </Text>
                {!!time && (
                  <Text variant="metadata">
                    {joinDetails(formatDay(time), formatDate(time, 'time'))}
                  </Text>
                )}
                {!!message && (
                  <Text variant="metadata" color={state === 'future' ? undefined : colors.body}>
                    {message}
                  </Text>
                )}
              </View>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  done: { backgroundColor: tones.green.text },
  stopped: { backgroundColor: tones.red.text },
  current: { borderWidth: 3, borderColor: colors.accent },
  future: { backgroundColor: colors.border },
  dot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: { flex: 1, paddingTop: 3 },
  spacedTexts: { paddingBottom: spacing.gutter },
});
