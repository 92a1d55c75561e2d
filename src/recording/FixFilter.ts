import type { Fix } from '../services/location';
import { getDistanceM } from '../utils/geo';
import { isPlausibleFix } from './plausibility';

const MAX_ACCURACY_M = 50;

const SAMPLE_INTERVAL_MS = 5_000;
const SAMPLE_DISTANCE_M = 10;
/** A receiver at rest drifts this far whatever accuracy it reports. */
const MIN_NOISE_RADIUS_M = 4;

/** Elapsed time alone never makes a jump longer than this plausible. */
const LONG_JUMP_M = 2_000;
const RELOCATION_DISTANCE_M = 100;
const RELOCATION_DURATION_MS = 30_000;

/** `relocated` is trusted, but no line may join it to the previous trusted fix. */
export type FixVerdict = 'trusted' | 'relocated' | 'inaccurate' | 'implausible' | 'outOfOrder';

/** Decides which fixes of a stream are the rider's real position. */
export class FixFilter {
  private trustedFix: Fix | null = null;
  /** The first of the consecutive fixes that contradict `trustedFix`. */
  private jumpFix: Fix | null = null;

  get lastTrustedFix(): Fix | null {
    return this.trustedFix;
  }

  classifyFix(fix: Fix): FixVerdict {
    if (!isPlausibleFix(fix)) return 'implausible';
    if (!(fix.accuracyM <= MAX_ACCURACY_M)) return 'inaccurate';
    const previous = this.trustedFix;
    if (previous && fix.timestampMs <= previous.timestampMs) return 'outOfOrder';

    const continuesLongJump = previous && this.jumpFix && getDistanceM(previous, fix) > LONG_JUMP_M;
    const isContinuous = !continuesLongJump && isPlausibleFix(fix, previous);
    if (!isContinuous && !this.confirmRelocation(fix)) return 'implausible';
    this.trustedFix = fix;
    this.jumpFix = null;
    return isContinuous ? 'trusted' : 'relocated';
  }

  /** Fixes that keep moving plausibly after a jump show that the earlier position was the error. */
  private confirmRelocation(fix: Fix): boolean {
    if (!this.jumpFix || !isPlausibleFix(fix, this.jumpFix)) this.jumpFix = fix;
    return (
      getDistanceM(this.jumpFix, fix) >= RELOCATION_DISTANCE_M &&
      fix.timestampMs - this.jumpFix.timestampMs >= RELOCATION_DURATION_MS
    );
  }
}

/** One point every 5 s or 10 m, provided that the displacement exceeds the measurement noise. */
export function isSampleDue(fix: Fix, lastPoint: Fix | null): boolean {
  if (!lastPoint) return true;
  const distanceM = getDistanceM(lastPoint, fix);
  if (distanceM < Math.max(MIN_NOISE_RADIUS_M, fix.accuracyM, lastPoint.accuracyM)) return false;
  return (
    distanceM >= SAMPLE_DISTANCE_M || fix.timestampMs - lastPoint.timestampMs >= SAMPLE_INTERVAL_MS
  );
}
