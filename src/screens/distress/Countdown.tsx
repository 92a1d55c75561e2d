import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { COUNTDOWN_MS } from '../../distress/DistressFlow';
import type { CountdownState } from '../../distress/DistressFlow';
import { useRuntime } from '../../hooks/useRuntime';
import { colors, spacing } from '../../theme';
import { useEmergencyContacts } from './hooks';
import NumberPicker from './NumberPicker';
import PositionCard from './PositionCard';
import ProgressRing from './ProgressRing';

const RING_TO_WINDOW_RATIO = 0.2;
/** Cancel can appear under the finger that held the button, and that finger may be shaking. */
const CANCEL_DELAY_MS = 500;

export function CountdownHero({ state }: { state: CountdownState }) {
  const { t } = useTranslation();
  const { distress } = useRuntime();
  const ringSize = Math.round(useWindowDimensions().height * RING_TO_WINDOW_RATIO);
  const announcement = t('distress.countdown.announcement', { number: state.number });
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <>
      <Text
        variant="title"
        role="heading"
        color={colors.onDark}
        isCentered
        maxFontSizeMultiplier={1.2}
      >
        {t(`distress.countdown.titles.${state.number}`)}
      </Text>
      <View style={[styles.ring, { width: ringSize, height: ringSize }]}>
        <ProgressRing
          size={ringSize}
          thickness={10}
          color={colors.onDark}
          trackColor={colors.translucentWhite}
          durationMs={COUNTDOWN_MS}
          isDraining
        />
        <Text
          role="timer"
          variant="display"
          color={colors.onDark}
          allowFontScaling={false}
          style={{ fontSize: ringSize * 0.5, lineHeight: ringSize * 0.7 }}
        >
          {state.remainingS}
        </Text>
      </View>
      <NumberPicker palette="onDistress" value={state.number} onChange={distress.selectNumber} />
    </>
  );
}

export function CountdownBody({ state: { number } }: { state: CountdownState }) {
  const { t } = useTranslation();
  const count = useEmergencyContacts().contacts.length;
  return (
    <>
      <PositionCard />
      <Card style={styles.draftCard}>
        <ListRow
          leading={<IconTile icon="chatbubble-outline" tone="blue" />}
          title={t('distress.countdown.draftTitle')}
          subtitle={
            count > 0
              ? t('distress.draftRecipients', { number, count })
              : t('distress.draftRecipient', { number })
          }
          hasDivider={false}
        />
      </Card>
    </>
  );
}

export function CancelButton() {
  const { t } = useTranslation();
  const { distress } = useRuntime();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), CANCEL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      label={t('common.actions.cancel')}
      icon="close"
      variant="dark"
      isDisabled={!isEnabled}
      onPress={distress.close}
    />
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  draftCard: { paddingVertical: spacing.xs },
});
