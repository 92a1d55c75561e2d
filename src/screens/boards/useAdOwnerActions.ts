import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';

import type { AdStatusUpdate, AdSummary } from '../../api/generated/endpoints';
import { useToast } from '../../components/overlays/ToastHost';
import { useActionMenu } from '../../components/overlays/useActionMenu';
import type { MenuAction } from '../../components/overlays/useActionMenu';
import { useConfirmedDeletion } from '../../components/overlays/useConfirmedDeletion';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useRuntime } from '../../hooks/useRuntime';
import { countDaysFromToday } from '../../utils/dates';
import { useIsAdUnsent } from './useIsAdUnsent';

const RENEWAL_PERIOD_DAYS = 7;
const DOUBLE_TAP_MS = 500;

const STATUS_ICONS = {
  active: 'refresh',
  sold: 'checkmark-done',
  removed: 'archive-outline',
} as const;

type OwnAd = Pick<AdSummary, 'id' | 'board' | 'title' | 'status' | 'expiresAt'>;

export function isExpiringSoon({ status, expiresAt }: OwnAd): boolean {
  return status === 'active' && countDaysFromToday(expiresAt) <= RENEWAL_PERIOD_DAYS;
}

/** What the owner can do with an ad in its current status. */
export function useAdOwnerActions(ad: OwnAd, onDeleted?: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useRuntime();
  const showMenu = useActionMenu();
  const confirmDeletion = useConfirmedDeletion();
  const toast = useToast();
  const isNarrow = useIsNarrowLayout();
  const { id: adId, board, title } = ad;
  const isUnsent = useIsAdUnsent(adId);
  const isOnBoard = ad.status === 'active' && !isUnsent;

  const enqueueStatus = (status: AdStatusUpdate['status']) =>
    outbox
      .enqueue({
        endpoint: 'setAdStatus',
        args: { adId, adStatusUpdate: { status } },
        entityId: adId,
        title: t('boards.operations.save', { title }),
      })
      .then(() => toast.show(t(`boards.statusResults.${status}`)), toast.showError);
  // "Mark as sold" and "Renew" replace each other, so a double tap would undo its first tap.
  const changeStatus = useDebouncedCallback(enqueueStatus, DOUBLE_TAP_MS, {
    leading: true,
    trailing: false,
  });

  const createStatusAction = (status: AdStatusUpdate['status']): MenuAction => ({
    label: t(`boards.statusActions.${status}`),
    icon: STATUS_ICONS[status],
    onPress: () => changeStatus(status),
  });

  const deleteAd = async () => {
    await outbox.enqueue({
      endpoint: 'deleteAd',
      args: { adId },
      entityId: adId,
      title: t('boards.operations.delete', { title }),
      isDeletion: true,
    });
    toast.show(t('boards.delete.done'));
    onDeleted?.();
  };

  const edit: MenuAction = {
    label: t('common.actions.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('AdForm', { board, adId }),
  };
  const markSold = isOnBoard && createStatusAction('sold');
  const renew = (ad.status !== 'active' || isExpiringSoon(ad)) && createStatusAction('active');
  const deletion: MenuAction = {
    label: t('common.actions.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () =>
      confirmDeletion({
        title: t('boards.delete.title'),
        message: t('boards.delete.message'),
        onDelete: deleteAd,
      }),
  };

  const [primaryAction = edit, secondaryAction = deletion] = [markSold, renew, edit].filter(
    (action) => action !== false,
  );

  return {
    primaryAction,
    /** Undefined where two buttons do not fit; the menu has every action. */
    secondaryAction: isNarrow ? undefined : secondaryAction,
    openMenu: () =>
      showMenu(title, [
        edit,
        markSold,
        renew,
        isOnBoard ? createStatusAction('removed') : deletion,
      ]),
  };
}
