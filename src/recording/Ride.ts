import type { Fix } from '../services/location';
import type { Position } from '../services/map';
import { getDistanceM, toLatLng } from '../utils/geo';
import { DisplayLine } from './DisplayLine';

/** `interrupted` was recording when the process died; `stopped` waits to be saved or discarded. */
export type RideStatus = 'recording' | 'paused' | 'interrupted' | 'stopped';

export interface StartRecord {
  type: 'start';
  formatVersion: 1;
  atMs: number;
  rideId: string;
  routeId: string | null;
}

/** One line of the ride log. `atMs` is the phone's clock, which can differ from a fix's time. */
export type RideRecord = { atMs: number } & (
  | { type: 'status'; status: RideStatus }
  | { type: 'point'; fix: Fix }
  | { type: 'route'; routeId: string | null }
  | { type: 'segmentEnd' | 'heartbeat' }
);

/** An immutable view of a ride, whose size does not grow with the ride. */
export interface RideSummary {
  /** Becomes the id of the trip. */
  id: string;
  routeId: string | null;
  status: RideStatus;
  startedAtMs: number;
  /** The last instant at which the ride is known to have been recording. */
  lastActiveAtMs: number;
  /** Riding time up to `lastActiveAtMs`. */
  durationMs: number;
  distanceM: number;
  speedMps: number;
  lastPointAtMs: number;
  lineHistory: Position[][];
  lineTail: Position[];
}

const SPEED_TIMEOUT_MS = 15_000;

export function getDurationS(ride: RideSummary, nowMs: number): number {
  const runningMs = ride.status === 'recording' ? Math.max(0, nowMs - ride.lastActiveAtMs) : 0;
  return Math.floor((ride.durationMs + runningMs) / 1000);
}

/** A rider at rest adds no points, so the last speed expires. */
export function getSpeedMps(ride: RideSummary, nowMs: number): number {
  const isMoving = ride.status === 'recording' && nowMs - ride.lastPointAtMs < SPEED_TIMEOUT_MS;
  return isMoving ? ride.speedMps : 0;
}

/** Rounded as the server stores it, so that both compute the same distance. */
function toPosition({ lat, lng, altitudeM }: Fix): Position {
  const position = [Number(lng.toFixed(6)), Number(lat.toFixed(6))];
  return altitudeM === null ? position : [...position, Number(altitudeM.toFixed(1))];
}

/** The state that a ride's records produce. Recording and restoring apply the same records. */
export class Ride {
  summary: RideSummary;
  /** The last point of the open segment. */
  lastPoint: Fix | null = null;
  private readonly segments: Position[][] = [];
  private readonly line = new DisplayLine();

  constructor({ rideId, routeId, atMs }: StartRecord) {
    this.summary = {
      id: rideId,
      routeId,
      status: 'recording',
      startedAtMs: atMs,
      lastActiveAtMs: atMs,
      durationMs: 0,
      distanceM: 0,
      speedMps: 0,
      lastPointAtMs: atMs,
      lineHistory: [],
      lineTail: [],
    };
  }

  /** A segment of one point has no length, and may be a false position. */
  getSegments(): Position[][] {
    return this.segments.filter((segment) => segment.length > 1);
  }

  applyRecord(record: RideRecord): void {
    const next = { ...this.summary };
    if (next.status === 'recording') {
      // The user or the network can set the clock back.
      next.durationMs += Math.max(0, record.atMs - next.lastActiveAtMs);
      next.lastActiveAtMs = record.atMs;
    }
    if (record.type === 'route') next.routeId = record.routeId;
    if (record.type === 'status') next.status = record.status;
    if (next.status === 'recording') next.lastActiveAtMs = record.atMs;
    if (record.type === 'status' || record.type === 'segmentEnd') {
      this.lastPoint = null;
      this.line.endSegment();
      next.speedMps = 0;
    }
    if (record.type === 'point') {
      const { distanceM, speedMps } = this.addPoint(record.fix);
      next.distanceM += distanceM;
      next.speedMps = speedMps;
      next.lastPointAtMs = record.atMs;
    }
    next.lineHistory = this.line.history;
    next.lineTail = this.line.tail;
    this.summary = next;
  }

  private addPoint(fix: Fix): { distanceM: number; speedMps: number } {
    const previous = this.lastPoint;
    const position = toPosition(fix);
    if (!previous) this.segments.push([]);
    this.segments.at(-1)?.push(position);
    this.line.addPoint(position);
    this.lastPoint = fix;
    if (!previous) return { distanceM: 0, speedMps: 0 };
    const distanceM = getDistanceM(toLatLng(toPosition(previous)), toLatLng(position));
    return { distanceM, speedMps: (distanceM * 1000) / (fix.timestampMs - previous.timestampMs) };
  }
}
