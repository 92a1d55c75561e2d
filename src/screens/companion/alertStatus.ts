import type { LiveRideState } from '../../api/generated/endpoints';
import { getAlertTimeMs } from '../../companion/returnTime';

export const ALERT_STYLES = {
  armed: { tone: 'green', icon: 'shield-checkmark' },
  late: { tone: 'amber', icon: 'alarm' },
  raised: { tone: 'red', icon: 'alert-circle' },
  unreachable: { tone: 'red', icon: 'alert-circle' },
} as const;

export type AlertStatus = keyof typeof ALERT_STYLES;

/** The clock also decides, because the server raises the alert while the phone has no signal. */
export function getAlertStatus(ride: LiveRideState, returnAt: string, nowMs: number): AlertStatus {
  if (ride.reachableContactCount === 0 && !ride.alertUrl) return 'unreachable';
  if (ride.alertUrl || nowMs >= getAlertTimeMs(returnAt)) return 'raised';
  return nowMs >= Date.parse(returnAt) ? 'late' : 'armed';
}
