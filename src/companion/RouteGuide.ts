import type { Recorder, RideEvent } from '../recording/Recorder';
import type { Device } from '../services/device';
import type { Position } from '../services/map';
import { getAccountDirectory } from '../utils/accountPaths';
import { readJsonFile } from '../utils/jsonFiles';
import { Observable } from '../utils/Observable';
import { describeRouteAlert } from './routeAlertTexts';
import { RouteFollower } from './RouteFollower';
import type { FollowedHazard, FollowStatus, RouteAlert } from './RouteFollower';

/** The stored form, version 1. */
export interface FollowedRoute {
  id: string;
  segments: Position[][];
  hazards: FollowedHazard[];
}

const IDLE_STATUS: FollowStatus = { remainingM: null, isOffRoute: false, hazardAhead: null };

function getRoutePath(accountId: string): string {
  return `${getAccountDirectory(accountId)}/followedRoute.v1.json`;
}

/** Follows the ride's route. Its copy is in a file, so a background launch needs no UI or signal. */
export class RouteGuide extends Observable<FollowStatus> {
  private accountId: string | null = null;
  private route: FollowedRoute | null = null;
  private follower: RouteFollower | null = null;
  /** The ride and route that `follower` was built for. */
  private followedKey: string | null = null;

  constructor(
    private readonly device: Pick<Device, 'files' | 'pushScheduler' | 'system'>,
    private readonly recorder: Recorder,
  ) {
    super(IDLE_STATUS);
    recorder.subscribe(() => this.updateFollower());
    recorder.subscribeToEvents((event) => this.handleRideEvent(event));
  }

  /** Call it after the recorder has switched. */
  async switchAccount(accountId: string | null): Promise<void> {
    if (accountId === this.accountId) return;
    this.accountId = accountId;
    this.route = null;
    if (accountId && this.recorder.getState().ride?.routeId) {
      this.route = await readJsonFile<FollowedRoute>(this.device.files, getRoutePath(accountId));
    }
    this.updateFollower();
  }

  /** Unknown `hazards` keep those that are stored for the same route. */
  async setRoute(id: string, segments: Position[][], hazards?: FollowedHazard[]): Promise<void> {
    if (!this.accountId) return;
    const storedHazards = this.route?.id === id ? this.route.hazards : [];
    this.route = { id, segments, hazards: hazards ?? storedHazards };
    this.follower?.setHazards(this.route.hazards);
    this.updateFollower();
    await this.device.files
      .writeText(getRoutePath(this.accountId), JSON.stringify(this.route))
      .catch((error: unknown) => console.warn(`Followed route ${id} was not stored`, error));
  }

  private updateFollower(): void {
    const { ride } = this.recorder.getState();
    const route = ride?.routeId === this.route?.id ? this.route : null;
    const key = ride && route && `${ride.id}/${route.id}`;
    if (key === this.followedKey) return;
    this.followedKey = key;
    this.follower = route && new RouteFollower(route.segments);
    this.follower?.setHazards(route?.hazards ?? []);
    this.follower?.replayTrack(this.recorder.getSegments());
    this.setState(this.follower?.getStatus() ?? IDLE_STATUS);
  }

  private async handleRideEvent(event: RideEvent): Promise<void> {
    const { follower } = this;
    if (event.type !== 'fix' || event.ride.status !== 'recording') return follower?.resetTimer();
    if (!follower) return;
    const alerts = follower.addFix(event.fix);
    this.setState(follower.getStatus());
    if (alerts.length > 0) this.device.system.vibrate('alert');
    await Promise.all(alerts.map((alert) => this.showNotification(alert)));
  }

  private showNotification(alert: RouteAlert): Promise<void> {
    const id = alert.type === 'hazard' ? `route-hazard-${alert.hazard.id}` : 'route-off';
    const { title, message: body } = describeRouteAlert(alert);
    return this.device.pushScheduler.showNow(id, title, {
      channel: 'ride',
      body,
      link: 'recorder',
    });
  }
}
