import type { RouteHazard } from '../api/generated/endpoints';
import type { LatLng, Position } from '../services/map';
import { getDistanceM, toLatLng } from '../utils/geo';
import { RouteIndex } from './RouteIndex';
import { RouteProgress } from './RouteProgress';

const OFF_ROUTE_DISTANCE_M = 75;
const OFF_ROUTE_DURATION_MS = 30_000;
/** Nearer than the alert's distance, so that noise at that boundary cannot repeat the alert. */
const RETURN_DISTANCE_M = 50;
const RETURN_DURATION_MS = 10_000;
const HAZARD_WARNING_DISTANCE_M = 200;
/** A hazard lies on every pass that is at most this much farther from it than the nearest. */
const HAZARD_OFFSET_TOLERANCE_M = 10;

export type FollowedHazard = Pick<RouteHazard, 'id' | 'category' | 'lat' | 'lng'>;

export interface HazardAhead {
  hazard: FollowedHazard;
  distanceM: number;
}

export interface FollowStatus {
  /** Null until the rider first reaches the route. */
  remainingM: number | null;
  isOffRoute: boolean;
  hazardAhead: HazardAhead | null;
}

export type RouteAlert = { type: 'offRoute' } | ({ type: 'hazard' } & HazardAhead);

function getBucket(alongM: number): number {
  return Math.floor(alongM / HAZARD_WARNING_DISTANCE_M);
}

/** Turns a ride's fixes into progress and alerts. The work per fix is bounded. */
export class RouteFollower {
  private readonly index: RouteIndex;
  private readonly progress: RouteProgress;
  private readonly isLoop: boolean;
  private readonly hazardsByBucket = new Map<
    number,
    { hazard: FollowedHazard; alongM: number }[]
  >();
  private readonly warnedHazardIds = new Set<string>();
  private isOffRoute = false;
  /** Since when the fixes have contradicted `isOffRoute`. */
  private changingSinceMs: number | null = null;
  private wasChanging = false;

  constructor(segments: Position[][]) {
    this.index = new RouteIndex(segments);
    const start = toLatLng(segments[0]?.[0] ?? []);
    const end = toLatLng(segments.at(-1)?.at(-1) ?? []);
    this.isLoop = getDistanceM(start, end) <= OFF_ROUTE_DISTANCE_M;
    this.progress = new RouteProgress(this.index.lengthM, this.isLoop);
  }

  getStatus(): FollowStatus {
    return {
      remainingM: this.progress.position?.remainingM ?? null,
      isOffRoute: this.isOffRoute,
      hazardAhead: this.isOffRoute ? null : (this.findHazardsAhead()[0] ?? null),
    };
  }

  setHazards(hazards: FollowedHazard[]): void {
    this.hazardsByBucket.clear();
    for (const hazard of hazards) {
      const matches = this.index.findMatches(hazard);
      const maxOffsetM = (matches[0]?.offsetM ?? 0) + HAZARD_OFFSET_TOLERANCE_M;
      const passesM: number[] = [];
      for (const { alongM, offsetM } of matches) {
        const isKnownPass = passesM.some(
          (passM) => Math.abs(passM - alongM) < OFF_ROUTE_DISTANCE_M,
        );
        if (offsetM <= maxOffsetM && !isKnownPass) passesM.push(alongM);
      }
      // On a loop, a hazard just after the start is ahead of a rider just before the end.
      const shiftsM = this.isLoop ? [-this.index.lengthM, 0, this.index.lengthM] : [0];
      for (const alongM of passesM.flatMap((passM) => shiftsM.map((shiftM) => passM + shiftM))) {
        const entries = this.hazardsByBucket.get(getBucket(alongM)) ?? [];
        this.hazardsByBucket.set(getBucket(alongM), [...entries, { hazard, alongM }]);
      }
    }
  }

  /** Catches up with a track that was recorded earlier, without raising its alerts. */
  replayTrack(segments: Position[][]): void {
    for (const position of segments.flat()) {
      this.advance(toLatLng(position));
      this.takeHazardAlerts();
    }
  }

  addFix(fix: LatLng & { timestampMs: number }): RouteAlert[] {
    const offsetM = this.advance(fix);
    const hasLeft = this.updateOffRoute(offsetM, fix.timestampMs);
    return hasLeft ? [{ type: 'offRoute' }] : this.takeHazardAlerts();
  }

  /** Time that is spent in a pause does not count towards an alert. */
  resetTimer(): void {
    this.changingSinceMs = null;
  }

  /** Returns the distance from the route. */
  private advance(point: LatLng): number {
    const matches = this.index.findMatches(point);
    const offsetM = matches[0]?.offsetM ?? Infinity;
    if (offsetM <= OFF_ROUTE_DISTANCE_M) this.progress.advance(point, matches);
    return offsetM;
  }

  /** Returns whether the rider has just been found off the route. */
  private updateOffRoute(offsetM: number, timestampMs: number): boolean {
    // Before the route's start and after its end, distance from it raises no alert.
    const isFollowing = (this.progress.position?.remainingM ?? 0) > OFF_ROUTE_DISTANCE_M;
    const isChanging = this.isOffRoute
      ? offsetM <= RETURN_DISTANCE_M
      : isFollowing && offsetM > OFF_ROUTE_DISTANCE_M;
    // One contrary fix is noise; two in a row restart the timer.
    if (!isChanging && !this.wasChanging) this.changingSinceMs = null;
    this.wasChanging = isChanging;
    if (!isChanging) return false;
    this.changingSinceMs ??= timestampMs;
    const durationMs = this.isOffRoute ? RETURN_DURATION_MS : OFF_ROUTE_DURATION_MS;
    if (timestampMs - this.changingSinceMs < durationMs) return false;
    this.changingSinceMs = null;
    this.isOffRoute = !this.isOffRoute;
    return this.isOffRoute;
  }

  /** Nearest first. */
  private findHazardsAhead(): HazardAhead[] {
    if (!this.progress.position) return [];
    const { alongM, direction, remainingM } = this.progress.position;
    const maxDistanceM = Math.min(HAZARD_WARNING_DISTANCE_M, remainingM);
    return [getBucket(alongM), getBucket(alongM) + direction]
      .flatMap((bucket) => this.hazardsByBucket.get(bucket) ?? [])
      .map((entry) => ({ hazard: entry.hazard, distanceM: (entry.alongM - alongM) * direction }))
      .filter(({ distanceM }) => distanceM >= 0 && distanceM <= maxDistanceM)
      .sort((a, b) => a.distanceM - b.distanceM);
  }

  private takeHazardAlerts(): RouteAlert[] {
    return this.findHazardsAhead().flatMap((ahead): RouteAlert[] => {
      if (this.warnedHazardIds.has(ahead.hazard.id)) return [];
      this.warnedHazardIds.add(ahead.hazard.id);
      return [{ type: 'hazard', ...ahead }];
    });
  }
}
