import type { LiveTrackPoint } from '../api/generated/endpoints';
import type { Position } from '../services/map';
import { toLatLng } from '../utils/geo';

/** The server's limit. */
const MAX_BATCH_POINT_COUNT = 1000;

export function countPoints(segments: Position[][]): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}

/** The next batch of a track, whose points are indexed across its segments. */
export function sliceTrack(segments: Position[][], startIndex: number): LiveTrackPoint[] {
  const points: LiveTrackPoint[] = [];
  let segmentStartIndex = 0;
  for (const segment of segments) {
    const offset = Math.max(0, startIndex - segmentStartIndex);
    const positions = segment.slice(offset, offset + MAX_BATCH_POINT_COUNT - points.length);
    positions.forEach((position, index) =>
      points.push({ ...toLatLng(position), isSegmentStart: offset + index === 0 }),
    );
    segmentStartIndex += segment.length;
  }
  return points;
}
