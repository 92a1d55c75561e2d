import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import ElevationProfile from '../../components/ElevationProfile';
import HeroScreen from '../../components/HeroScreen';
import ListRow from '../../components/ListRow';
import Metadata from '../../components/Metadata';
import PhotoGallery from '../../components/PhotoGallery';
import QueryScreen from '../../components/QueryScreen';
import RefusalNotice from '../../components/RefusalNotice';
import Section from '../../components/Section';
import StatisticsPanel from '../../components/StatisticsPanel';
import Text from '../../components/Text';
import TrackMap from '../../components/TrackMap';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatDate, formatDay } from '../../utils/dates';
import { isolateLtr, joinDetails } from '../../utils/format';
import ParticipantsSection from '../community/participants/ParticipantsSection';
import UnsentEndNotice from '../companion/UnsentEndNotice';
import HiddenNotice from '../moderation/HiddenNotice';
import TripHorseRow from '../stable/TripHorseRow';
import type { ViewedTrip } from './pendingTrips';
import PublishFooter from './PublishFooter';
import { getTripStatistics } from './statistics';
import TripActions from './TripActions';
import TripBadges from './TripBadges';
import TripRouteRow from './TripRouteRow';
import { useTrip } from './useTrip';

function TripContent({ trip, onRefresh }: { trip: ViewedTrip; onRefresh?: () => unknown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useRuntime();
  const { id, title, user, region, routeId } = trip;
  const isOwner = !user || user.id === session.accountId;
  const times = `${formatDate(trip.startedAt, 'time')}–${formatDate(trip.endedAt, 'time')}`;
  const hero = trip.geometry ? (
    <TrackMap isHero track={trip} title={title} />
  ) : (
    <PhotoGallery isHero urls={[]} region={region} seed={id} />
  );

  return (
    <HeroScreen
      title={title}
      hero={hero}
      actions={<TripActions trip={trip} isOwner={isOwner} />}
      footer={isOwner && <PublishFooter trip={trip} />}
      onRefresh={onRefresh}
    >
      <View style={styles.heading}>
        {isOwner && <TripBadges trip={trip} />}
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text variant="metadata">
          {joinDetails(
            formatDay(trip.startedAt),
            isolateLtr(times),
            region && t(`common.regions.${region}`),
          )}
        </Text>
        {!isOwner && <Metadata icon="shield-checkmark-outline" label={t('trips.detail.trimmed')} />}
      </View>
      {isOwner && <UnsentEndNotice />}
      <RefusalNotice entityId={id} onEdit={() => navigation.navigate('EditTrip', { tripId: id })} />
      {trip.hiddenAt && <HiddenNotice targetType="trip" targetId={trip.id} />}
      <StatisticsPanel statistics={getTripStatistics(trip)} />
      {!isOwner && (
        <ListRow
          title={user.displayName}
          leading={<Avatar user={user} />}
          hasDivider={false}
          onPress={() => navigation.navigate('RiderProfile', { userId: user.id })}
        />
      )}
      {trip.horseId && <TripHorseRow horseId={trip.horseId} />}
      <ParticipantsSection tripId={id} participantIds={trip.participants} />
      <ElevationProfile altitudesM={trip.elevationProfile} distanceKm={trip.distanceKm} />
      {trip.photoUrls.length > 0 && (
        <Section title={t('trips.detail.photos')}>
          <PhotoGallery urls={trip.photoUrls} region={region} />
        </Section>
      )}
      {routeId && <TripRouteRow routeId={routeId} />}
    </HeroScreen>
  );
}

export default function TripDetailScreen({ route }: RootScreenProps<'TripDetail'>) {
  const { t } = useTranslation();
  const query = useTrip(route.params.tripId);
  // A trip in the outbox has no query to repeat.
  const refetch = query.isUninitialized ? undefined : query.refetch;
  return (
    <QueryScreen query={query} title={t('trips.detail.title')}>
      {(trip) => <TripContent trip={trip} onRefresh={refetch} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
