import type { LiveTrackBatch } from '../api/generated/endpoints';
import type { Recorder } from '../recording/Recorder';
import type { Fix } from '../services/location';
import { countPoints, sliceTrack } from './trackBatch';

const UPLOAD_INTERVAL_MS = 30_000;

/** Resolves to the index of the first point that the server lacks. */
type BatchSender = (batch: LiveTrackBatch) => Promise<number>;

/** Copies one recording to the server. The ride log is its queue, so a kill loses no point. */
export class PositionUploader {
  private nextIndex = 0;
  private uploadedFix: Fix | null = null;
  private attemptedAtMs = -Infinity;
  private runningUpload: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly recorder: Recorder,
    private readonly sendBatch: BatchSender,
  ) {}

  /** Call it for each batch of fixes: Android suspends timers in the background. */
  uploadIfDue(): Promise<void> {
    // The absolute value, because the clock can be set back.
    const isDue = Math.abs(Date.now() - this.attemptedAtMs) >= UPLOAD_INTERVAL_MS;
    return isDue ? this.upload() : (this.runningUpload ?? Promise.resolve());
  }

  /** Never rejects; the next attempt sends whatever this one did not. */
  upload(): Promise<void> {
    const { ride, lastTrustedFix } = this.recorder.getState();
    const hasUnsentFix = lastTrustedFix && lastTrustedFix !== this.uploadedFix;
    if (!this.runningUpload && !this.isStopped && ride && hasUnsentFix) {
      this.attemptedAtMs = Date.now();
      this.runningUpload = this.sendBacklog(ride.id, lastTrustedFix)
        .catch(() => undefined)
        .then(() => this.finishAttempt());
    }
    return this.runningUpload ?? Promise.resolve();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  /** Every batch carries the last position, so it arrives before the backlog does. */
  private async sendBacklog(recordingId: string, fix: Fix): Promise<void> {
    const { lat, lng, accuracyM, timestampMs } = fix;
    const lastPosition = { lat, lng, accuracyM, locatedAt: new Date(timestampMs).toISOString() };
    const segments = this.recorder.getSegments();
    const pointCount = countPoints(segments);
    let startIndex: number;
    do {
      startIndex = this.nextIndex;
      const points = sliceTrack(segments, startIndex);
      this.nextIndex = await this.sendBatch({ recordingId, startIndex, points, lastPosition });
    } while (!this.isStopped && this.nextIndex !== startIndex && this.nextIndex < pointCount);
    this.uploadedFix = fix;
  }

  /** The timer sends the final position if fixes cease, as under a fallen rider. */
  private finishAttempt(): void {
    this.runningUpload = null;
    clearTimeout(this.timer);
    if (!this.isStopped) this.timer = setTimeout(() => void this.upload(), UPLOAD_INTERVAL_MS);
  }
}
