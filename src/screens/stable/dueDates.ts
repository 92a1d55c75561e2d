// The server has the same two rules. server/tests/horses/due_vectors.json tests both sides.
import { add } from 'date-fns/add';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type {
  CareInterval,
  CareRecordDetail,
  DueCareItem,
  Stable,
} from '../../api/generated/endpoints';
import type { Tone } from '../../theme';
import { countDaysFromToday } from '../../utils/dates';

const DUE_SOON_DAY_COUNT = 7;

export type CareKind = Pick<CareRecordDetail, 'type' | 'vaccine'>;

/** Calendar arithmetic on `2027-01-10`, which the phone's time zone does not affect. */
export function addToDate(date: string, duration: CareInterval | { days: number }): string {
  return formatISO(add(parseISO(date), duration), { representation: 'date' });
}

/** `records` are in creation order, so of two with one date the one entered last comes first. */
function sortLatestFirst(records: readonly CareRecordDetail[]): CareRecordDetail[] {
  return [...records].reverse().sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
}

export function listHorseRecords(stable: Stable, horseId: string): CareRecordDetail[] {
  return sortLatestFirst(stable.careRecords.filter((record) => record.horseId === horseId));
}

/** What the latest record of each horse and kind makes due, earliest first. */
export function listDueItems({ horses, careRecords }: Stable): DueCareItem[] {
  const latestRecords = new Map<string, CareRecordDetail>();
  for (const record of sortLatestFirst(careRecords)) {
    const key = `${record.horseId}:${record.type}:${record.vaccine}`;
    if (!latestRecords.has(key)) latestRecords.set(key, record);
  }
  const records = [...latestRecords.values()];
  return horses
    .flatMap(({ id: horseId, name: horseName, photoUrl: horsePhotoUrl }) =>
      records
        .filter((record) => record.horseId === horseId)
        .flatMap(({ id, type, vaccine, nextDue }) =>
          nextDue ? [{ id, horseId, horseName, horsePhotoUrl, type, vaccine, nextDue }] : [],
        ),
    )
    .sort((a, b) => Date.parse(a.nextDue) - Date.parse(b.nextDue));
}

export function getDueTone(nextDue: string): Extract<Tone, 'red' | 'amber' | 'green'> {
  const dayCount = countDaysFromToday(nextDue);
  if (dayCount < 0) return 'red';
  return dayCount <= DUE_SOON_DAY_COUNT ? 'amber' : 'green';
}
