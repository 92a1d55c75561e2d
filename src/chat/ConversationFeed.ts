import { isGone } from '../api/errors';
import type { ChatMessage } from '../api/generated/endpoints';
import type { HttpClient } from '../api/HttpClient';
import type { ResponseCache } from '../api/ResponseCache';
import { Observable } from '../utils/Observable';
import { fetchRangeAfter, fetchRangeBefore, HISTORY_PAGE_SIZE } from './fetchRanges';
import { dropBefore, getLastSequence, keepNewest, mergeMessage, mergeRange } from './messageLog';
import type { MessageLog, MessageRange } from './messageLog';

const STORED_MESSAGE_COUNT = 100;
// Further behind than this, the log restarts from the newest page.
const MAX_CATCH_UP_COUNT = 1000;

export interface FeedState {
  /** Undefined until there are messages from the phone's storage or the server. */
  log?: MessageLog;
  /** Why the latest synchronisation failed. */
  error?: unknown;
  history: 'idle' | 'loading' | 'failed';
}

/** One conversation's messages: fetched, received live, and stored for offline reading. */
export class ConversationFeed extends Observable<FeedState> {
  private readonly cacheKey: string;
  private readonly restored: Promise<void>;
  private synchronization: Promise<void> = Promise.resolve();
  private isSynchronizationQueued = false;
  private storing: Promise<void> = Promise.resolve();

  constructor(
    private readonly conversationId: string,
    private accountId: string | null,
    private readonly http: HttpClient,
    private readonly cache: ResponseCache,
  ) {
    super({ history: 'idle' });
    this.cacheKey = `message-log.v1/${conversationId}`;
    this.restored = this.restore();
  }

  /** Stops writing to storage, because the account signed out. */
  detach(): void {
    this.accountId = null;
  }

  async receive(message: ChatMessage): Promise<void> {
    await this.restored;
    this.setLog(mergeMessage(this.state.log, message));
  }

  async clear(): Promise<void> {
    await this.restored;
    this.setLog(undefined);
  }

  /** A call during a run starts another after it, since that run may predate the call's cause. */
  synchronize(): Promise<void> {
    if (this.isSynchronizationQueued) return this.synchronization;
    this.isSynchronizationQueued = true;
    this.synchronization = this.synchronization.then(async () => {
      await this.restored;
      this.isSynchronizationQueued = false;
      this.setState({ ...this.state, error: undefined });
      try {
        await this.fetchChanges();
      } catch (error) {
        if (isGone(error)) this.setLog(undefined);
        this.setState({ ...this.state, error });
      }
    });
    return this.synchronization;
  }

  async loadOlder(): Promise<void> {
    const before = this.state.log?.firstSequence ?? 1;
    if (before <= 1 || this.state.history === 'loading') return;
    this.setState({ ...this.state, history: 'loading' });
    try {
      const range = await fetchRangeBefore(this.http, this.conversationId, before);
      // The log may have restarted meanwhile, and the range would then not adjoin it.
      if (this.state.log?.firstSequence === before) this.addRange(range);
      this.setState({ ...this.state, history: 'idle' });
    } catch {
      this.setState({ ...this.state, history: 'failed' });
    }
  }

  /**
   * Fetches the new messages first, then the cached ones again. The second pass fills any gap and
   * learns of deletions, blocks and moderation, none of which has a sequence number.
   */
  private async fetchChanges(): Promise<void> {
    const { log } = this.state;
    if (!log) return this.restartLog();
    const lastCachedSequence = getLastSequence(log);
    const newRange = await fetchRangeAfter(this.http, this.conversationId, lastCachedSequence);
    if (newRange.latestSequence - log.firstSequence > MAX_CATCH_UP_COUNT) return this.restartLog();
    this.addRange(newRange);
    await this.fetchBetween(newRange.lastSequence, newRange.latestSequence);
    const after = Math.min(log.firstSequence - 1, lastCachedSequence - HISTORY_PAGE_SIZE);
    await this.fetchBetween(Math.max(0, after), lastCachedSequence);
  }

  private async fetchBetween(after: number, lastSequence: number): Promise<void> {
    if (after >= lastSequence) return;
    const range = await fetchRangeAfter(this.http, this.conversationId, after);
    this.addRange(range);
    await this.fetchBetween(range.lastSequence, Math.min(lastSequence, range.latestSequence));
  }

  private async restartLog(): Promise<void> {
    const range = await fetchRangeBefore(this.http, this.conversationId);
    this.setLog(dropBefore(mergeRange(this.state.log, range), range.firstSequence));
  }

  private addRange(range: MessageRange): void {
    this.setLog(mergeRange(this.state.log, range));
  }

  private async restore(): Promise<void> {
    if (!this.accountId) return;
    const log = (await this.cache.read(this.accountId, this.cacheKey)) as MessageLog | null;
    this.setState({ ...this.state, log: log ?? undefined });
  }

  private setLog(log: MessageLog | undefined): void {
    this.setState({ ...this.state, log });
    // Writes run one at a time, and one that a newer log has superseded is skipped.
    this.storing = this.storing.then(async () => {
      if (!this.accountId || log !== this.state.log) return;
      const stored = log ? keepNewest(log, STORED_MESSAGE_COUNT) : null;
      await this.cache.write(this.accountId, this.cacheKey, stored);
    });
  }
}
