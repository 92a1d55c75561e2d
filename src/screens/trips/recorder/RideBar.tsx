import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useClock } from '../../../hooks/useClock';
import { getDurationS } from '../../../recording/Ride';
import type { RideSummary } from '../../../recording/Ride';
import { colors, sizes, spacing } from '../../../theme';
import { formatDistance, formatDuration, joinDetails } from '../../../utils/format';
import { useRecorder } from '../useRecorder';

const ICONS = {
  recording: 'radio-button-on',
  paused: 'pause',
  interrupted: 'pause',
  stopped: 'flag',
} as const;

function RideProgress({ ride }: { ride: RideSummary }) {
  const duration = formatDuration(getDurationS(ride, useClock()), { showsSeconds: true });
  return (
    <Text
      variant="cardTitle"
      maxFontSizeMultiplier={1.2}
      color={colors.accent}
      style={styles.progress}
    >
      {joinDetails(formatDistance(ride.distanceM / 1000), duration)}
    </Text>
  );
}

/** Shows above the tabs while a ride is unsaved, and returns to it. */
export default function RideBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ride = useRecorder((state) => state.ride);
  if (!ride) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate(ride.status === 'stopped' ? 'SaveTrip' : 'Recorder')}
      style={styles.bar}
    >
      <Icon name={ICONS[ride.status]} size={18} color={colors.accent} />
      <Text
        variant="cardTitle"
        maxFontSizeMultiplier={1.2}
        color={colors.onDark}
        numberOfLines={2}
        style={styles.status}
      >
        {t(`trips.status.${ride.status}`)}
      </Text>
      <RideProgress ride={ride} />
      <Icon name="chevron-up" size={20} color={colors.onDark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.largeTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.dark,
  },
  status: { flex: 1 },
  progress: { fontVariant: ['tabular-nums'] },
});
