import { i18n } from '../i18n';
import { formatDistance } from '../utils/format';
import type { RouteAlert } from './RouteFollower';

/** For both the notification and the recorder's banner. */
export function describeRouteAlert(alert: RouteAlert): { title: string; message: string } {
  if (alert.type === 'offRoute') {
    return {
      title: i18n.t('companion.route.offRoute'),
      message: i18n.t('companion.route.offRouteMessage'),
    };
  }
  const distance = formatDistance(Math.max(1, Math.round(alert.distanceM / 10)) / 100);
  return {
    title: i18n.t('companion.route.hazardAhead', { distance }),
    message: i18n.t(`hazards.categories.${alert.hazard.category}`),
  };
}
