import { offlineManager, OfflinePackDownloadState } from '@rnmapbox/maps';

import type { Bounds, OfflineMapService } from '../map';
import { initializeMapbox } from './mapbox';
import { PACK_STYLE_URL } from './views/map/basemap';

// Mapbox stores tiles in packs of zoom 0-5, 6-10, 11-14 and 15-16, and a map scales up the last.
const PACK_ZOOM_RANGE = { minZoom: 6, maxZoom: 14 };

/** The SDK waits for a lost connection without reporting an error. */
const STALL_TIMEOUT_MS = 60_000;

function downloadPack(name: string, bounds: Bounds, onProgress: (ratio: number) => void) {
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<number>((resolve, reject) => {
    function restartStallTimer() {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(
        () => reject(new Error(`Pack ${name} made no progress for ${STALL_TIMEOUT_MS} ms`)),
        STALL_TIMEOUT_MS,
      );
    }
    restartStallTimer();
    const { west, south, east, north } = bounds;
    const corners: [number[], number[]] = [
      [east, north],
      [west, south],
    ];
    offlineManager
      .createPack(
        { name, styleURL: PACK_STYLE_URL, bounds: corners, ...PACK_ZOOM_RANGE },
        (_pack, { state, percentage, completedResourceSize }) => {
          restartStallTimer();
          // `percentage` is null or NaN until the SDK has counted the resources.
          onProgress((percentage || 0) / 100);
          if (state === OfflinePackDownloadState.Complete) resolve(completedResourceSize);
        },
        (_pack, { message }) => reject(new Error(`Pack ${name} failed: ${message}`)),
      )
      .catch(reject);
  }).finally(() => {
    clearTimeout(stallTimer);
    offlineManager.unsubscribe(name);
  });
}

export function createOfflineMaps(accessToken: string | null): OfflineMapService {
  return {
    async downloadRegion(id, bounds, onProgress) {
      if (!accessToken) return 0;
      await initializeMapbox(accessToken);
      // createPack rejects a name that exists.
      await offlineManager.deletePack(id);
      try {
        return await downloadPack(id, bounds, onProgress);
      } catch (error) {
        await offlineManager.deletePack(id);
        throw error;
      }
    },

    async deleteRegion(id) {
      if (!accessToken) return;
      await initializeMapbox(accessToken);
      await offlineManager.deletePack(id);
    },
  };
}
