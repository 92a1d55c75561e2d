import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import RefusalNotice from '../../../components/RefusalNotice';
import HiddenNotice from '../../moderation/HiddenNotice';
import type { GroupView } from './pendingGroups';

export default function GroupNotices({ group }: { group: GroupView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: groupId, memberStatus, pendingCount } = group;
  return (
    <>
      <RefusalNotice
        entityId={groupId}
        onEdit={() => navigation.navigate('GroupForm', { groupId })}
      />
      {group.hiddenAt && <HiddenNotice targetType="group" targetId={groupId} />}
      {group.conversationId === null && !group.operation?.error && (
        <Notice
          tone="slate"
          icon="time-outline"
          title={t('community.groups.unsent')}
          message={t('community.groups.unsentMessage')}
        />
      )}
      {pendingCount > 0 && (
        <Notice
          icon="person-add-outline"
          title={t('community.groups.pendingCount', { count: pendingCount })}
          action={{
            label: t('community.groups.review'),
            onPress: () => navigation.navigate('GroupMembers', { groupId, status: 'pending' }),
          }}
        />
      )}
      {memberStatus === 'pending' && (
        <Notice
          icon="hourglass-outline"
          title={t('community.friends.requestSent')}
          message={t('community.groups.pendingMessage')}
        />
      )}
      {group.isPrivate && memberStatus === null && (
        <Notice
          tone="slate"
          icon="lock-closed-outline"
          title={t('community.groups.locked')}
          message={t('community.groups.lockedMessage')}
        />
      )}
    </>
  );
}
