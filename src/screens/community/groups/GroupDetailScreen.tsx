import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import HeroScreen from '../../../components/HeroScreen';
import { NeedsConnectionContext } from '../../../components/OfflineBanner';
import Photo from '../../../components/Photo';
import QueryScreen from '../../../components/QueryScreen';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import UpcomingRides from '../../chat/UpcomingRides';
import GroupActions from './GroupActions';
import GroupBadges from './GroupBadges';
import GroupFacts from './GroupFacts';
import GroupFooter from './GroupFooter';
import GroupNotices from './GroupNotices';
import MembersPreview from './MembersPreview';
import type { GroupView } from './pendingGroups';
import { useGroup } from './useGroup';

function GroupContent({ group, onRefresh }: { group: GroupView; onRefresh: () => unknown }) {
  const isMember = group.memberStatus === 'member';
  const isOnServer = group.conversationId !== null;
  return (
    <HeroScreen
      title={group.name}
      hero={
        <Photo
          url={group.photoUrl}
          size="original"
          region={group.region}
          seed={group.id}
          style={StyleSheet.absoluteFill}
        />
      }
      actions={<GroupActions group={group} />}
      footer={<GroupFooter group={group} />}
      onRefresh={isOnServer ? onRefresh : undefined}
    >
      <View style={styles.heading}>
        <GroupBadges group={group} />
        <Text variant="title" role="heading">
          {group.name}
        </Text>
        <Row wraps gap={spacing.md}>
          <GroupFacts group={group} />
        </Row>
        {!!group.description && (
          <Text isAuthored style={styles.description}>
            {group.description}
          </Text>
        )}
      </View>
      <GroupNotices group={group} />
      {isMember && group.conversationId && (
        <UpcomingRides groupId={group.id} conversationId={group.conversationId} />
      )}
      {isOnServer && (isMember || !group.isPrivate) && <MembersPreview groupId={group.id} />}
    </HeroScreen>
  );
}

export default function GroupDetailScreen({ route }: RootScreenProps<'GroupDetail'>) {
  const { t } = useTranslation();
  const query = useGroup(route.params.groupId);
  return (
    <QueryScreen query={query} title={t('community.groups.title')}>
      {(group) => (
        // Joining and leaving are never queued, so the banner mentions the outbox only for an unsent write.
        <NeedsConnectionContext value={!group.operation}>
          <GroupContent group={group} onRefresh={query.refetch} />
        </NeedsConnectionContext>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  description: { marginTop: spacing.sm },
});
