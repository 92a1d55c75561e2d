import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useClock } from '../../../hooks/useClock';
import type { Reception } from '../../../recording/Recorder';
import { colors, radii, shadows, spacing, tones } from '../../../theme';
import { formatNumber, joinDetails } from '../../../utils/format';
import { useRecorder } from '../useRecorder';
import { getGpsStatus } from './gpsStatus';

/** The state of the ride and of the GPS signal. */
export default function StatusPill({ reception }: { reception: Reception | null }) {
  const { t } = useTranslation();
  const status = useRecorder(({ ride }) => ride?.status);
  const gpsStatus = getGpsStatus(reception, useClock());

  const describeStatus = () => {
    if (status && status !== 'recording') {
      return { icon: 'pause', tone: tones.amber, label: t(`trips.status.${status}`) } as const;
    }
    if (gpsStatus !== 'good') {
      const icon = gpsStatus === 'searching' ? 'radio-outline' : 'warning';
      return { icon, tone: tones.amber, label: t(`trips.gps.${gpsStatus}`) } as const;
    }
    const label = joinDetails(
      t(status ? 'trips.status.recording' : 'trips.gps.ready'),
      t('trips.gps.good', { accuracy: formatNumber(reception?.accuracyM ?? 0) }),
    );
    return { icon: 'ellipse', tone: status ? tones.red : tones.green, label } as const;
  };
  const { icon, tone, label } = describeStatus();

  return (
    <Row gap={spacing.sm - 2} style={styles.pill}>
      <Icon name={icon} size={icon === 'ellipse' ? 10 : 16} color={tone.text} />
      <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  label: { flexShrink: 1 },
});
