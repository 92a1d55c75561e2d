import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Rider } from '../../../api/generated/endpoints';
import Chip from '../../../components/Chip';
import type { EmptyStateProps } from '../../../components/EmptyState';
import List from '../../../components/List';
import Section from '../../../components/Section';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { ListSource } from '../../../hooks/usePagedQuery';
import { spacing } from '../../../theme';
import DirectoryControls from '../DirectoryControls';
import type { DirectoryFilter } from '../useDirectoryFilter';
import FriendshipRow from './FriendshipRow';

const PREVIEWED_REQUEST_COUNT = 3;

function RequestsPreview({
  riders,
  hasFriends,
}: {
  riders: readonly Rider[];
  hasFriends: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.preview}>
      <Section
        title={t('community.requests.title')}
        action={{
          label: t('common.actions.seeAll'),
          onPress: () => navigation.navigate('FriendRequests'),
        }}
      >
        <View>
          {riders.slice(0, PREVIEWED_REQUEST_COUNT).map((rider) => (
            <FriendshipRow key={rider.id} rider={rider} />
          ))}
        </View>
      </Section>
      {hasFriends && <Section title={t('community.friends.mine')} />}
    </View>
  );
}

interface FriendsTabProps {
  filter: DirectoryFilter;
  /** The received friend requests. */
  requests: ListSource<Rider>;
}

export default function FriendsTab({ filter, requests }: FriendsTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, region, isDiscovering } = filter;
  const friends = usePagedQuery('listFriends', {});
  const riders = usePagedQuery('listRiders', { q: query, region }, { skip: !isDiscovering });
  const receivedRequests = requests.items ?? [];
  const hasRequests = receivedRequests.length > 0;

  const noFriends: EmptyStateProps = {
    icon: 'people',
    // Under the requests, an illustration would push the action out of view.
    ...(hasRequests && { isIllustrated: false }),
    title: t('community.friends.empty'),
    message: t('community.friends.emptyMessage'),
    action: { label: t('community.friends.discover'), icon: 'search', onPress: filter.showAll },
  };
  const noResults: EmptyStateProps = {
    icon: 'search',
    title: t('community.noResults'),
    message: t('community.friends.noResultsMessage'),
    action: { label: t('community.friends.clearSearch'), onPress: filter.showAll },
  };
  const header =
    !isDiscovering && hasRequests ? (
      <RequestsPreview riders={receivedRequests} hasFriends={!!friends.items?.length} />
    ) : undefined;

  return (
    <>
      <DirectoryControls filter={filter} subject="friends">
        <Chip
          icon="mail-outline"
          label={t('community.members.requests')}
          onPress={() => navigation.navigate('FriendRequests')}
        />
      </DirectoryControls>
      <List
        source={
          isDiscovering
            ? riders
            : { ...friends, refetch: () => Promise.all([friends.refetch(), requests.refetch()]) }
        }
        header={header}
        gap={0}
        paddingTop={0}
        renderItem={(rider) => <FriendshipRow rider={rider} />}
        empty={isDiscovering ? noResults : noFriends}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.section, paddingTop: spacing.md },
});
