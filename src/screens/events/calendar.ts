import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { EventSummary } from '../../api/generated/endpoints';
import { toIsraelDate } from '../../utils/dates';

// A month is `2027-01`, and a day is a date in Israel, `2027-01-10`.
const DAY_PATTERN = 'yyyy-MM-dd';
const SUNDAY_FIRST = { weekStartsOn: 0 } as const;

export type EventTimes = Pick<EventSummary, 'startsAt' | 'endsAt'>;

export interface EventSpan<Event> {
  event: Event;
  firstDay: string;
  lastDay: string;
}

/** An event that ends at midnight does not occupy the day that begins then. */
export function getEventDays({ startsAt, endsAt }: EventTimes) {
  return { firstDay: toIsraelDate(startsAt), lastDay: toIsraelDate(Date.parse(endsAt) - 1) };
}

export function listSpans<Event extends EventTimes>(events: readonly Event[]): EventSpan<Event>[] {
  return events.map((event) => ({ event, ...getEventDays(event) }));
}

export function coversDay({ firstDay, lastDay }: EventSpan<unknown>, day: string): boolean {
  return firstDay <= day && day <= lastDay;
}

export function getCurrentMonth(): string {
  return toIsraelDate().slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function getMonthRange(month: string): { fromDate: string; toDate: string } {
  return { fromDate: `${month}-01`, toDate: format(endOfMonth(parseISO(month)), DAY_PATTERN) };
}

/** Whole weeks, so the first and the last may hold days of the adjacent months. */
export function listWeeks(month: string): string[][] {
  const firstDay = parseISO(month);
  return eachWeekOfInterval({ start: firstDay, end: endOfMonth(firstDay) }, SUNDAY_FIRST).map(
    (start) =>
      eachDayOfInterval({ start, end: endOfWeek(start, SUNDAY_FIRST) }).map((day) =>
        format(day, DAY_PATTERN),
      ),
  );
}

/** Packs `spans`, which are sorted by start, into rows in which no two share a day. */
export function packRows<Event>(spans: readonly EventSpan<Event>[]): EventSpan<Event>[][] {
  const rows: EventSpan<Event>[][] = [];
  for (const span of spans) {
    const freeRow = rows.find((row) => row.every(({ lastDay }) => lastDay < span.firstDay));
    if (freeRow) freeRow.push(span);
    else rows.push([span]);
  }
  return rows;
}
