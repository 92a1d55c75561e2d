import type { DueCareItem } from '../../api/generated/endpoints';
import { i18n } from '../../i18n';
import { formatDate, fromIsraelTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { addToDate } from './dueDates';
import { getCareLabel } from './labels';

export const REMINDER_ID_PREFIX = 'care:';

const REMINDER_TIME = '09:00';
const ADVANCE_DAY_COUNT = 3;
/** More reminders than this on one morning, as after shoeing every horse, become one. */
const MAX_SEPARATE_COUNT = 3;

export interface Reminder {
  id: string;
  date: Date;
  title: string;
  body: string;
  link: string;
}

function describeItem(item: DueCareItem): string {
  return joinDetails(getCareLabel(item), item.horseName);
}

function buildDayReminders(day: string, items: DueCareItem[]): Reminder[] {
  const date = fromIsraelTime(day, REMINDER_TIME);
  const describeTiming = ({ nextDue }: DueCareItem) =>
    nextDue === day
      ? i18n.t('stable.reminders.dueToday')
      : i18n.t('stable.reminders.dueOn', { date: formatDate(nextDue, 'weekdayDayMonth') });
  if (items.length <= MAX_SEPARATE_COUNT) {
    return items.map((item) => ({
      id: `${REMINDER_ID_PREFIX}${day}:${item.id}`,
      date,
      title: describeItem(item),
      body: describeTiming(item),
      link: `horses/${item.horseId}`,
    }));
  }
  const [horseId, ...otherHorseIds] = new Set(items.map((item) => item.horseId));
  return [
    {
      id: `${REMINDER_ID_PREFIX}${day}`,
      date,
      title: i18n.t('stable.reminders.several', { count: items.length }),
      body: items.map((item) => joinDetails(describeItem(item), describeTiming(item))).join('\n'),
      link: otherHorseIds.length === 0 ? `horses/${horseId}` : 'stable',
    },
  ];
}

/** The reminders that lie in the future, earliest first. */
export function planReminders(dueItems: readonly DueCareItem[]): Reminder[] {
  const itemsByDay = new Map<string, DueCareItem[]>();
  for (const item of dueItems) {
    for (const day of [addToDate(item.nextDue, { days: -ADVANCE_DAY_COUNT }), item.nextDue]) {
      itemsByDay.set(day, [...(itemsByDay.get(day) ?? []), item]);
    }
  }
  return [...itemsByDay]
    .flatMap(([day, items]) => buildDayReminders(day, items))
    .filter(({ date }) => date.getTime() > Date.now())
    .sort((a, b) => a.date.getTime() - b.date.getTime());
}
