import type { LatLng, MapProps, MapViewport } from '../../../map';
import { expandToMinimumSpan, getCameraPadding } from '../../../mapCamera';

/** The width of the world at zoom 0, in points, as in Mapbox. */
const WORLD_SIZE = 512;

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  /** Returns the point's distances from the view's top left corner. */
  project(point: LatLng): { x: number; y: number };
  unproject(x: number, y: number): LatLng;
  viewport: MapViewport;
}

/** Web Mercator, with the world as the unit square. */
function projectToWorld({ lat, lng }: LatLng) {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lng + 180) / 360, y: 0.5 - mercatorY / (2 * Math.PI) };
}

function unprojectFromWorld(x: number, y: number): LatLng {
  const lat = (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
  return { lat, lng: x * 360 - 180 };
}

function frameCamera(camera: MapProps['camera'], area: Size) {
  if ('center' in camera) {
    return { ...projectToWorld(camera.center), scale: WORLD_SIZE * 2 ** camera.zoom };
  }
  const { west, south, east, north } = expandToMinimumSpan(camera.bounds);
  const min = projectToWorld({ lat: north, lng: west });
  const max = projectToWorld({ lat: south, lng: east });
  const scale = Math.min(area.width / (max.x - min.x), area.height / (max.y - min.y));
  return { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2, scale };
}

export function createProjection(
  { camera, insets }: Pick<MapProps, 'camera' | 'insets'>,
  size: Size,
): Projection {
  const { top, bottom, horizontal } = getCameraPadding(insets);
  const area = {
    width: Math.max(1, size.width - 2 * horizontal),
    height: Math.max(1, size.height - top - bottom),
  };
  const { x, y, scale } = frameCamera(camera, area);
  const originX = x - size.width / 2 / scale;
  const originY = y - (top + area.height / 2) / scale;
  const { lat: north, lng: west } = unprojectFromWorld(originX, originY);
  const { lat: south, lng: east } = unprojectFromWorld(
    originX + size.width / scale,
    originY + size.height / scale,
  );
  return {
    project(point) {
      const world = projectToWorld(point);
      return { x: (world.x - originX) * scale, y: (world.y - originY) * scale };
    },
    unproject: (viewX, viewY) =>
      unprojectFromWorld(originX + viewX / scale, originY + viewY / scale),
    viewport: {
      center: unprojectFromWorld(x, y),
      bounds: { west, south, east, north },
      zoom: Math.log2(scale / WORLD_SIZE),
      isUserGesture: false,
    },
  };
}
