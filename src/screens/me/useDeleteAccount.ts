import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteMeMutation } from '../../api/generated/endpoints';
import { useToast } from '../../components/overlays/ToastHost';
import { useConfirm } from '../../components/overlays/useConfirm';
import { useRuntime } from '../../hooks/useRuntime';
import { clearAccount } from '../../stores/signOut';

/** Asks first. The phone is cleared only after the server has confirmed the deletion. */
export function useDeleteAccount() {
  const { t } = useTranslation();
  const { liveRide, store } = useRuntime();
  const confirm = useConfirm();
  const toast = useToast();
  const [deleteMe] = useDeleteMeMutation();
  const [isDeleting, setIsDeleting] = useState(false);

  const deleteAccount = async () => {
    const isConfirmed = await confirm({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deletion.confirmAction'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    try {
      // Queues the all-clear that the server requires after an overdue alert.
      await liveRide.endBeforeSignOut();
      await deleteMe().unwrap();
      await store.dispatch(clearAccount());
      toast.show(t('account.deletion.done'));
    } catch (error) {
      toast.showError(error);
      setIsDeleting(false);
    }
  };

  return { deleteAccount, isDeleting };
}
