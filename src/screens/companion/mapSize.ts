import type { SavedRoute } from '../../savedRoutes/SavedRouteStore';
import { formatNumber, isolateLtr } from '../../utils/format';

export function formatMegabytes(sizeBytes: number): string {
  return isolateLtr(`${formatNumber(Math.max(0.1, sizeBytes / 1e6), 1)}\u00a0MB`);
}

/** Null when no route has a map. */
export function formatTotalMapSize(savedRoutes: readonly SavedRoute[]): string | null {
  const sizeBytes = savedRoutes.reduce((total, { mapSizeBytes }) => total + (mapSizeBytes ?? 0), 0);
  return sizeBytes > 0 ? formatMegabytes(sizeBytes) : null;
}
