import { getBounds, splitSegments } from '../utils/geo';
import type { Track } from '../utils/geo';

export const OUTLINE_SIZE = 100;
const MARGIN = 10;

/** An SVG path that centres `track` in a square of OUTLINE_SIZE, with one subpath per segment. */
export function buildOutlinePath(track: Track): string {
  const bounds = getBounds(track.geometry?.coordinates ?? []);
  if (!bounds) return '';
  const { west, south, east, north } = bounds;
  const center = { lng: (west + east) / 2, lat: (south + north) / 2 };
  const lngScale = Math.cos((center.lat * Math.PI) / 180);
  const span = Math.max((east - west) * lngScale, north - south) || 1;
  const scale = (OUTLINE_SIZE - 2 * MARGIN) / span;

  const projectPosition = ([lng = 0, lat = 0]: number[]) => {
    const x = OUTLINE_SIZE / 2 + (lng - center.lng) * lngScale * scale;
    const y = OUTLINE_SIZE / 2 - (lat - center.lat) * scale;
    return `${Math.round(x)} ${Math.round(y)}`;
  };
  return splitSegments(track)
    .map((segment) => {
      // Thousands of fixes round to a few hundred distinct points.
      const points = segment.map(projectPosition);
      return `M${points.filter((point, index) => point !== points[index - 1]).join('L')}`;
    })
    .join('');
}
