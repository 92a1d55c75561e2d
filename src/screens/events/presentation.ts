import type { EventSummary, EventType } from '../../api/generated/endpoints';
import type { IconName } from '../../components/Icon';
import { LINK_PREFIX } from '../../config/links';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import { formatDate, formatDay } from '../../utils/dates';
import { isolateLtr, joinDetails } from '../../utils/format';
import { getEventDays } from './calendar';
import type { EventTimes } from './calendar';

export const TYPE_TONES: Record<EventType, Tone> = {
  competition: 'amber',
  show: 'red',
  funday: 'green',
  workshop: 'blue',
};

const TYPE_ICONS: Record<EventType, IconName> = {
  competition: 'trophy-outline',
  show: 'ribbon-outline',
  funday: 'sunny-outline',
  workshop: 'school-outline',
};

export function getTypeChoices() {
  return (Object.keys(TYPE_ICONS) as EventType[]).map((value) => ({
    value,
    icon: TYPE_ICONS[value],
    label: i18n.t(`events.types.${value}`),
  }));
}

/** U+2060 prevents a line break after the dash. */
function formatHours({ startsAt, endsAt }: EventTimes): string {
  return isolateLtr(`${formatDate(startsAt, 'time')}–\u2060${formatDate(endsAt, 'time')}`);
}

/** One line for a card. */
export function describeDates(event: EventTimes): string {
  const { firstDay, lastDay } = getEventDays(event);
  return firstDay === lastDay
    ? joinDetails(formatDay(firstDay), formatHours(event))
    : `${formatDay(firstDay)} – ${formatDay(lastDay)}`;
}

/** Two lines for the detail. */
export function describeSchedule(event: EventTimes): { title: string; subtitle: string } {
  const { firstDay, lastDay } = getEventDays(event);
  if (firstDay === lastDay) {
    return { title: formatDate(firstDay, 'weekdayDayMonth'), subtitle: formatHours(event) };
  }
  const formatInstant = (instant: string) =>
    joinDetails(formatDate(instant, 'weekdayDayMonth'), formatDate(instant, 'time'));
  return {
    title: formatInstant(event.startsAt),
    subtitle: i18n.t('events.detail.until', { end: formatInstant(event.endsAt) }),
  };
}

export function getEventLink({ id }: Pick<EventSummary, 'id'>): string {
  return `${LINK_PREFIX}events/${id}`;
}

export function hasEnded({ endsAt }: Pick<EventSummary, 'endsAt'>): boolean {
  return Date.parse(endsAt) <= Date.now();
}
