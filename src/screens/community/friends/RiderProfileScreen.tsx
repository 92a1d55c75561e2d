import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetRiderQuery } from '../../../api/generated/endpoints';
import type { RiderProfile, RouteSummary, TripSummary } from '../../../api/generated/endpoints';
import type { EmptyStateProps } from '../../../components/EmptyState';
import List from '../../../components/List';
import QueryScreen from '../../../components/QueryScreen';
import Screen from '../../../components/Screen';
import SegmentedTabs from '../../../components/SegmentedTabs';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useRuntime } from '../../../hooks/useRuntime';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import RouteCard from '../../routes/RouteCard';
import TripCard from '../../trips/TripCard';
import ProfileHeader from './ProfileHeader';
import ProfileMenu from './ProfileMenu';

function ProfileTripCard({ trip, isMe }: { trip: TripSummary; isMe: boolean }) {
  return (
    <TripCard
      trip={trip}
      // Only a participant sees another rider's private trip.
      ownerName={!isMe && trip.visibility === 'private' ? trip.user.displayName : undefined}
    />
  );
}

function useEmptyGuidance(
  rider: RiderProfile,
  isMe: boolean,
): Pick<EmptyStateProps, 'message' | 'action'> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isMe) {
    return {
      message: t('community.profile.ownEmpty'),
      action: {
        label: t('trips.recorder.title'),
        icon: 'play',
        onPress: () => navigation.navigate('Recorder'),
      },
    };
  }
  const isFriend = rider.friendshipState === 'friends';
  return {
    message: t(isFriend ? 'community.profile.nothingShared' : 'community.profile.friendsSeeMore'),
    action: {
      label: t('community.profile.inviteToRide'),
      icon: 'rider',
      onPress: () => navigation.navigate('DirectChat', { userId: rider.id }),
    },
  };
}

function ProfileContent({ rider, onRefresh }: { rider: RiderProfile; onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const isMe = useRuntime().session.accountId === rider.id;
  const [tab, setTab] = useState<'trips' | 'routes'>('trips');
  const showsTrips = tab === 'trips';
  const trips = usePagedQuery('listRiderTrips', { riderId: rider.id });
  const routes = usePagedQuery('listRoutes', { authorId: rider.id }, { skip: showsTrips });
  const source = showsTrips ? trips : routes;
  const emptyGuidance = useEmptyGuidance(rider, isMe);

  return (
    <Screen title={t('community.profile.title')} actions={!isMe && <ProfileMenu rider={rider} />}>
      <List<TripSummary | RouteSummary>
        source={{ ...source, refetch: () => Promise.all([source.refetch(), onRefresh()]) }}
        paddingTop={0}
        header={
          <View style={styles.header}>
            <ProfileHeader rider={rider} isMe={isMe} />
            <SegmentedTabs
              value={tab}
              onChange={setTab}
              tabs={[
                { value: 'trips', label: t('community.profile.trips') },
                { value: 'routes', label: t('community.profile.routes') },
              ]}
            />
          </View>
        }
        renderItem={(item) =>
          'startedAt' in item ? (
            <ProfileTripCard trip={item} isMe={isMe} />
          ) : (
            <RouteCard route={item} />
          )
        }
        empty={{
          icon: showsTrips ? 'rider' : 'map',
          title: t(showsTrips ? 'community.profile.noTrips' : 'community.profile.noRoutes'),
          isIllustrated: false,
          ...emptyGuidance,
        }}
      />
    </Screen>
  );
}

export default function RiderProfileScreen({ route }: RootScreenProps<'RiderProfile'>) {
  const { t } = useTranslation();
  const query = useGetRiderQuery({ riderId: route.params.userId });
  return (
    <QueryScreen query={query} title={t('community.profile.title')}>
      {(rider) => <ProfileContent rider={rider} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.gutter },
});
