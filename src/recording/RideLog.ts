import type { FileStore } from '../services/files';
import { getAccountDirectory } from '../utils/accountPaths';
import { SerialQueue } from '../utils/SerialQueue';
import type { RideRecord, StartRecord } from './Ride';

const RETRY_INTERVAL_MS = 30_000;

type LogLine = (StartRecord | RideRecord) & { sequence: number };

export interface StoredRide {
  start: StartRecord;
  records: RideRecord[];
}

/** Returns null for a line that a kill or a full disk truncated. */
function parseLine(text: string): LogLine | null {
  try {
    return JSON.parse(text) as LogLine;
  } catch {
    return null;
  }
}

/** An account's unsaved ride, as an append-only file of one JSON record a line. */
export class RideLog {
  private readonly path: string;
  private sequence = 0;
  private unwrittenText = '';
  private failedAtMs: number | null = null;
  private readonly writes = new SerialQueue();

  constructor(
    private readonly files: FileStore,
    accountId: string,
  ) {
    this.path = `${getAccountDirectory(accountId)}/ride.jsonl`;
  }

  /** True while the newest records exist in memory only. */
  get isFailing(): boolean {
    return this.failedAtMs !== null;
  }

  async readRide(): Promise<StoredRide | null> {
    const text = await this.files.readText(this.path);
    let ride: StoredRide | null = null;
    for (const line of text?.split('\n').map(parseLine) ?? []) {
      // A retry repeats the records that a partial write had already stored.
      if (!line || line.sequence <= this.sequence) continue;
      this.sequence = line.sequence;
      if (line.type !== 'start') ride?.records.push(line);
      else ride = line.formatVersion === 1 ? { start: line, records: [] } : null;
    }
    return ride;
  }

  addRecord(record: StartRecord | RideRecord): void {
    // The separator comes first, so that a truncated line never corrupts the next record.
    this.unwrittenText += `\n${JSON.stringify({ sequence: ++this.sequence, ...record })}`;
  }

  /** Never rejects: records that cannot be written are kept for the next call. */
  flush(): Promise<void> {
    return this.writes.runTask(async () => {
      const text = this.unwrittenText;
      if (!text) return;
      try {
        await this.files.appendText(this.path, text);
        this.unwrittenText = this.unwrittenText.slice(text.length);
        this.failedAtMs = null;
      } catch {
        this.failedAtMs = Date.now();
      }
    });
  }

  /** On a full disk the backlog grows with the ride, so it is not retried for each fix. */
  async flushWithBackoff(): Promise<void> {
    if (this.failedAtMs === null || Date.now() - this.failedAtMs >= RETRY_INTERVAL_MS) {
      await this.flush();
    }
  }

  async removeRide(): Promise<void> {
    await this.flush();
    await this.files.remove(this.path);
    this.unwrittenText = '';
    this.failedAtMs = null;
  }
}
