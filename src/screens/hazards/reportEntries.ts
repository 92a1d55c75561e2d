import type { HazardReportSummary } from '../../api/generated/endpoints';
import { REPORT_DRAFT_KEY } from './reportForm';
import type { ReportOperation, ReportValues } from './reportForm';

export type ReportEntry = { id: string } & (
  | { kind: 'draft'; values: ReportValues }
  | { kind: 'queued'; operation: ReportOperation }
  | { kind: 'sent'; report: HazardReportSummary }
);

/** The draft, then queued reports, then sent ones; undefined while there is nothing to show yet. */
export function mergeReportEntries(
  draft: ReportValues | undefined,
  operations: readonly ReportOperation[],
  reports: readonly HazardReportSummary[] | undefined,
): ReportEntry[] | undefined {
  const sentIds = new Set(reports?.map(({ id }) => id));
  const entries: ReportEntry[] = [];
  if (draft) entries.push({ id: REPORT_DRAFT_KEY, kind: 'draft', values: draft });
  for (const operation of [...operations].reverse()) {
    const id = operation.entityId;
    if (!sentIds.has(id)) entries.push({ id, kind: 'queued', operation });
  }
  for (const report of reports ?? []) entries.push({ id: report.id, kind: 'sent', report });
  return reports || entries.length > 0 ? entries : undefined;
}
