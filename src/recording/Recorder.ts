import { v4 as createUuid } from 'uuid';

import { i18n } from '../i18n';
import type { Unsubscribe } from '../services/common';
import type { Device } from '../services/device';
import type { Fix } from '../services/location';
import type { Position } from '../services/map';
import { Observable } from '../utils/Observable';
import { SerialQueue } from '../utils/SerialQueue';
import { FixFilter, isSampleDue } from './FixFilter';
import type { FixVerdict } from './FixFilter';
import { Ride } from './Ride';
import type { RideRecord, RideStatus, RideSummary, StartRecord } from './Ride';
import { RideLog } from './RideLog';

/** Bounds the riding time that a kill loses while the rider stands still. */
const HEARTBEAT_INTERVAL_MS = 30_000;
/** After a longer interruption only the rider can continue the ride, which may be over. */
const MAX_AUTO_RESUME_GAP_MS = 10 * 60_000;
const MAX_FIRST_FIX_AGE_MS = 30_000;

export interface Reception {
  verdict: FixVerdict;
  accuracyM: number;
  receivedAtMs: number;
}

export interface RecorderState {
  ride: RideSummary | null;
  /** Describes the newest fix, trusted or not. */
  reception: Reception | null;
  lastTrustedFix: Fix | null;
  isStorageFailing: boolean;
}

/** `fix` is each trusted fix, also during a pause. Resuming a stopped ride emits `start` again. */
export type RideEvent =
  { type: 'start' | 'finish'; ride: RideSummary } | { type: 'fix'; ride: RideSummary; fix: Fix };

/** A background launch stays alive until the returned promise settles. */
type RideEventListener = (event: RideEvent) => void | Promise<void>;

/** Records one ride at a time for the signed-in account, with or without a UI. */
export class Recorder extends Observable<RecorderState> {
  private accountId: string | null = null;
  private log: RideLog | null = null;
  private ride: Ride | null = null;
  private filter = new FixFilter();
  private reception: Reception | null = null;
  private readonly commands = new SerialQueue();
  private readonly eventListeners = new Set<RideEventListener>();

  constructor(private readonly device: Pick<Device, 'files' | 'location'>) {
    super({ ride: null, reception: null, lastTrustedFix: null, isStorageFailing: false });
  }

  subscribeToEvents(listener: RideEventListener): Unsubscribe {
    this.eventListeners.add(listener);
    return () => this.eventListeners.delete(listener);
  }

  /** The full track. Its cost grows with the ride, so do not call it for each fix. */
  getSegments(): Position[][] {
    return this.ride?.getSegments() ?? [];
  }

  switchAccount(accountId: string | null): Promise<void> {
    return this.runCommand(async () => {
      if (accountId === this.accountId) return;
      if (this.ride) await this.stopTracking();
      this.ride = null;
      await this.log?.flush();
      this.accountId = accountId;
      this.log = accountId ? new RideLog(this.device.files, accountId) : null;
      this.resetReception();
      if (this.log) await this.restoreRide(this.log);
    });
  }

  /** Keeps an existing ride. Rejects if the system refuses to track the location. */
  startRide(routeId: string | null = null): Promise<void> {
    return this.runCommand(async () => {
      if (!this.log) throw new Error('Recorder.startRide requires an account');
      if (this.ride) return;
      await this.startTracking();
      const atMs = Date.now();
      const rideId = createUuid();
      const start: StartRecord = { type: 'start', formatVersion: 1, atMs, rideId, routeId };
      this.log.addRecord(start);
      this.ride = new Ride(start);
      this.resetReception();
      void this.emitEvent({ type: 'start', ride: this.ride.summary });
    });
  }

  /** Tracking continues, so that the rider's position stays known during a rest. */
  pauseRide(): Promise<void> {
    return this.runCommand(async () => {
      if (this.ride?.summary.status === 'recording') this.setStatus('paused');
    });
  }

  resumeRide(): Promise<void> {
    return this.runCommand(async () => {
      const { ride } = this;
      if (!ride || ride.summary.status === 'recording') return;
      const wasStopped = ride.summary.status === 'stopped';
      await this.startTracking();
      this.setStatus('recording');
      if (wasStopped) void this.emitEvent({ type: 'start', ride: ride.summary });
    });
  }

  /** The ride stays on the phone until `clearRide`. */
  stopRide(): Promise<void> {
    return this.runCommand(() => this.finishRide());
  }

  /** Deletes the ride: after its trip is in the outbox, or when the rider discards it. */
  clearRide(): Promise<void> {
    return this.runCommand(async () => {
      await this.finishRide();
      await this.log?.removeRide();
      this.ride = null;
    });
  }

  setRoute(routeId: string | null): Promise<void> {
    return this.runCommand(async () =>
      this.addRecord({ type: 'route', routeId, atMs: Date.now() }),
    );
  }

  async handleFixes(fixes: Fix[]): Promise<void> {
    const { ride } = this;
    if (!ride || ride.summary.status === 'stopped') return;
    const idleMs = Date.now() - ride.summary.lastActiveAtMs;
    if (ride.summary.status === 'interrupted' && idleMs <= MAX_AUTO_RESUME_GAP_MS) {
      this.setStatus('recording');
    } else if (ride.summary.status === 'recording' && idleMs >= HEARTBEAT_INTERVAL_MS) {
      this.addRecord({ type: 'heartbeat', atMs: Date.now() });
    }
    const deliveries = fixes.map(
      (fix) =>
        this.recordFix(ride, fix) && this.emitEvent({ type: 'fix', ride: ride.summary, fix }),
    );
    this.publishState();
    await this.log?.flushWithBackoff();
    if (this.state.isStorageFailing !== this.log?.isFailing) this.publishState();
    await Promise.all(deliveries);
  }

  /** Returns whether `fix` is trusted. */
  private recordFix(ride: Ride, fix: Fix): boolean {
    const atMs = Date.now();
    // The first fix can come from the system's cache, and lie wherever the phone was then.
    const isCached =
      !this.reception && fix.timestampMs < ride.summary.startedAtMs - MAX_FIRST_FIX_AGE_MS;
    const verdict = isCached ? 'outOfOrder' : this.filter.classifyFix(fix);
    this.reception = { verdict, accuracyM: fix.accuracyM, receivedAtMs: atMs };
    if (verdict !== 'trusted' && verdict !== 'relocated') return false;
    if (ride.summary.status === 'recording') {
      if (verdict === 'relocated') this.addRecord({ type: 'segmentEnd', atMs });
      if (isSampleDue(fix, ride.lastPoint)) this.addRecord({ type: 'point', fix, atMs });
    }
    return true;
  }

  private async restoreRide(log: RideLog): Promise<void> {
    // An unreadable file must not prevent the app, and its distress button, from starting.
    const stored = await log.readRide().catch(() => null);
    if (!stored) return this.stopTracking();
    const ride = new Ride(stored.start);
    let lastFix: Fix | undefined;
    for (const record of stored.records) {
      ride.applyRecord(record);
      if (record.type === 'point') lastFix = record.fix;
    }
    if (lastFix) this.filter.classifyFix(lastFix);
    this.ride = ride;

    const { lastActiveAtMs } = ride.summary;
    if (ride.summary.status === 'recording') this.setStatus('interrupted', lastActiveAtMs);
    const { status } = ride.summary;
    const isExpired = Date.now() - lastActiveAtMs > MAX_AUTO_RESUME_GAP_MS;
    if (status === 'stopped' || (status === 'interrupted' && isExpired)) await this.stopTracking();
  }

  private async finishRide(): Promise<void> {
    if (!this.ride || this.ride.summary.status === 'stopped') return;
    this.setStatus('stopped');
    void this.emitEvent({ type: 'finish', ride: this.ride.summary });
    await this.stopTracking();
  }

  /** Commands run one at a time, so that a double tap cannot start two rides. */
  private runCommand(command: () => Promise<void>): Promise<void> {
    return this.commands.runTask(async () => {
      await command();
      await this.log?.flush();
      this.publishState();
    });
  }

  private startTracking(): Promise<void> {
    return this.device.location.startTracking({
      title: i18n.t('trips.notification.title'),
      body: i18n.t('trips.notification.body'),
    });
  }

  /** A failure must not block saving or signing out; the next launch stops tracking again. */
  private stopTracking(): Promise<void> {
    return this.device.location.stopTracking().catch(() => undefined);
  }

  private setStatus(status: RideStatus, atMs = Date.now()): void {
    this.addRecord({ type: 'status', status, atMs });
  }

  private addRecord(record: RideRecord): void {
    if (!this.ride) return;
    this.ride.applyRecord(record);
    this.log?.addRecord(record);
  }

  private resetReception(): void {
    this.filter = new FixFilter();
    this.reception = null;
  }

  /** A listener's failure affects neither the recording nor the other listeners. */
  private emitEvent(event: RideEvent): Promise<unknown> {
    return Promise.allSettled([...this.eventListeners].map(async (listener) => listener(event)));
  }

  private publishState(): void {
    this.setState({
      ride: this.ride?.summary ?? null,
      reception: this.reception,
      lastTrustedFix: this.filter.lastTrustedFix,
      isStorageFailing: this.log?.isFailing ?? false,
    });
  }
}
