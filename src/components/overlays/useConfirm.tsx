import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../Button';
import Dialog from './Dialog';
import { useOverlay } from './OverlayHost';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const showOverlay = useOverlay();
  return useCallback(
    async ({ title, message, confirmLabel, cancelLabel, isDestructive }) => {
      const isConfirmed = await showOverlay<boolean>((close) => (
        <Dialog title={title} message={message} onDismiss={close}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => close(true)}
          />
          <Button
            label={cancelLabel ?? t('common.actions.cancel')}
            variant="outline"
            onPress={close}
          />
        </Dialog>
      ));
      return isConfirmed ?? false;
    },
    [showOverlay, t],
  );
}
