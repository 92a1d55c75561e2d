import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import { useToast } from '../../../components/overlays/ToastHost';
import { useActionMenu } from '../../../components/overlays/useActionMenu';
import { useConfirmedDeletion } from '../../../components/overlays/useConfirmedDeletion';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServerAction } from '../../../hooks/useServerAction';
import { useReportContent } from '../../moderation/useReportContent';
import { enqueueGroupDeletion } from './groupWrites';
import type { GroupView } from './pendingGroups';
import { useShareGroup } from './useShareGroup';

export default function GroupActions({ group }: { group: GroupView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useRuntime();
  const toast = useToast();
  const shareGroup = useShareGroup(group);
  const confirmDeletion = useConfirmedDeletion();
  const showMenu = useActionMenu();
  const { runAction } = useServerAction();
  const { id: groupId, name } = group;
  const reportAction = useReportContent({ targetType: 'group', targetId: groupId });
  const isOnServer = group.conversationId !== null;

  // Not `goBack`: the screen below may be the group's chat, which is then inaccessible.
  const returnToTabs = () => navigation.dispatch(StackActions.popToTop());

  const handleLeave = () =>
    runAction(
      'leaveGroup',
      { groupId },
      {
        onSuccess: returnToTabs,
        successMessage: t('community.groups.hasLeft'),
        confirmation: {
          title: t('community.groups.leaveTitle', { name }),
          message: t('community.groups.leaveMessage'),
          confirmLabel: t('community.groups.leave'),
          isDestructive: true,
        },
      },
    );

  const handleDelete = () =>
    confirmDeletion({
      title: t('community.groups.deleteTitle', { name }),
      message: t('community.groups.deleteMessage'),
      onDelete: async () => {
        await enqueueGroupDeletion(outbox, group);
        toast.show(t('community.groups.deleted'));
        returnToTabs();
      },
    });

  const handleMore = () =>
    showMenu(name, [
      group.isAdmin && {
        label: t('common.actions.edit'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('GroupForm', { groupId }),
      },
      isOnServer &&
        group.memberStatus === 'member' && {
          label: t('community.groups.leave'),
          icon: 'exit-outline',
          onPress: handleLeave,
        },
      group.isAdmin && {
        label: t('community.groups.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: handleDelete,
      },
      !group.isAdmin && reportAction,
    ]);

  return (
    <>
      {isOnServer && !group.hiddenAt && (
        <IconButton
          isFloating
          icon="share-social-outline"
          label={t('common.actions.share')}
          onPress={shareGroup}
        />
      )}
      <IconButton
        isFloating
        icon="ellipsis-horizontal"
        label={t('common.actions.more')}
        onPress={handleMore}
      />
    </>
  );
}
