import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlays/ToastHost';
import { useActionMenu } from '../../components/overlays/useActionMenu';
import { useConfirmedDeletion } from '../../components/overlays/useConfirmedDeletion';
import { useRuntime } from '../../hooks/useRuntime';
import { useReportContent } from '../moderation/useReportContent';
import { getUserName } from './chatLabels';
import { buildDeleteRequest, buildSendRequest } from './chatOperations';
import type { TimelineMessage } from './timeline';

export function useMessageActions(message: TimelineMessage, isOwn: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, outbox } = useRuntime();
  const showMenu = useActionMenu();
  const confirmDeletion = useConfirmedDeletion();
  const toast = useToast();
  const reportAction = useReportContent({ targetType: 'message', targetId: message.id });
  const { operation, sender } = message;

  /** A refused proposal opens in its form, since its time or its route needs a correction. */
  const retrySend = () => {
    if (!operation) return;
    const { conversationId, messageCreate } = operation.args;
    if (messageCreate.rideProposal) {
      navigation.navigate('ProposalForm', { conversationId, operationId: operation.id });
    } else if (operation.error?.code === 'message_ad_not_found') {
      const request = buildSendRequest(conversationId, { ...messageCreate, adId: null });
      outbox.enqueue(request, operation.id).catch(toast.showError);
    } else {
      void outbox.retry(operation.id);
    }
  };

  const copyText = async () => {
    await device.share.copyText(message.text);
    toast.show(t('chat.copied'));
  };

  const deleteMessage = () =>
    confirmDeletion({
      title: t('chat.deleteTitle'),
      message: t('chat.deleteMessage'),
      onDelete: () => outbox.enqueue(buildDeleteRequest(message.id)),
    });

  const openMenu = ({ isDeletable = true } = {}) => {
    const actions = [
      message.text !== '' && {
        label: t('chat.copy'),
        icon: 'copy-outline' as const,
        onPress: copyText,
      },
      !isOwn &&
        sender !== null && {
          label: t('chat.viewProfile'),
          icon: 'person-outline' as const,
          onPress: () => navigation.navigate('RiderProfile', { userId: sender.id }),
        },
      isOwn &&
        isDeletable &&
        !message.deletedAt && {
          label: t('common.actions.delete'),
          icon: 'trash-outline' as const,
          isDestructive: true,
          onPress: deleteMessage,
        },
      !isOwn && !message.deletedAt && reportAction,
    ];
    if (actions.some(Boolean)) void showMenu(getUserName(sender), actions);
  };

  return { openMenu, retrySend };
}
