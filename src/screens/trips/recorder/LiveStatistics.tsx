import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import StatisticsPanel from '../../../components/StatisticsPanel';
import Text from '../../../components/Text';
import { useClock } from '../../../hooks/useClock';
import { getDurationS, getSpeedMps } from '../../../recording/Ride';
import { colors } from '../../../theme';
import { formatDuration } from '../../../utils/format';
import { useFollowStatus } from '../../companion/hooks';
import { formatAverageSpeed } from '../statistics';
import { useRecorder } from '../useRecorder';

const KMH_PER_MPS = 3.6;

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
      <View accessible role="timer">
        <Text
          variant="metadata"
          maxFontSizeMultiplier={1.2}
          color={colors.secondaryOnDark}
          isCentered
        >
          {t('trips.statistics.duration')}
        </Text>
        <Text
          variant="display"
          color={colors.onDark}
          isCentered
          maxFontSizeMultiplier={1.2}
          style={styles.duration}
        >
          {formatDuration(durationS, { showsSeconds: true })}
        </Text>
      </View>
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

const styles = StyleSheet.create({ duration: { fontVariant: ['tabular-nums'] } });
