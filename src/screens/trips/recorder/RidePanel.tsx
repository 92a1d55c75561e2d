import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { useRuntime } from '../../../hooks/useRuntime';
import type { RideStatus } from '../../../recording/Ride';
import { colors, spacing } from '../../../theme';
import { useRideActions } from '../useRideActions';
import LiveStatistics from './LiveStatistics';

interface RidePanelProps {
  status: RideStatus;
  onStop: () => void;
}

export default function RidePanel({ status, onStop }: RidePanelProps) {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const { resumeRide, discardRide } = useRideActions();
  const isRecording = status === 'recording';
  return (
    <>
      <LiveStatistics />
      <Row gap={spacing.md}>
        <Button
          icon={isRecording ? 'pause' : 'play'}
          label={t(isRecording ? 'trips.recorder.pause' : 'trips.recorder.resume')}
          onPress={isRecording ? () => recorder.pauseRide() : resumeRide}
          style={styles.button}
        />
        <Button
          variant="outlineOnDark"
          icon="stop"
          label={t('trips.recorder.stop')}
          onPress={onStop}
          style={styles.button}
        />
      </Row>
      {!isRecording && (
        <Row style={styles.discard}>
          <IconButton
            isLarge
            icon="trash-outline"
            color={colors.secondaryOnDark}
            label={t('trips.discard.action')}
            onPress={discardRide}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  discard: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
