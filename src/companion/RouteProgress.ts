import type { LatLng } from '../services/map';
import { getDistanceM } from '../utils/geo';
import type { RouteMatch } from './RouteIndex';

const MIN_STEP_M = 20;
/** Matches that are this much farther than the nearest one are not considered. */
const OFFSET_TOLERANCE_M = 35;
const MAX_MATCH_COUNT = 24;
/** Matches that lie within this length of route belong to one pass. */
const MAX_PASS_LENGTH_M = 300;
/** A rider who joins a loop this near its start is at its start. */
const START_AREA_M = 75;

// Costs are in metres. Each metre ridden in a hypothesis's direction earns one back, so noise,
// which moves both ways, cancels out.
/** The direction changes after riding back half of this. */
const TURN_COST = 160;
const JUMP_COST_PER_METRE = 3;
const OFFSET_COST_PER_METRE = 2;
/** Until the rider moves, the direction with more route ahead wins. */
const COMPLETED_ROUTE_COST = 60;
/** Higher, so that riding up to a loop's start does not count as finishing it. */
const COMPLETED_LOOP_COST = 400;

export interface RoutePosition {
  /** From the start of the route. */
  alongM: number;
  direction: 1 | -1;
  remainingM: number;
}

interface Hypothesis {
  /** From `originM`. */
  progressM: number;
  direction: 1 | -1;
  cost: number;
}

/**
 * Finds where on a route the rider is, and which way they ride. The nearest point is ambiguous
 * where a route crosses or retraces itself, so this keeps the cheapest history that ends at each
 * nearby point in each direction (the Viterbi algorithm).
 */
export class RouteProgress {
  /** Null until the rider first reaches the route. */
  position: RoutePosition | null = null;
  private hypotheses: Hypothesis[] = [];
  private lastPoint: LatLng | null = null;
  /** A loop starts and ends wherever the rider joined it. */
  private originM = 0;

  constructor(
    private readonly lengthM: number,
    private readonly isLoop: boolean,
  ) {}

  /** `allMatches` are those of `point`, nearest first. */
  advance(point: LatLng, allMatches: RouteMatch[]): void {
    const movedM = this.lastPoint ? getDistanceM(this.lastPoint, point) : Infinity;
    const [nearest] = allMatches;
    if (!nearest || movedM < MIN_STEP_M) return;
    const matches = allMatches
      .filter(({ offsetM }) => offsetM <= nearest.offsetM + OFFSET_TOLERANCE_M)
      .slice(0, MAX_MATCH_COUNT);
    if (!this.lastPoint && this.isLoop) {
      const isOnePass = matches.every(
        ({ alongM }) => Math.abs(alongM - nearest.alongM) < MAX_PASS_LENGTH_M,
      );
      const isAtStart = Math.min(nearest.alongM, this.lengthM - nearest.alongM) < START_AREA_M;
      if (isOnePass && !isAtStart) this.originM = nearest.alongM;
    }
    const progresses = matches.map(({ alongM, offsetM }) => ({
      progressM: alongM - this.originM + (alongM < this.originM ? this.lengthM : 0),
      offsetM,
    }));
    // The point at which a loop is joined is also its end.
    if (!this.lastPoint && this.originM > 0) {
      progresses.push({ progressM: this.lengthM, offsetM: nearest.offsetM });
    }
    this.hypotheses = progresses.flatMap(({ progressM, offsetM }) =>
      ([1, -1] as const).map((direction) => ({
        progressM,
        direction,
        cost: this.getHistoryCost(progressM, direction, movedM) + offsetM * OFFSET_COST_PER_METRE,
      })),
    );
    this.lastPoint = point;

    const { progressM, direction } = this.hypotheses.reduce((a, b) => (b.cost < a.cost ? b : a));
    const alongM = progressM + this.originM;
    this.position = {
      alongM: alongM > this.lengthM ? alongM - this.lengthM : alongM,
      direction,
      remainingM: this.getRemainingM(progressM, direction),
    };
  }

  private getRemainingM(progressM: number, direction: 1 | -1): number {
    return Math.max(0, direction === 1 ? this.lengthM - progressM : progressM);
  }

  private getHistoryCost(progressM: number, direction: 1 | -1, movedM: number): number {
    if (!this.lastPoint) {
      const completedCost = this.isLoop ? COMPLETED_LOOP_COST : COMPLETED_ROUTE_COST;
      return completedCost * (1 - this.getRemainingM(progressM, direction) / this.lengthM);
    }
    const costs = this.hypotheses.map((previous) => {
      const advanceM = (progressM - previous.progressM) * direction;
      const jumpCost = Math.max(0, Math.abs(advanceM) - movedM) * JUMP_COST_PER_METRE;
      const turnCost = previous.direction === direction ? 0 : TURN_COST;
      return previous.cost - advanceM + jumpCost + turnCost;
    });
    return Math.min(...costs);
  }
}
