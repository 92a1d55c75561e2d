import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import StatisticsPanel from '../../../components/StatisticsPanel';
import Text from '../../../components/Text';
import { useClock } from '../../../hooks/useClock';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { getDurationS, getSpeedMps } from '../../../recording/Ride';
import { colors } from '../../../theme';
import { formatDuration } from '../../../utils/format';
import { useFollowStatus } from '../../companion/hooks';
import { formatAverageSpeed } from '../statistics';
import { useRecorder } from '../useRecorder';

const KMH_PER_MPS = 3.6;

/** On a short phone it is smaller and has no caption, which leaves the height to the map. */
function Timer({ durationS }: { durationS: number }) {
  const { t } = useTranslation();
  const isCompact = useIsShortWindow();
  const caption = t('trips.statistics.duration');
  const duration = formatDuration(durationS, { showsSeconds: true });
  return (
    <View accessible role="timer" aria-label={`${caption} ${duration}`}>
      {!isCompact && (
        <Text
          variant="metadata"
          maxFontSizeMultiplier={1.2}
          color={colors.secondaryOnDark}
          isCentered
        >
          {caption}
        </Text>
      )}
      <Text
        variant="display"
        color={colors.onDark}
        isCentered
        maxFontSizeMultiplier={1.2}
        style={[styles.duration, isCompact && styles.compactDuration]}
      >
        {duration}
      </Text>
    </View>
  );
}

export default function LiveStatistics() {
  const { t } = useTranslation();
  const ride = useRecorder((state) => state.ride);
  const { remainingM } = useFollowStatus();
  const nowMs = useClock();
  if (!ride) return null;
  const durationS = getDurationS(ride, nowMs);
  const distanceKm = ride.distanceM / 1000;
  return (
    <>
      <Timer durationS={durationS} />
      <StatisticsPanel
        statistics={[
          { value: distanceKm.toFixed(2), label: t('trips.statistics.distance') },
          {
            value: (getSpeedMps(ride, nowMs) * KMH_PER_MPS).toFixed(1),
            label: t('trips.statistics.speed'),
          },
          remainingM === null
            ? {
                value: formatAverageSpeed(distanceKm, durationS),
                label: t('trips.statistics.averageSpeed'),
              }
            : { value: (remainingM / 1000).toFixed(1), label: t('companion.route.remaining') },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  duration: { fontVariant: ['tabular-nums'] },
  compactDuration: { fontSize: 36, lineHeight: 42 },
});
