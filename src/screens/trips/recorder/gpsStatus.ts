import type { Reception } from '../../../recording/Recorder';

const SIGNAL_TIMEOUT_MS = 20_000;

const STATUSES = {
  trusted: 'good',
  relocated: 'good',
  outOfOrder: 'good',
  inaccurate: 'weak',
  implausible: 'unreliable',
} as const;

export type GpsStatus = 'searching' | 'good' | 'weak' | 'unreliable';

export function getGpsStatus(reception: Reception | null, nowMs: number): GpsStatus {
  if (!reception || nowMs - reception.receivedAtMs > SIGNAL_TIMEOUT_MS) return 'searching';
  return STATUSES[reception.verdict];
}
