import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Metadata from '../../components/Metadata';
import Photo from '../../components/Photo';
import Row from '../../components/Row';
import Text from '../../components/Text';
import TrackOutline from '../../components/TrackOutline';
import { colors, radii, spacing } from '../../theme';
import { formatDate, formatDay } from '../../utils/dates';
import { formatDistance, formatDuration, joinDetails } from '../../utils/format';
import type { ListedTrip } from './pendingTrips';
import TripBadges from './TripBadges';

interface TripCardProps {
  trip: ListedTrip;
  /** The owner of a trip in which the viewer only took part. */
  ownerName?: string;
}

function TripCard({ trip, ownerName }: TripCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}>
      <Row gap={spacing.md}>
        <View>
          <Photo url={trip.coverUrl} region={trip.region} seed={trip.id} style={styles.photo} />
          <View style={styles.outline}>
            <TrackOutline track={trip} size={40} />
          </View>
        </View>
        <View style={styles.details}>
          <Text variant="cardTitle" numberOfLines={2}>
            {trip.title}
          </Text>
          <Text variant="metadata">
            {joinDetails(formatDay(trip.startedAt), formatDate(trip.startedAt, 'time'))}
          </Text>
          <Row wraps gap={spacing.md} style={styles.measurements}>
            <Metadata
              icon="trail-sign-outline"
              label={formatDistance(trip.distanceKm)}
              color={colors.heading}
            />
            <Metadata
              icon="time-outline"
              label={formatDuration(trip.durationS)}
              color={colors.heading}
            />
          </Row>
          {ownerName ? (
            <Badge
              tone="amber"
              icon="people-outline"
              label={t('community.participants.rodeWith', { name: ownerName })}
            />
          ) : (
            <TripBadges trip={trip} />
          )}
        </View>
      </Row>
    </Card>
  );
}

export default memo(TripCard);

const styles = StyleSheet.create({
  photo: { width: 96, height: 96, borderRadius: radii.thumbnail },
  outline: {
    position: 'absolute',
    bottom: spacing.xs,
    end: spacing.xs,
    padding: 2,
    borderRadius: radii.thumbnail - 2,
    backgroundColor: colors.card,
  },
  details: { flex: 1, gap: 2 },
  measurements: { rowGap: 0, marginBottom: 2 },
});
