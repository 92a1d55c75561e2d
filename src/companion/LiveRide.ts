import { v4 as createUuid } from 'uuid';

import { toApiError } from '../api/errors';
import type { CurrentLiveRide, LiveRideState, LiveTrackBatch } from '../api/generated/endpoints';
import type { RideEvent } from '../recording/Recorder';
import type { Runtime } from '../runtime';
import { LiveRideRequests } from './LiveRideRequests';
import { isActive, LiveRideStore, NO_LIVE_RIDE } from './LiveRideStore';
import { PositionUploader } from './PositionUploader';

/** The shared link and the overdue alert of the current ride, with or without a UI. */
export class LiveRide {
  readonly store: LiveRideStore;
  private readonly requests: LiveRideRequests;
  private uploader: PositionUploader | null = null;
  private uploadingRideId: string | null = null;
  /** Changes with each command, so that an older background response cannot undo it. */
  private revision = 0;
  private runningCommandCount = 0;

  constructor(private readonly runtime: Runtime) {
    this.store = new LiveRideStore(runtime.device);
    this.requests = new LiveRideRequests(runtime);
    this.store.subscribe(() => this.updateUploader());
    runtime.recorder.subscribeToEvents((event) => this.handleRideEvent(event));
    // Untrusted fixes emit no event, and the last trusted one may still be unsent.
    runtime.recorder.subscribe(() => void this.uploader?.uploadIfDue());
    runtime.outbox.subscribe(() => void this.clearSentEnd());
  }

  /** Call it after the outbox and the recorder have switched. */
  async switchAccount(accountId: string | null): Promise<void> {
    this.revision += 1;
    await this.store.switchAccount(accountId);
    const { ride } = this.runtime.recorder.getState();
    // The process died between stopping the recording and queueing the end.
    if (ride?.status === 'stopped' && ride.id === this.store.getState().recordingId) {
      await this.endRide().catch((error: unknown) =>
        console.warn('LiveRide.endRide failed', error),
      );
    }
    await this.clearSentEnd();
  }

  /** A link that shows the rider's position, if one is valid. */
  getActiveUrl(): string | null {
    const { confirmed } = this.store.getState();
    if (!confirmed || Date.parse(confirmed.expiresAt) <= Date.now()) return null;
    return confirmed.shareUrl ?? confirmed.alertUrl;
  }

  async share(): Promise<string | null> {
    await this.runCommand((rideId) => this.requests.share(rideId));
    return this.store.getState().confirmed?.shareUrl ?? null;
  }

  setReturnTime(returnAtMs: number): Promise<void> {
    return this.runCommand((rideId) => this.requests.setReturnTime(rideId, returnAtMs));
  }

  clearReturnTime(): Promise<void> {
    return this.runCommand((rideId) => this.requests.clearReturnTime(rideId));
  }

  async revokeLink(): Promise<void> {
    const { confirmed } = this.store.getState();
    if (!confirmed) return;
    this.revision += 1;
    await this.requests.enqueueRevocation(confirmed.id);
    await this.store.update({ confirmed: { ...confirmed, shareUrl: null } });
  }

  /** Resolves to false if the server may still share the link or send the alert. */
  async endBeforeSignOut(): Promise<boolean> {
    await this.endRide().catch(() => undefined);
    return (await this.requests.sendQueuedEnds()) && !this.store.getState().rideId;
  }

  /** Reads the server's state, which a lost response or another phone may have changed. */
  async synchronize(): Promise<void> {
    const { revision } = this;
    const applyQueued = this.requests.captureQueuedChanges();
    const current = await this.runtime.http
      .send<CurrentLiveRide>({ url: '/live-rides/current' })
      .catch(() => null);
    if (current && this.isLatest(revision)) await this.storeServerState(applyQueued(current.ride));
    await this.uploader?.upload();
  }

  private async handleRideEvent(event: RideEvent): Promise<void> {
    if (event.type === 'finish') return this.endRide();
    if (this.store.getState().rideId) await this.store.update({ recordingId: event.ride.id });
    // By now the recorder has published the newest fix of its batch.
    await this.uploader?.uploadIfDue();
  }

  private async endRide(): Promise<void> {
    const state = this.store.getState();
    if (!state.rideId) return;
    this.revision += 1;
    await this.requests.enqueueEnd(state.rideId);
    await this.store.update({
      ...NO_LIVE_RIDE,
      unsentEndReturnAt: state.confirmed?.returnAt ?? state.unsentEndReturnAt,
      endedRecordingId: isActive(state) ? state.recordingId : null,
    });
    await this.clearSentEnd();
  }

  private async clearSentEnd(): Promise<void> {
    // At sign-out the outbox empties without having sent anything.
    if (this.runtime.session.accountId !== this.store.accountId) return;
    if (!this.requests.hasQueuedEnd()) await this.store.update({ unsentEndReturnAt: null });
  }

  private async runCommand(send: (rideId: string) => Promise<LiveRideState>): Promise<void> {
    const { session } = this.runtime;
    const { accountId } = session;
    const rideId = this.store.getState().rideId ?? createUuid();
    const isCurrent = () => this.store.getState().rideId === rideId;
    this.runningCommandCount += 1;
    try {
      await this.store.update({ rideId, recordingId: this.getRecordingId() });
      const applyQueued = this.requests.captureQueuedChanges();
      const confirmed = await send(rideId).finally(async () => {
        // The ride ended meanwhile, and this request may have arrived after its end.
        if (!isCurrent() && session.accountId === accountId) await this.requests.enqueueEnd(rideId);
      });
      if (isCurrent()) await this.storeServerState(applyQueued(confirmed));
    } catch (error) {
      const { code } = toApiError(error);
      if (isCurrent() && ['not_found', 'live_ride_ended'].includes(code))
        await this.storeServerState(null);
      throw error;
    } finally {
      this.runningCommandCount -= 1;
      this.revision += 1;
    }
  }

  private async sendBatch(rideId: string, batch: LiveTrackBatch): Promise<number> {
    const { revision } = this;
    const applyQueued = this.requests.captureQueuedChanges();
    try {
      const { ride, nextIndex } = await this.requests.addPositions(rideId, batch);
      if (this.isLatest(revision)) await this.storeServerState(applyQueued(ride));
      return nextIndex;
    } catch (error) {
      if (toApiError(error).code === 'not_found' && this.isLatest(revision))
        await this.storeServerState(null);
      throw error;
    }
  }

  private storeServerState(confirmed: LiveRideState | null): Promise<void> {
    if (!confirmed) return this.store.update(NO_LIVE_RIDE);
    const recordingId = this.getRecordingId();
    return this.store.update({
      rideId: confirmed.id,
      confirmed,
      recordingId,
      endedRecordingId: null,
    });
  }

  private isLatest(revision: number): boolean {
    return revision === this.revision && this.runningCommandCount === 0;
  }

  private getRecordingId(): string | null {
    const { ride } = this.runtime.recorder.getState();
    return ride && ride.status !== 'stopped' ? ride.id : null;
  }

  private updateUploader(): void {
    const state = this.store.getState();
    const rideId = isActive(state) && state.recordingId ? state.rideId : null;
    if (rideId === this.uploadingRideId) return;
    this.uploadingRideId = rideId;
    this.uploader?.stop();
    this.uploader = rideId
      ? new PositionUploader(this.runtime.recorder, (batch) => this.sendBatch(rideId, batch))
      : null;
    void this.uploader?.upload();
  }
}
