import { useTranslation } from 'react-i18next';

import { useConfirmedDeletion } from '../../components/overlays/useConfirmedDeletion';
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

/** Confirms the deletion of a draft or a queued report, then calls `onDelete`. */
export function useConfirmedDiscard(onDelete: () => Promise<void>): () => Promise<void> {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion();
  return () =>
    confirmDeletion({
      title: t('hazards.form.discardTitle'),
      message: t('hazards.form.discardMessage'),
      onDelete,
    });
}
