import { z } from 'zod';

import type { HazardCategory } from '../../api/generated/endpoints';
import { zHazardCategory, zHazardReportCreate } from '../../api/generated/schemas/zod.gen';
import { locationSchema } from '../../components/form/LocationField';
import { i18n } from '../../i18n';
import type { Operation, OperationRequest } from '../../outbox/operations';

export type ReportOperation = Operation<'createHazardReport'>;

export const REPORT_DRAFT_KEY = 'hazardReport';
export const MAX_MEDIA_COUNT = 5;
export const MAX_DESCRIPTION_LENGTH = zHazardReportCreate.shape.description
  .unwrap()
  .unwrap().maxLength;

export const reportSchema = z.object({
  category: z
    .custom<HazardCategory | null>()
    .pipe(
      z.enum(zHazardCategory.options, { error: () => i18n.t('hazards.form.categoryRequired') }),
    ),
  position: locationSchema,
  description: zHazardReportCreate.shape.description.unwrap().unwrap(),
  mediaUrls: z.array(z.string()).max(MAX_MEDIA_COUNT),
  observedAt: z.string(),
});

export type ReportValues = z.input<typeof reportSchema>;

export function createEmptyValues(): ReportValues {
  const observedAt = new Date().toISOString();
  return { category: null, position: null, description: '', mediaUrls: [], observedAt };
}

/** GPS fills the position unprompted. Kept alone, it would misplace the rider's next report. */
export function hasRiderInput({ category, description, mediaUrls }: ReportValues): boolean {
  return category !== null || description.trim() !== '' || mediaUrls.length > 0;
}

/** The queued report, with the fields that the server would return. */
export function readQueuedReport({ args, createdAt }: ReportOperation) {
  const { description = '', mediaUrls = [], observedAt, ...report } = args.hazardReportCreate;
  return { ...report, description, mediaUrls, observedAt: observedAt ?? createdAt };
}

export function readQueuedValues(operation: ReportOperation): ReportValues {
  const { category, lat, lng, description, mediaUrls, observedAt } = readQueuedReport(operation);
  return { category, position: { lat, lng }, description, mediaUrls, observedAt };
}

export function buildReportRequest(
  id: string,
  { position, ...values }: z.output<typeof reportSchema>,
): OperationRequest<'createHazardReport'> {
  return {
    endpoint: 'createHazardReport',
    args: { hazardReportCreate: { id, ...position, ...values } },
    entityId: id,
    title: `${i18n.t('hazards.report')}: ${i18n.t(`hazards.categories.${values.category}`)}`,
    mediaUrls: values.mediaUrls,
  };
}
