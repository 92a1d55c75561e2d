import { ISRAEL_BOUNDS } from '../../config/map';
import type { LatLng, MapCamera } from '../../services/map';

const PIN_ZOOM = 14;
/** About 1 m. */
const PIN_DECIMALS = 5;

export function getPinCamera(position: LatLng | null): MapCamera {
  return position ? { center: position, zoom: PIN_ZOOM } : { bounds: ISRAEL_BOUNDS };
}

export function roundPinPosition({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(PIN_DECIMALS)), lng: Number(lng.toFixed(PIN_DECIMALS)) };
}
