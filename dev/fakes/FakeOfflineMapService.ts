import type { Bounds, OfflineMapService } from '../../src/services/map';

export class FakeOfflineMapService implements OfflineMapService {
  /** Set it to 0 for a build with no map token. */
  regionSizeBytes = 4_000_000;
  failsDownloads = false;
  readonly regions = new Map<string, Bounds>();

  async downloadRegion(id: string, bounds: Bounds, onProgress: (ratio: number) => void) {
    if (this.failsDownloads) throw new Error(`Download of region ${id} failed`);
    this.regions.set(id, bounds);
    onProgress(1);
    return this.regionSizeBytes;
  }

  async deleteRegion(id: string): Promise<void> {
    this.regions.delete(id);
  }
}
