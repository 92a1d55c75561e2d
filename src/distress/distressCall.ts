import type { EmergencyNumber } from '../config/emergency';
import { i18n } from '../i18n';
import type { Runtime } from '../runtime';
import type { FileStore } from '../services/files';
import type { Fix } from '../services/location';
import { readJsonFile } from '../utils/jsonFiles';
import { SerialQueue } from '../utils/SerialQueue';

const CALL_PATH = 'distress/call.v1.json';
/** An older call does not reopen at launch. */
const RESTORE_WINDOW_MS = 30 * 60_000;

export interface DistressCall {
  eventId: string;
  number: EmergencyNumber;
  dialedAtMs: number;
  /** The SMS draft opens when the rider returns from the dialer. */
  isDraftPending: boolean;
}

interface StoredCall {
  call: DistressCall;
  fix: Fix | null;
}

/** The system may kill the app while the dialer is in front, so the open call is also a file. */
export class CallStore {
  private readonly writes = new SerialQueue();

  constructor(private readonly files: FileStore) {}

  /** Null removes the file. A full disk must not interrupt the call, so failures are ignored. */
  write(stored: StoredCall | null): void {
    this.writes
      .runTask(() =>
        stored
          ? this.files.writeText(CALL_PATH, JSON.stringify(stored))
          : this.files.remove(CALL_PATH),
      )
      .catch(() => undefined);
  }

  async readRecent(): Promise<StoredCall | null> {
    const stored = await readJsonFile<StoredCall>(this.files, CALL_PATH);
    if (!stored) return null;
    if (Date.now() - stored.call.dialedAtMs <= RESTORE_WINDOW_MS) return stored;
    this.write(null);
    return null;
  }
}

/** A rider with no account has no event. One with an expired token has it sent after sign-in. */
export async function enqueueDistressEvent(
  { ready, session, outbox }: Runtime,
  call: DistressCall,
  fix: Fix | null,
): Promise<void> {
  await ready;
  if (!session.accountId) return;
  await outbox.enqueue({
    endpoint: 'saveDistressEvent',
    args: {
      eventId: call.eventId,
      distressEventInput: {
        dialedNumber: call.number,
        createdAt: new Date(call.dialedAtMs).toISOString(),
        lat: fix?.lat ?? null,
        lng: fix?.lng ?? null,
        accuracyM: fix?.accuracyM ?? null,
        locatedAt: fix && new Date(fix.timestampMs).toISOString(),
      },
    },
    entityId: call.eventId,
    title: i18n.t('distress.button.label'),
  });
}
