import type { Position } from '../services/map';

const MAX_TAIL_POINT_COUNT = 32;
const MAX_HISTORY_POINT_COUNT = 2_000;

function dropAlternatePoints(segment: Position[]): Position[] {
  return segment.filter((_, index) => index % 2 === 0 || index === segment.length - 1);
}

/**
 * The track as the live map draws it, in two immutable parts of bounded size. A point replaces only
 * `tail`, so the map receives `history` once per MAX_TAIL_POINT_COUNT points.
 */
export class DisplayLine {
  history: Position[][] = [];
  tail: Position[] = [];
  private historyPointCount = 0;
  private halvingCount = 0;
  private continuesHistory = false;

  addPoint(position: Position): void {
    this.tail = [...this.tail, position];
    if (this.tail.length < MAX_TAIL_POINT_COUNT) return;
    this.moveTailToHistory();
    this.tail = [position];
    this.continuesHistory = true;
  }

  endSegment(): void {
    if (this.tail.length > 1) this.moveTailToHistory();
    this.tail = [];
    this.continuesHistory = false;
  }

  private moveTailToHistory(): void {
    let points = this.tail;
    for (let count = 0; count < this.halvingCount; count++) points = dropAlternatePoints(points);
    const history = [...this.history];
    const continued = this.continuesHistory ? history.pop() : undefined;
    this.history = [...history, continued ? continued.concat(points.slice(1)) : points];
    this.historyPointCount += points.length;
    if (this.historyPointCount <= MAX_HISTORY_POINT_COUNT) return;
    this.history = this.history.map(dropAlternatePoints);
    this.historyPointCount /= 2;
    this.halvingCount += 1;
  }
}
