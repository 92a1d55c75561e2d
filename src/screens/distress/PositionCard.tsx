import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { isLocationMissing } from '../../distress/DistressLocator';
import { formatAccuracy, formatCoordinate } from '../../distress/distressMessage';
import { useClock } from '../../hooks/useClock';
import { useObservable } from '../../hooks/useObservable';
import { useRuntime } from '../../hooks/useRuntime';
import type { Fix } from '../../services/location';
import { colors, spacing, tones } from '../../theme';
import { formatAge } from '../../utils/dates';
import { joinDetails } from '../../utils/format';

function Coordinate({ label, degrees }: { label: string; degrees: number }) {
  return (
    <View accessible style={styles.coordinate}>
      <Text variant="metadata">{label}</Text>
      <Text variant="title" style={styles.degrees}>
        {formatCoordinate(degrees)}
      </Text>
    </View>
  );
}

function FixDetails({ fix, isCurrent }: { fix: Fix; isCurrent: boolean }) {
  const { t } = useTranslation();
  // Renders again as the fix ages.
  useClock();

  return (
    <>
      <Text variant="cardTitle">
        {t(isCurrent ? 'distress.position.current' : 'distress.position.lastKnown')}
      </Text>
      <Row wraps>
        <Coordinate label={t('distress.position.latitude')} degrees={fix.lat} />
        <Coordinate label={t('distress.position.longitude')} degrees={fix.lng} />
      </Row>
      <Text variant="label" color={isCurrent ? tones.green.text : tones.amber.text}>
        {joinDetails(formatAccuracy(fix), formatAge(fix.timestampMs))}
      </Text>
    </>
  );
}

export default function PositionCard() {
  const { t } = useTranslation();
  const { fix, isFresh, isSearching, isUnreliable, permission } = useObservable(
    useRuntime().distress.locator,
  );
  const isCurrent = isFresh && !isUnreliable && !isLocationMissing(permission);
  return (
    <Card
      style={[styles.card, { borderStartColor: isCurrent ? colors.trackStart : colors.accent }]}
    >
      {fix && <FixDetails fix={fix} isCurrent={isCurrent} />}
      {!fix && !isSearching && (
        <>
          <Text variant="title">{t('distress.position.unavailable')}</Text>
          <Text>{t('distress.position.describe')}</Text>
          {!isLocationMissing(permission) && (
            <Text variant="metadata">{t('distress.position.stillSearching')}</Text>
          )}
        </>
      )}
      {isSearching && (
        <Row>
          <ActivityIndicator color={colors.accentText} />
          <Text style={styles.searching}>{t('distress.position.searching')}</Text>
        </Row>
      )}
      {isUnreliable && (
        <Text variant="label" color={tones.red.text}>
          {t('distress.position.unreliable')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, borderStartWidth: 4 },
  coordinate: { flexGrow: 1, alignItems: 'flex-start' },
  degrees: { fontSize: 30, lineHeight: 38 },
  searching: { flex: 1 },
});
