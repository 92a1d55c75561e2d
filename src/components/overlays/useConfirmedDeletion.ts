import { useTranslation } from 'react-i18next';

import { useToast } from './ToastHost';
import { useConfirm } from './useConfirm';

interface Deletion {
  title: string;
  message: string;
  confirmLabel?: string;
  onDelete: () => Promise<void>;
}

/** Asks first, and shows a failure to queue the deletion. */
export function useConfirmedDeletion(): (deletion: Deletion) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  return async ({ onDelete, confirmLabel = t('common.actions.delete'), ...text }) => {
    if (await confirm({ ...text, confirmLabel, isDestructive: true })) {
      await onDelete().catch(toast.showError);
    }
  };
}
