import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/overlays/useConfirm';
import { useRuntime } from '../../hooks/useRuntime';
import { useOperations } from '../../outbox/useOperations';
import { useAppSelector } from '../../stores/hooks';
import { REPORT_DRAFT_KEY } from './reportForm';
import type { ReportOperation, ReportValues } from './reportForm';

export function useReportDraft(): ReportValues | undefined {
  const accountId = useRuntime().session.accountId ?? '';
  return useAppSelector(
    ({ drafts }) => drafts[accountId]?.[REPORT_DRAFT_KEY] as ReportValues | undefined,
  );
}

export function useQueuedReport(reportId: string | undefined): ReportOperation | undefined {
  return useOperations('createHazardReport').find(({ entityId }) => entityId === reportId);
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('hazards.form.discardTitle'),
      message: t('hazards.form.discardMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
}
