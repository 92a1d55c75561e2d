import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useDirection } from '../hooks/useDirection';
import { colors } from '../theme';
import { formatDistance, formatNumber, isolateLtr } from '../utils/format';
import Row from './Row';
import Section from './Section';
import Text from './Text';

const WIDTH = 320;
const HEIGHT = 80;
const MARGIN = 8;
/** Keeps GPS noise on a plain from looking like hills. */
const MIN_RANGE_M = 50;

interface ElevationProfileProps {
  /** At equal distances from the start to the end. */
  altitudesM: number[];
  distanceKm: number;
}

/** A titled section whose chart runs in the reading direction. Nothing shows without altitudes. */
export default function ElevationProfile({ altitudesM, distanceKm }: ElevationProfileProps) {
  const { t } = useTranslation();
  const isRtl = useDirection() === 'rtl';
  if (altitudesM.length < 2) return null;

  const minimumM = Math.min(...altitudesM);
  const maximumM = Math.max(...altitudesM);
  const scale = (HEIGHT - 2 * MARGIN) / Math.max(maximumM - minimumM, MIN_RANGE_M);
  const points = altitudesM.map((altitudeM, index) => {
    const x = (index / (altitudesM.length - 1)) * WIDTH;
    return `${x.toFixed(1)} ${(HEIGHT - MARGIN - (altitudeM - minimumM) * scale).toFixed(1)}`;
  });
  const line = `M${points.join('L')}`;
  const range = t('common.track.altitudeRange', {
    minimum: isolateLtr(formatNumber(minimumM)),
    maximum: isolateLtr(formatNumber(maximumM)),
  });

  return (
    <Section title={t('common.track.elevationProfile')}>
      <View accessible role="img" aria-label={range}>
        <View style={isRtl && styles.mirrored}>
          <Svg
            width="100%"
            height={HEIGHT}
            viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
            preserveAspectRatio="none"
          >
            <Path d={`${line}V${HEIGHT}H0Z`} fill={colors.accentTintStrong} />
            <Path d={line} fill="none" stroke={colors.accent} strokeWidth={2.5} />
          </Svg>
        </View>
        <Row style={styles.axis}>
          <Text variant="metadata">0</Text>
          <Text variant="label" isCentered style={styles.range}>
            {range}
          </Text>
          <Text variant="metadata">{formatDistance(distanceKm)}</Text>
        </Row>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  axis: { paddingTop: 4, borderTopWidth: 1, borderTopColor: colors.border },
  range: { flex: 1 },
});
