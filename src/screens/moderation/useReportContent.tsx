import { useTranslation } from 'react-i18next';

import type { FlagReason, FlagTargetType } from '../../api/generated/endpoints';
import { useOverlay } from '../../components/overlays/OverlayHost';
import { useToast } from '../../components/overlays/ToastHost';
import type { MenuAction } from '../../components/overlays/useActionMenu';
import { useRuntime } from '../../hooks/useRuntime';
import ReasonSheet from './ReasonSheet';

export interface FlagTarget {
  targetType: FlagTargetType;
  targetId: string;
}

/** Returns the menu action that asks for a reason and queues a flag of `target`. */
export function useReportContent(target: FlagTarget): MenuAction {
  const { t } = useTranslation();
  const { outbox, store } = useRuntime();
  const showOverlay = useOverlay();
  const toast = useToast();
  const label = t(`moderation.report.${target.targetType}`);

  const reportContent = async () => {
    const reason = await showOverlay<FlagReason>((close) => (
      <ReasonSheet
        title={label}
        message={t('moderation.reportHint')}
        confirmLabel={t('moderation.send')}
        onClose={close}
      />
    ));
    if (!reason) return;
    await outbox.enqueue({
      endpoint: 'flagContent',
      args: { contentFlagCreate: { ...target, reason } },
      // Not the item's own id: a flag must neither wait for its other writes nor mark it pending.
      entityId: `flag:${target.targetId}`,
      title: label,
      ignoresNotFound: true,
    });
    toast.show(t(store.getState().network.isOnline ? 'moderation.sent' : 'moderation.queued'));
  };

  return { label, icon: 'flag-outline', onPress: () => reportContent().catch(toast.showError) };
}
