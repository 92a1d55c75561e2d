import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListGroupMembersQuery } from '../../../api/generated/endpoints';
import HeroScreen from '../../../components/HeroScreen';
import Photo from '../../../components/Photo';
import QueryScreen from '../../../components/QueryScreen';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import Skeleton from '../../../components/Skeleton';
import Text from '../../../components/Text';
import { useRefetchOnReturn } from '../../../hooks/useRefetchOnReturn';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { isolateUserText } from '../../../utils/format';
import UpcomingRides from '../../chat/UpcomingRides';
import GroupActions from './GroupActions';
import GroupBadges from './GroupBadges';
import GroupFacts from './GroupFacts';
import GroupFooter from './GroupFooter';
import GroupNotices from './GroupNotices';
import MemberRow from './MemberRow';
import type { GroupView } from './pendingGroups';
import { useGroup } from './useGroup';

const PREVIEWED_MEMBER_COUNT = 5;

function MembersPreview({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData, error, refetch } = useListGroupMembersQuery({ groupId, status: 'member' });
  useRefetchOnReturn(refetch);
  return (
    <Section
      title={t('community.members.title')}
      action={{
        label: t('common.actions.seeAll'),
        onPress: () => navigation.navigate('GroupMembers', { groupId }),
      }}
    >
      <View>
        {currentData?.items.slice(0, PREVIEWED_MEMBER_COUNT).map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
        {!currentData &&
          (error ? (
            <Text variant="metadata">{getErrorMessage(error)}</Text>
          ) : (
            <Skeleton shape="rows" count={2} />
          ))}
      </View>
    </Section>
  );
}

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
          <Text style={styles.description}>{isolateUserText(group.description)}</Text>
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
      {(group) => <GroupContent group={group} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  description: { marginTop: spacing.sm },
});
