import type { LatLng, Position } from '../services/map';
import { getDistanceM, toLatLng } from '../utils/geo';

/** A little more than the 100 m within which the server lists the hazards of a route. */
const MAX_MATCH_DISTANCE_M = 110;

const METRES_PER_DEGREE = 111_195;
/** Bounds the number of edges in a cell, however dense the route's points are. */
const MIN_EDGE_LENGTH_M = 10;
const MAX_EDGE_LENGTH_M = 80;
/** Every edge within the match distance then has its midpoint in a neighbouring cell. */
const CELL_SIZE_M = MAX_MATCH_DISTANCE_M + MAX_EDGE_LENGTH_M / 2;

/** The point of one edge that is nearest to a position. */
export interface RouteMatch {
  /** From the start of the route. */
  alongM: number;
  /** From the position. */
  offsetM: number;
}

interface Vertex {
  x: number;
  y: number;
  alongM: number;
}

function interpolate(from: Vertex, to: Vertex, ratio: number): Vertex {
  return {
    x: from.x + (to.x - from.x) * ratio,
    y: from.y + (to.y - from.y) * ratio,
    alongM: from.alongM + (to.alongM - from.alongM) * ratio,
  };
}

function getCellKey(x: number, y: number): string {
  return `${Math.floor(x / CELL_SIZE_M)},${Math.floor(y / CELL_SIZE_M)}`;
}

/** A grid over a route's edges, so that a look-up does not depend on the route's length. */
export class RouteIndex {
  /** The gaps between segments are not counted. */
  readonly lengthM: number;
  private readonly cells = new Map<string, [Vertex, Vertex][]>();
  private readonly metresPerDegreeOfLongitude: number;

  constructor(segments: Position[][]) {
    const { lat } = toLatLng(segments[0]?.[0] ?? []);
    this.metresPerDegreeOfLongitude = METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
    let alongM = 0;
    for (const points of segments.map((segment) => segment.map(toLatLng))) {
      let edgeStart: Vertex | undefined;
      for (const [index, point] of points.entries()) {
        alongM += getDistanceM(points[index - 1] ?? point, point);
        const vertex = { ...this.project(point), alongM };
        const isLast = index === points.length - 1;
        if (edgeStart && !isLast && alongM - edgeStart.alongM < MIN_EDGE_LENGTH_M) continue;
        if (edgeStart) this.addEdge(edgeStart, vertex);
        edgeStart = vertex;
      }
    }
    this.lengthM = alongM;
  }

  /** Nearest first. A route that passes `point` twice has matches on both passes. */
  findMatches(point: LatLng): RouteMatch[] {
    const { x, y } = this.project(point);
    const shifts = [-CELL_SIZE_M, 0, CELL_SIZE_M];
    return shifts
      .flatMap((dx) => shifts.flatMap((dy) => this.cells.get(getCellKey(x + dx, y + dy)) ?? []))
      .map(([from, to]) => {
        const [dx, dy] = [to.x - from.x, to.y - from.y];
        const ratio = ((x - from.x) * dx + (y - from.y) * dy) / (dx ** 2 + dy ** 2 || 1);
        const nearest = interpolate(from, to, Math.min(1, Math.max(0, ratio)));
        return { alongM: nearest.alongM, offsetM: Math.hypot(x - nearest.x, y - nearest.y) };
      })
      .filter(({ offsetM }) => offsetM <= MAX_MATCH_DISTANCE_M)
      .sort((a, b) => a.offsetM - b.offsetM);
  }

  private project({ lat, lng }: LatLng): { x: number; y: number } {
    return { x: lng * this.metresPerDegreeOfLongitude, y: lat * METRES_PER_DEGREE };
  }

  private addEdge(from: Vertex, to: Vertex): void {
    const partCount = Math.ceil((to.alongM - from.alongM) / MAX_EDGE_LENGTH_M);
    for (let index = 0; index < partCount; index += 1) {
      const { x, y } = interpolate(from, to, (index + 0.5) / partCount);
      const edges = this.cells.get(getCellKey(x, y)) ?? [];
      edges.push([
        interpolate(from, to, index / partCount),
        interpolate(from, to, (index + 1) / partCount),
      ]);
      this.cells.set(getCellKey(x, y), edges);
    }
  }
}
