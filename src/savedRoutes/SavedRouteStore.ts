import type { RouteDetail, RouteHazard } from '../api/generated/endpoints';
import type { Unsubscribe } from '../services/common';
import type { Device } from '../services/device';
import type { Bounds } from '../services/map';
import { getAccountDirectory } from '../utils/accountPaths';
import { getBounds } from '../utils/geo';
import { readJsonFiles } from '../utils/jsonFiles';

/** About 1 km, so that a rider who leaves the trail still has a map. */
const REGION_MARGIN_DEGREES = 0.01;

/** The stored form, version 1. */
export interface SavedRoute {
  formatVersion: 1;
  id: string;
  route: RouteDetail;
  /** As the server last listed them; null until it has. */
  hazards: RouteHazard[] | null;
  savedAt: string;
  /** Null until the map region is complete; 0 in a build with no map token. */
  mapSizeBytes: number | null;
}

function getRegionBounds(route: RouteDetail): Bounds {
  const bounds = getBounds(route.geometry.coordinates);
  if (!bounds) throw new Error(`Route ${route.id} has no coordinates`);
  return {
    west: bounds.west - REGION_MARGIN_DEGREES,
    south: bounds.south - REGION_MARGIN_DEGREES,
    east: bounds.east + REGION_MARGIN_DEGREES,
    north: bounds.north + REGION_MARGIN_DEGREES,
  };
}

function getDirectory(accountId: string): string {
  return `${getAccountDirectory(accountId)}/saved-routes`;
}

function getRegionId(accountId: string, routeId: string): string {
  return `${accountId}-${routeId}`;
}

/** Routes kept for riding with no signal: a file and a map region each, which nothing evicts. */
export class SavedRouteStore {
  private accountId: string | null = null;
  private savedRoutes: readonly SavedRoute[] = [];
  private readonly progressRatios = new Map<string, number>();
  private lastChange: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly device: Pick<Device, 'files' | 'offlineMaps'>) {}

  /** Newest first. */
  readonly getAll = (): readonly SavedRoute[] => this.savedRoutes;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  find(routeId: string | undefined): SavedRoute | undefined {
    return this.savedRoutes.find(({ id }) => id === routeId);
  }

  /** The downloaded share of a route's map, or null while it is not downloading. */
  getMapProgress(routeId: string): number | null {
    return this.progressRatios.get(routeId) ?? null;
  }

  async switchAccount(accountId: string | null): Promise<void> {
    if (accountId === this.accountId) return;
    this.accountId = accountId;
    this.setSavedRoutes([]);
    if (!accountId) return;
    const savedRoutes = await readJsonFiles<SavedRoute>(this.device.files, getDirectory(accountId));
    if (accountId === this.accountId) this.setSavedRoutes(savedRoutes);
  }

  /** Resolves once the track is on disk. The map downloads afterwards. */
  async save(route: RouteDetail): Promise<void> {
    const savedAt = new Date().toISOString();
    const fields = { id: route.id, route, hazards: null, savedAt, mapSizeBytes: null };
    await this.enqueueChange(() => this.write({ formatVersion: 1, ...fields }));
    void this.downloadMap(route.id);
  }

  /** Does nothing if the route is not saved. */
  update(routeId: string, changes: Partial<SavedRoute>): Promise<void> {
    return this.enqueueChange(async () => {
      const savedRoute = this.find(routeId);
      if (savedRoute) await this.write({ ...savedRoute, ...changes });
    });
  }

  /** Never rejects: after a failure `mapSizeBytes` stays null, and the track stays saved. */
  async downloadMap(routeId: string): Promise<void> {
    const { accountId } = this;
    const savedRoute = this.find(routeId);
    if (!accountId || !savedRoute || this.progressRatios.has(routeId)) return;
    const { offlineMaps } = this.device;
    const regionId = getRegionId(accountId, routeId);
    const reportProgress = (ratio: number) => {
      this.progressRatios.set(routeId, ratio);
      this.notifyListeners();
    };
    reportProgress(0);
    try {
      const bounds = getRegionBounds(savedRoute.route);
      const mapSizeBytes = await offlineMaps.downloadRegion(regionId, bounds, reportProgress);
      if (accountId === this.accountId) await this.update(routeId, { mapSizeBytes });
      const isStillSaved = accountId === this.accountId && this.find(routeId);
      if (!isStillSaved) await offlineMaps.deleteRegion(regionId);
    } catch (error) {
      console.warn(`Map region ${regionId} was not downloaded`, error);
    } finally {
      this.progressRatios.delete(routeId);
      this.notifyListeners();
    }
  }

  remove(routeId: string): Promise<void> {
    return this.enqueueChange(async () => {
      const { accountId } = this;
      if (!accountId || !this.find(routeId)) return;
      // The region goes first, because only the file records that it exists.
      await this.device.offlineMaps.deleteRegion(getRegionId(accountId, routeId));
      await this.device.files.remove(`${getDirectory(accountId)}/${routeId}.json`);
      this.setSavedRoutes(this.savedRoutes.filter(({ id }) => id !== routeId));
    });
  }

  /** Never rejects, so that a region that cannot be deleted does not block signing out. */
  async removeAll(): Promise<void> {
    await Promise.allSettled(this.savedRoutes.map(({ id }) => this.remove(id)));
  }

  /** Changes run one at a time, so that none overwrites another or restores a removed route. */
  private enqueueChange(change: () => Promise<void>): Promise<void> {
    const result = this.lastChange.then(change);
    this.lastChange = result.catch(() => undefined);
    return result;
  }

  private async write(savedRoute: SavedRoute): Promise<void> {
    const { accountId } = this;
    if (!accountId) throw new Error(`Saving route ${savedRoute.id} requires an account`);
    const path = `${getDirectory(accountId)}/${savedRoute.id}.json`;
    await this.device.files.writeText(path, JSON.stringify(savedRoute));
    if (accountId !== this.accountId) return;
    this.setSavedRoutes([savedRoute, ...this.savedRoutes.filter(({ id }) => id !== savedRoute.id)]);
  }

  private setSavedRoutes(savedRoutes: SavedRoute[]): void {
    this.savedRoutes = savedRoutes.sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt));
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
