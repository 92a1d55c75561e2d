import type { Bounds, MapProps } from './map';

/** About 450 m, so that the bounds of a single point still show its surroundings. */
const MIN_SPAN_DEGREES = 0.004;
const FIT_MARGIN = 32;

export const CAMERA_ANIMATION_MS = 400;
/** Zoom levels that a tap on a cluster adds. */
export const CLUSTER_ZOOM_STEP = 2;
export const MIN_ZOOM = 5;
export const MAX_ZOOM = 18;

export function expandToMinimumSpan({ west, south, east, north }: Bounds): Bounds {
  const lngMargin = Math.max(0, MIN_SPAN_DEGREES - (east - west)) / 2;
  const latMargin = Math.max(0, MIN_SPAN_DEGREES - (north - south)) / 2;
  return {
    west: west - lngMargin,
    south: south - latMargin,
    east: east + lngMargin,
    north: north + latMargin,
  };
}

/** The distance in points between each edge of the map and what the camera frames. */
export function getCameraPadding(insets: MapProps['insets']) {
  return {
    top: (insets?.top ?? 0) + FIT_MARGIN,
    bottom: (insets?.bottom ?? 0) + FIT_MARGIN,
    horizontal: FIT_MARGIN,
  };
}
