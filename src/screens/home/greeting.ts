import { formatDate } from '../../utils/dates';

export function getDayPeriod(now: Date): 'morning' | 'afternoon' | 'evening' | 'night' {
  const time = formatDate(now, 'time');
  if (time < '04:00' || time >= '22:00') return 'night';
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
}

/** Skips abbreviated titles such as ד״ר and Dr. */
export function getFirstName(displayName: string): string {
  return displayName.split(/\s+/).find((word) => !/[״".]/.test(word)) ?? displayName;
}
