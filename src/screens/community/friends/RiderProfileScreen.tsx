import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetRiderQuery } from '../../../api/generated/endpoints';
import type { RiderProfile, RouteSummary, TripSummary } from '../../../api/generated/endpoints';
import IconButton from '../../../components/IconButton';
import List from '../../../components/List';
import { useActionMenu } from '../../../components/overlays/useActionMenu';
import QueryScreen from '../../../components/QueryScreen';
import Screen from '../../../components/Screen';
import SegmentedTabs from '../../../components/SegmentedTabs';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useRuntime } from '../../../hooks/useRuntime';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { useReportContent } from '../../moderation/useReportContent';
import RouteCard from '../../routes/RouteCard';
import TripCard from '../../trips/TripCard';
import ProfileHeader from './ProfileHeader';
import { useFriendshipActions } from './useFriendshipActions';

function ProfileMenu({ rider }: { rider: RiderProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const { removeFriend, blockRider } = useFriendshipActions(rider);
  const reportAction = useReportContent({ targetType: 'profile', targetId: rider.id });
  const handleMore = () =>
    showMenu(rider.displayName, [
      rider.friendshipState === 'friends' && {
        label: t('community.friends.remove'),
        icon: 'person-remove-outline',
        onPress: removeFriend,
      },
      reportAction,
      {
        label: t('community.blocks.block'),
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => blockRider(navigation.goBack),
      },
    ]);
  return (
    <IconButton icon="ellipsis-horizontal" label={t('common.actions.more')} onPress={handleMore} />
  );
}

function ProfileContent({ rider }: { rider: RiderProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMe = useRuntime().session.accountId === rider.id;
  const [tab, setTab] = useState<'trips' | 'routes'>('trips');
  const showsTrips = tab === 'trips';
  const trips = usePagedQuery('listRiderTrips', { riderId: rider.id });
  const routes = usePagedQuery('listRoutes', { authorId: rider.id }, { skip: showsTrips });
  const canSeeAllShared = isMe || rider.friendshipState === 'friends';

  return (
    <Screen title={t('community.profile.title')} actions={!isMe && <ProfileMenu rider={rider} />}>
      <List<TripSummary | RouteSummary>
        source={showsTrips ? trips : routes}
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
            <TripCard
              trip={item}
              // Only a participant sees another rider's private trip.
              ownerName={!isMe && item.visibility === 'private' ? rider.displayName : undefined}
              onPress={() => navigation.navigate('TripDetail', { tripId: item.id })}
            />
          ) : (
            <RouteCard route={item} />
          )
        }
        empty={{
          icon: showsTrips ? 'rider' : 'map',
          region: rider.region,
          title: t(showsTrips ? 'community.profile.noTrips' : 'community.profile.noRoutes'),
          message: t(
            canSeeAllShared
              ? 'community.profile.nothingShared'
              : 'community.profile.friendsSeeMore',
          ),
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
      {(rider) => <ProfileContent rider={rider} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.gutter },
});
