import { v5 as hashToUuid } from 'uuid';
import { z } from 'zod';

import type { CareInterval, CareRecordUpdate, CareType } from '../../api/generated/endpoints';
import {
  zCareIntervals,
  zCareRecordUpdate,
  zCareType,
  zVaccine,
} from '../../api/generated/schemas/zod.gen';
import { i18n } from '../../i18n';
import { toIsraelDate } from '../../utils/dates';
import { addToDate } from './dueDates';

const DEFAULT_INTERVALS: Partial<Record<CareType, CareInterval>> = zCareIntervals.parse({});

/** Shortcuts beside the date picker. */
export const INTERVAL_CHOICES: CareInterval[] = [
  ...[4, 6, 8].map((weeks) => ({ weeks, months: 0 })),
  ...[3, 6, 12].map((months) => ({ weeks: 0, months })),
];

const notesSchema = zCareRecordUpdate.shape.notes.unwrap().unwrap();
export const MAX_NOTES_LENGTH = notesSchema.maxLength;

export const careSchema = z
  .object({
    horseIds: z.array(z.string()).min(1, { error: () => i18n.t('stable.care.horseRequired') }),
    type: zCareType,
    vaccine: zVaccine.nullable(),
    date: z.iso.date(),
    nextDue: z.iso.date().nullable(),
    performedBy: z.string().nullable(),
    notes: notesSchema,
  })
  .refine(({ type, vaccine }) => type !== 'vaccination' || vaccine !== null, {
    path: ['vaccine'],
    error: () => i18n.t('stable.care.vaccineRequired'),
  })
  .refine(({ date }) => date <= toIsraelDate(), {
    path: ['date'],
    error: () => i18n.t('stable.care.dateInFuture'),
  })
  .refine(({ date, nextDue }) => nextDue === null || nextDue > date, {
    path: ['nextDue'],
    error: () => i18n.t('stable.care.nextDueTooEarly'),
  });

export type CareValues = z.infer<typeof careSchema>;

type Timing = Pick<CareValues, 'type' | 'date'>;

export function getNewCareValues(horseIds: string[], type: CareType = 'shoeing'): CareValues {
  const date = toIsraelDate();
  const nextDue = getDefaultNextDue(type, date);
  return { horseIds, type, vaccine: null, date, nextDue, performedBy: null, notes: '' };
}

export function getDefaultNextDue(type: CareType, date: string): string | null {
  const interval = DEFAULT_INTERVALS[type];
  return interval ? addToDate(date, interval) : null;
}

/** A new type brings its default. A new date moves an interval along, and leaves a chosen day. */
export function adjustNextDue(nextDue: string | null, previous: Timing, current: Timing) {
  if (current.type !== previous.type) return getDefaultNextDue(current.type, current.date);
  const interval = [DEFAULT_INTERVALS[current.type], ...INTERVAL_CHOICES].find(
    (candidate) => candidate && addToDate(previous.date, candidate) === nextDue,
  );
  return interval ? addToDate(current.date, interval) : nextDue;
}

export function toRecordBody(
  { type, vaccine, date, nextDue, performedBy, notes }: CareValues,
  businessId: string | null,
): Required<CareRecordUpdate> {
  const recordedVaccine = type === 'vaccination' ? vaccine : null;
  return { type, vaccine: recordedVaccine, date, nextDue, performedBy, businessId, notes };
}

/** Derived, so that saving again after a partial failure duplicates no horse's record. */
export function getRecordId(entryId: string, horseId: string): string {
  return hashToUuid(horseId, entryId);
}
