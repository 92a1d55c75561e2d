import { useTranslation } from 'react-i18next';

import type { GroupMemberItem, MemberStatus } from '../../../api/generated/endpoints';
import IconButton from '../../../components/IconButton';
import { useActionMenu } from '../../../components/overlays/useActionMenu';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServerAction } from '../../../hooks/useServerAction';
import RequestButtons from '../RequestButtons';
import MemberRow from './MemberRow';

interface ManagedMemberProps {
  groupId: string;
  member: GroupMemberItem;
  status: MemberStatus;
}

function MemberControls({ groupId, member, status }: ManagedMemberProps) {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const { runAction, isBusy } = useServerAction();
  const isMe = useRuntime().session.accountId === member.id;
  const { id: userId, displayName: name, isAdmin } = member;

  if (status === 'pending') {
    return (
      <RequestButtons
        requester={member}
        acceptLabel={t('community.members.approve')}
        isBusy={isBusy}
        onAccept={() => runAction('approveJoinRequest', { groupId, userId })}
        onDecline={() => runAction('rejectJoinRequest', { groupId, userId })}
      />
    );
  }

  const handleRemove = () =>
    runAction(
      'removeGroupMember',
      { groupId, userId },
      {
        confirmation: {
          title: t('community.members.removeTitle', { name }),
          message: t('community.members.removeMessage'),
          confirmLabel: t('community.members.remove'),
          isDestructive: true,
        },
      },
    );
  const handleMore = () =>
    showMenu(name, [
      {
        label: t(isAdmin ? 'community.members.demote' : 'community.members.promote'),
        icon: 'star-outline',
        onPress: () =>
          runAction('updateGroupMember', {
            groupId,
            userId,
            groupMemberUpdate: { isAdmin: !isAdmin },
          }),
      },
      !isMe && {
        label: t('community.members.remove'),
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: handleRemove,
      },
    ]);

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('community.members.manage', { name })}
      isDisabled={isBusy}
      onPress={handleMore}
    />
  );
}

/** A member or a request to join, with an admin's controls. */
export default function ManagedMemberRow(props: ManagedMemberProps) {
  const { member, status } = props;
  // The key keeps a recycled row from inheriting another member's busy state.
  return (
    <MemberRow
      member={member}
      trailing={<MemberControls key={member.id} {...props} />}
      isTrailingWide={status === 'pending'}
    />
  );
}
