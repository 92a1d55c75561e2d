import { useTranslation } from 'react-i18next';

import type { ApiTag } from '../../../api/endpointTypes';
import type { UserSummary } from '../../../api/generated/endpoints';
import { useServerAction } from '../../../hooks/useServerAction';

/** Friendship and blocking decide which trips and routes are visible. */
const SHARED_CONTENT_TAGS: ApiTag[] = ['trips', 'routes'];
const BLOCK_TAGS: ApiTag[] = [...SHARED_CONTENT_TAGS, 'groups', 'chat', 'ads'];

export function useFriendshipActions({ id: riderId, displayName: name }: UserSummary) {
  const { t } = useTranslation();
  const { runAction, isBusy } = useServerAction();
  const invalidates = SHARED_CONTENT_TAGS;
  return {
    isBusy,
    sendRequest: () =>
      runAction(
        'sendFriendRequest',
        { riderId },
        { successMessage: t('community.friends.requestSent') },
      ),
    cancelRequest: () => runAction('cancelFriendRequest', { riderId }),
    declineRequest: () => runAction('declineFriendRequest', { riderId }),
    acceptRequest: () =>
      runAction(
        'acceptFriendRequest',
        { riderId },
        { invalidates, successMessage: t('community.friends.accepted', { name }) },
      ),
    removeFriend: () =>
      runAction(
        'removeFriend',
        { riderId },
        {
          invalidates,
          confirmation: {
            title: t('community.friends.removeTitle', { name }),
            message: t('community.friends.removeMessage'),
            confirmLabel: t('community.friends.remove'),
            isDestructive: true,
          },
        },
      ),
    blockRider: (onSuccess?: () => void) =>
      runAction(
        'blockRider',
        { riderId },
        {
          invalidates: BLOCK_TAGS,
          onSuccess,
          successMessage: t('community.blocks.blocked'),
          confirmation: {
            title: t('community.blocks.blockTitle', { name }),
            message: t('community.blocks.blockMessage'),
            confirmLabel: t('community.blocks.block'),
            isDestructive: true,
          },
        },
      ),
    unblockRider: () =>
      runAction(
        'unblockRider',
        { riderId },
        {
          invalidates: BLOCK_TAGS,
          successMessage: t('community.blocks.unblocked'),
        },
      ),
  };
}
