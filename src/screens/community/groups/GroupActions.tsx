import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import { useToast } from '../../../components/overlays/ToastHost';
import { useActionMenu } from '../../../components/overlays/useActionMenu';
import { useConfirm } from '../../../components/overlays/useConfirm';
import { LINK_PREFIX } from '../../../config/links';
import { useRuntime } from '../../../hooks/useRuntime';
import { useReportContent } from '../../moderation/useReportContent';
import { useServerAction } from '../useServerAction';
import { enqueueGroupDeletion } from './groupWrites';
import type { GroupView } from './pendingGroups';

export default function GroupActions({ group }: { group: GroupView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, outbox } = useRuntime();
  const toast = useToast();
  const confirm = useConfirm();
  const showMenu = useActionMenu();
  const { runAction } = useServerAction();
  const { id: groupId, name } = group;
  const reportAction = useReportContent({ targetType: 'group', targetId: groupId });
  const isOnServer = group.conversationId !== null;

  const handleShare = () => {
    const text = `${t('community.groups.shareText', { name })}\n${LINK_PREFIX}groups/${groupId}`;
    device.share.shareText(text).catch(toast.showError);
  };

  const handleLeave = () =>
    runAction(
      'leaveGroup',
      { groupId },
      {
        successMessage: t('community.groups.hasLeft'),
        confirmation: {
          title: t('community.groups.leaveTitle', { name }),
          message: t('community.groups.leaveMessage'),
          confirmLabel: t('community.groups.leave'),
          isDestructive: true,
        },
      },
    );

  const handleDelete = async () => {
    const isConfirmed = await confirm({
      title: t('community.groups.deleteTitle', { name }),
      message: t('community.groups.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await enqueueGroupDeletion(outbox, group);
      toast.show(t('community.groups.deleted'));
      // Not `goBack`: the screen below may be the group's chat.
      navigation.dispatch(StackActions.popToTop());
    } catch (error) {
      toast.showError(error);
    }
  };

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
      {isOnServer && (
        <IconButton
          isFloating
          icon="share-social-outline"
          label={t('common.actions.share')}
          onPress={handleShare}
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
