import { i18n } from '../i18n';
import type { Fix } from '../services/location';
import { formatAge, formatDate } from '../utils/dates';
import { formatDistance } from '../utils/format';

/** Five decimal places are about one metre. */
export function formatCoordinate(degrees: number): string {
  return degrees.toFixed(5);
}

export function formatAccuracy({ accuracyM }: Fix): string {
  return i18n.t('distress.position.accuracy', { distance: formatDistance(accuracyM / 1000) });
}

// Each coordinate has its own labelled line: right-to-left text would swap a pair on one line,
// and a dispatcher's terminal may not honour bidi controls.
function describeFix(fix: Fix): string[] {
  const lat = formatCoordinate(fix.lat);
  const lng = formatCoordinate(fix.lng);
  return [
    i18n.t('distress.sms.latitude', { value: lat }),
    i18n.t('distress.sms.longitude', { value: lng }),
    formatAccuracy(fix),
    // The time as well as the age, because the message may be sent or read much later.
    i18n.t('distress.sms.locatedAt', {
      age: formatAge(fix.timestampMs),
      time: formatDate(fix.timestampMs, 'time'),
    }),
    `https://maps.google.com/?q=${lat},${lng}`,
  ];
}

export function buildDistressMessage(fix: Fix | null, liveUrl: string | null = null): string {
  return [
    i18n.t('distress.sms.opening'),
    ...(fix ? describeFix(fix) : [i18n.t('distress.position.unavailable')]),
    ...(liveUrl ? [i18n.t('companion.distressLink'), liveUrl] : []),
  ].join('\n');
}
