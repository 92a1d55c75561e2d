// Not the package's index or its formatInTimeZone, which load all of date-fns.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { he } from 'date-fns/locale/he';

import { getLanguage, i18n } from '../i18n';

const TIME_ZONE = 'Asia/Jerusalem';
const DAY_MS = 24 * 60 * 60 * 1000;

/** An instant, or a calendar date (`2027-01-10`), which parses to a time within that day. */
type DateInput = Date | string | number;

const PATTERNS = {
  time: { he: 'HH:mm', en: 'HH:mm' },
  day: { he: 'd', en: 'd' },
  shortMonth: { he: 'MMM', en: 'MMM' },
  monthYear: { he: 'MMMM yyyy', en: 'MMMM yyyy' },
  dayMonth: { he: 'd בMMMM', en: 'd MMMM' },
  dayMonthYear: { he: 'd בMMMM yyyy', en: 'd MMMM yyyy' },
  weekdayDayMonth: { he: 'EEEE, d בMMMM', en: 'EEEE, d MMMM' },
} as const;

/** Formats in Israel time, wherever the phone is. */
export function formatDate(value: DateInput, style: keyof typeof PATTERNS): string {
  const language = getLanguage();
  const locale = language === 'he' ? he : enGB;
  return format(toZonedTime(new Date(value), TIME_ZONE), PATTERNS[style][language], { locale });
}

/** The calendar date in Israel, as `2027-01-10`. */
export function toIsraelDate(value: DateInput = Date.now()): string {
  return format(toZonedTime(new Date(value), TIME_ZONE), 'yyyy-MM-dd');
}

/** The instant at which clocks in Israel show `time` (`09:00`) on `date` (`2027-01-10`). */
export function fromIsraelTime(date: string, time: string): Date {
  return fromZonedTime(`${date}T${time}:00`, TIME_ZONE);
}

/** Negative for a past day. */
export function countDaysFromToday(value: DateInput): number {
  return (Date.parse(toIsraelDate(value)) - Date.parse(toIsraelDate())) / DAY_MS;
}

/** Today, Yesterday, Tomorrow, or the date, with its year unless that is the current one. */
export function formatDay(value: DateInput): string {
  const dayCount = countDaysFromToday(value);
  if (dayCount === 0) return i18n.t('common.days.today');
  if (dayCount === -1) return i18n.t('common.days.yesterday');
  if (dayCount === 1) return i18n.t('common.days.tomorrow');
  const isThisYear = toIsraelDate(value).slice(0, 4) === toIsraelDate().slice(0, 4);
  return formatDate(value, isThisYear ? 'dayMonth' : 'dayMonthYear');
}

export function formatAge(value: DateInput): string {
  const minutes = Math.floor((Date.now() - new Date(value).getTime()) / 60_000);
  if (minutes < 1) return i18n.t('common.ago.now');
  if (minutes < 60) return i18n.t('common.ago.minutes', { count: minutes });
  if (minutes < 24 * 60) return i18n.t('common.ago.hours', { count: Math.floor(minutes / 60) });
  return i18n.t('common.ago.days', { count: Math.floor(minutes / (24 * 60)) });
}
