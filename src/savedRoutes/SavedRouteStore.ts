import type { RouteDetail, RouteHazard } from '../api/generated/endpoints';
import type { Device } from '../services/device';
import type { Bounds } from '../services/map';
import { getAccountDirectory } from '../utils/accountPaths';
import { getBounds } from '../utils/geo';
import { readJsonFiles } from '../utils/jsonFiles';
import { Observable } from '../utils/Observable';
import { SerialQueue } from '../utils/SerialQueue';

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

interface SavedRoutesState {
  /** Newest first. */
  savedRoutes: readonly SavedRoute[];
  /** By route id, for the maps that are downloading. */
  progressRatios: Readonly<Record<string, number | null>>;
}

/** Routes kept for riding with no signal: a file and a map region each, which nothing evicts. */
export class SavedRouteStore extends Observable<SavedRoutesState> {
  private accountId: string | null = null;
  /** Changes run one at a time, so that none overwrites another or restores a removed route. */
  private readonly changeQueue = new SerialQueue();

  constructor(private readonly device: Pick<Device, 'files' | 'offlineMaps'>) {
    super({ savedRoutes: [], progressRatios: {} });
  }

  readonly getAll = (): readonly SavedRoute[] => this.state.savedRoutes;

  find(routeId: string | undefined): SavedRoute | undefined {
    return this.getAll().find(({ id }) => id === routeId);
  }

  /** The downloaded share of a route's map, or null while it is not downloading. */
  getMapProgress(routeId: string): number | null {
    return this.state.progressRatios[routeId] ?? null;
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
    await this.changeQueue.runTask(() => this.write({ formatVersion: 1, ...fields }));
    void this.downloadMap(route.id);
  }

  /** Does nothing if the route is not saved. */
  update(routeId: string, changes: Partial<SavedRoute>): Promise<void> {
    return this.changeQueue.runTask(async () => {
      const savedRoute = this.find(routeId);
      if (savedRoute) await this.write({ ...savedRoute, ...changes });
    });
  }

  /** Never rejects: after a failure `mapSizeBytes` stays null, and the track stays saved. */
  async downloadMap(routeId: string): Promise<void> {
    const { accountId } = this;
    const savedRoute = this.find(routeId);
    if (!accountId || !savedRoute || this.getMapProgress(routeId) !== null) return;
    const { offlineMaps } = this.device;
    const regionId = getRegionId(accountId, routeId);
    const reportProgress = (ratio: number) => this.setMapProgress(routeId, ratio);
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
      this.setMapProgress(routeId, null);
    }
  }

  remove(routeId: string): Promise<void> {
    return this.changeQueue.runTask(async () => {
      const { accountId } = this;
      if (!accountId || !this.find(routeId)) return;
      // The region goes first, because only the file records that it exists.
      await this.device.offlineMaps.deleteRegion(getRegionId(accountId, routeId));
      await this.device.files.remove(`${getDirectory(accountId)}/${routeId}.json`);
      this.setSavedRoutes(this.getAll().filter(({ id }) => id !== routeId));
    });
  }

  /** Never rejects, so that a region that cannot be deleted does not block signing out. */
  async removeAll(): Promise<void> {
    await Promise.allSettled(this.getAll().map(({ id }) => this.remove(id)));
  }

  private async write(savedRoute: SavedRoute): Promise<void> {
    const { accountId } = this;
    if (!accountId) throw new Error(`Saving route ${savedRoute.id} requires an account`);
    const path = `${getDirectory(accountId)}/${savedRoute.id}.json`;
    await this.device.files.writeText(path, JSON.stringify(savedRoute));
    if (accountId !== this.accountId) return;
    this.setSavedRoutes([savedRoute, ...this.getAll().filter(({ id }) => id !== savedRoute.id)]);
  }

  private setSavedRoutes(savedRoutes: SavedRoute[]): void {
    savedRoutes.sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt));
    this.setState({ ...this.state, savedRoutes });
  }

  private setMapProgress(routeId: string, ratio: number | null): void {
    const progressRatios = { ...this.state.progressRatios, [routeId]: ratio };
    this.setState({ ...this.state, progressRatios });
  }
}
