import { i18n } from '../i18n';
import type { PushScheduler } from '../services/pushScheduler';
import { formatDate } from '../utils/dates';

const MINUTE_MS = 60_000;
export const RETURN_TIME_STEP_MS = 15 * MINUTE_MS;

/** The server's values. */
const GRACE_PERIOD_MS = 15 * MINUTE_MS;
export const MAX_RETURN_DELAY_MS = 24 * 60 * MINUTE_MS;

const REMINDERS = [
  { id: 'return-time-before', offsetMs: -10 * MINUTE_MS },
  { id: 'return-time-after', offsetMs: 5 * MINUTE_MS },
];

export function getAlertTimeMs(returnAt: string): number {
  return Date.parse(returnAt) + GRACE_PERIOD_MS;
}

/** The values that texts about a return time interpolate. */
export function formatReturnTimes(returnAt: string): { time: string; alertTime: string } {
  return {
    time: formatDate(returnAt, 'time'),
    alertTime: formatDate(getAlertTimeMs(returnAt), 'time'),
  };
}

/** Rounded up to a quarter of an hour. */
export function getReturnTimeMs(delayMinutes: number): number {
  const timeMs = Date.now() + delayMinutes * MINUTE_MS;
  return Math.ceil(timeMs / RETURN_TIME_STEP_MS) * RETURN_TIME_STEP_MS;
}

/** A return time that has passed is extended from now. */
export function extendReturnTime(returnAt: string, minutes: number): number {
  return Math.max(Date.parse(returnAt), Date.now()) + minutes * MINUTE_MS;
}

/** `unsentEnd` reminds a rider who has finished that the server does not know it yet. */
export async function replaceReminders(
  pushScheduler: PushScheduler,
  returnAt: string | null,
  kind: 'riding' | 'unsentEnd',
): Promise<void> {
  for (const { id, offsetMs } of REMINDERS) {
    if (!returnAt || Date.parse(returnAt) + offsetMs <= Date.now()) {
      await pushScheduler.cancel(id);
      continue;
    }
    const times = formatReturnTimes(returnAt);
    await pushScheduler.schedule(
      id,
      new Date(Date.parse(returnAt) + offsetMs),
      i18n.t(`companion.reminders.${kind}.title`, times),
      {
        channel: 'ride',
        body: i18n.t(`companion.reminders.${kind}.body`, times),
        link: 'recorder',
      },
    );
  }
}
