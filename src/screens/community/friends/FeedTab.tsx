import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripSummary } from '../../../api/generated/endpoints';
import Card from '../../../components/Card';
import List from '../../../components/List';
import Metadata from '../../../components/Metadata';
import Photo from '../../../components/Photo';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import TrackOutline from '../../../components/TrackOutline';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { colors, radii, spacing } from '../../../theme';
import { formatDay } from '../../../utils/dates';
import { formatDistance, formatDuration, formatNumber, joinDetails } from '../../../utils/format';
import RiderRow from '../RiderRow';

function FeedCard({ trip }: { trip: TripSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <View style={styles.author}>
        <RiderRow
          rider={trip.user}
          subtitle={joinDetails(formatDay(trip.startedAt), t(`common.regions.${trip.region}`))}
          hasDivider={false}
        />
      </View>
      <Touchable onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}>
        <View>
          <Photo url={trip.coverUrl} region={trip.region} seed={trip.id} style={styles.cover} />
          {trip.geometry && (
            <View style={styles.outline}>
              <TrackOutline track={trip} size={64} />
            </View>
          )}
        </View>
        <View style={styles.details}>
          <Text variant="section" numberOfLines={2}>
            {trip.title}
          </Text>
          <Row wraps gap={spacing.gutter}>
            <Metadata icon="trail-sign-outline" label={formatDistance(trip.distanceKm)} />
            <Metadata icon="time-outline" label={formatDuration(trip.durationS)} />
            {!!trip.elevationM && (
              <Metadata
                icon="trending-up"
                label={t('common.units.meters', { value: formatNumber(trip.elevationM) })}
              />
            )}
          </Row>
        </View>
      </Touchable>
    </Card>
  );
}

export default function FeedTab({ onFindRiders }: { onFindRiders: () => void }) {
  const { t } = useTranslation();
  const trips = usePagedQuery('listFriendTrips', {});
  return (
    <List
      source={trips}
      skeleton="cards"
      renderItem={(trip) => <FeedCard trip={trip} />}
      empty={{
        icon: 'rider',
        title: t('community.feed.empty'),
        message: t('community.feed.emptyMessage'),
        action: { label: t('community.friends.discover'), icon: 'search', onPress: onFindRiders },
      }}
    />
  );
}

const styles = StyleSheet.create({
  author: { paddingHorizontal: spacing.md },
  cover: { height: 168 },
  outline: {
    position: 'absolute',
    bottom: spacing.sm,
    end: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.card,
  },
  details: { gap: spacing.xs, padding: spacing.md },
});
