import type { LiveRideState } from '../api/generated/endpoints';
import type { Device } from '../services/device';
import { getAccountDirectory } from '../utils/accountPaths';
import { readJsonFile } from '../utils/jsonFiles';
import { Observable } from '../utils/Observable';
import { SerialQueue } from '../utils/SerialQueue';
import { replaceReminders } from './returnTime';

/** The stored form, version 1. */
export interface StoredLiveRide {
  /** Stored before the first request, whose response can be lost. */
  rideId: string | null;
  /** The server's last answer, which alone makes a link or an alert show as active. */
  confirmed: LiveRideState | null;
  /** The recorder's ride; null until it starts. */
  recordingId: string | null;
  /** The return time of a ride whose end is still in the outbox. */
  unsentEndReturnAt: string | null;
  /** The recording whose stop ended an active link or alert; resuming it restores neither. */
  endedRecordingId: string | null;
}

export const NO_LIVE_RIDE = { rideId: null, confirmed: null, recordingId: null };

const EMPTY_STATE = { ...NO_LIVE_RIDE, unsentEndReturnAt: null, endedRecordingId: null };

function getStatePath(accountId: string): string {
  return `${getAccountDirectory(accountId)}/liveRide.v1.json`;
}

export function isActive({ confirmed }: StoredLiveRide): boolean {
  return Boolean(confirmed?.shareUrl ?? confirmed?.returnAt);
}

/** Keeps the account's live ride in a file, and its reminders in step with it. */
export class LiveRideStore extends Observable<StoredLiveRide> {
  accountId: string | null = null;
  private readonly writes = new SerialQueue();

  constructor(private readonly device: Pick<Device, 'files' | 'pushScheduler'>) {
    super(EMPTY_STATE);
  }

  async switchAccount(accountId: string | null): Promise<void> {
    if (accountId === this.accountId) return;
    this.accountId = accountId;
    this.setState(EMPTY_STATE);
    // The previous account's writes must end before its directory is removed.
    await this.enqueueWrite(async () => {});
    if (!accountId) return;
    const stored = await readJsonFile<StoredLiveRide>(this.device.files, getStatePath(accountId));
    if (!stored || accountId !== this.accountId) return;
    this.setState(stored);
    // A force stop clears the system's alarms.
    void this.enqueueWrite(() => this.updateReminders());
  }

  /** Applies `changes` at once. It never rejects, because a full disk must not block an alert. */
  async update(changes: Partial<StoredLiveRide>): Promise<void> {
    const { accountId, state: previous } = this;
    const next = { ...previous, ...changes };
    const text = JSON.stringify(next);
    if (!accountId || text === JSON.stringify(previous)) return;
    this.setState(next);
    const hasNewTime =
      next.confirmed?.returnAt !== previous.confirmed?.returnAt ||
      next.unsentEndReturnAt !== previous.unsentEndReturnAt;
    if (hasNewTime) void this.enqueueWrite(() => this.updateReminders());
    await this.enqueueWrite(() => this.device.files.writeText(getStatePath(accountId), text));
  }

  private updateReminders(): Promise<void> {
    const { confirmed, unsentEndReturnAt } = this.state;
    return confirmed?.returnAt
      ? replaceReminders(this.device.pushScheduler, confirmed.returnAt, 'riding')
      : replaceReminders(this.device.pushScheduler, unsentEndReturnAt, 'unsentEnd');
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    return this.writes
      .runTask(write)
      .catch((error: unknown) => console.warn('A write of the live ride failed', error));
  }
}
