import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteSummary } from '../../api/generated/endpoints';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Metadata from '../../components/Metadata';
import Photo from '../../components/Photo';
import Row from '../../components/Row';
import Text from '../../components/Text';
import TrackOutline from '../../components/TrackOutline';
import { colors, radii, spacing } from '../../theme';
import { formatDistance, formatNumber } from '../../utils/format';
import type { RouteView } from './pendingRoutes';
import { DIFFICULTY_TONES, getRouteTitle } from './routeLabels';
import RouteStatusBadges from './RouteStatusBadges';

function RouteCard({ route }: { route: RouteSummary | RouteView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A summary has `photoUrls` too while an edit is unsent.
  const coverUrl = 'photoUrls' in route ? route.photoUrls[0] : route.coverUrl;
  const distanceToStartKm = 'distanceToStartKm' in route ? route.distanceToStartKm : null;

  return (
    <Card isFlush onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}>
      <View style={styles.cover}>
        <Photo
          url={coverUrl}
          region={route.region}
          seed={route.id}
          style={StyleSheet.absoluteFill}
        />
        <Row wraps gap={spacing.xs} style={styles.marks}>
          <RouteStatusBadges route={route} />
          {distanceToStartKm !== null && (
            <Badge
              tone="blue"
              icon="locate-outline"
              // The position is rounded, so a finer figure would be false.
              label={t('routes.distanceAway', {
                value: formatNumber(Math.max(1, distanceToStartKm)),
              })}
            />
          )}
        </Row>
        {route.geometry && (
          <View style={styles.outline}>
            <TrackOutline track={route} size={64} />
          </View>
        )}
      </View>
      <View style={styles.body}>
        <Row>
          <Text variant="section" numberOfLines={2} style={styles.title}>
            {getRouteTitle(route)}
          </Text>
          <Badge
            tone={DIFFICULTY_TONES[route.difficulty]}
            label={t(`routes.difficulties.${route.difficulty}`)}
          />
        </Row>
        <Row wraps style={styles.details}>
          {route.geometry && (
            <Metadata icon="resize-outline" label={formatDistance(route.distanceKm)} />
          )}
          {route.elevationM !== null && (
            <Metadata
              icon="trending-up-outline"
              label={t('common.units.meters', { value: formatNumber(route.elevationM) })}
            />
          )}
          <Metadata icon="horseshoe" label={t(`routes.ridingTypes.${route.ridingType}`)} />
          <Metadata icon="location-outline" label={t(`common.regions.${route.region}`)} />
        </Row>
      </View>
    </Card>
  );
}

export default memo(RouteCard);

const styles = StyleSheet.create({
  cover: { height: 150, justifyContent: 'space-between', padding: spacing.md - 2 },
  marks: { alignItems: 'flex-start' },
  outline: { alignSelf: 'flex-end', borderRadius: radii.thumbnail, backgroundColor: colors.card },
  body: { gap: spacing.xs, padding: spacing.md },
  title: { flex: 1 },
  details: { columnGap: spacing.md, rowGap: 0 },
});
