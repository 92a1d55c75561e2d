import type { Session } from '../Session';
import type { ServerEvent, SocketTransport } from './transport';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface ConnectionListener {
  /** Called on every connection, first or not: events may have been missed before it. */
  onConnect(): void;
  onEvent(event: ServerEvent): void;
}

/** Keeps one socket open while started: it backs off after failures and renews its token. */
export class SocketConnection {
  private listener: ConnectionListener | null = null;
  private closeSocket: (() => void) | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly openSocket: SocketTransport,
    private readonly session: Pick<Session, 'tokens' | 'refresh'>,
  ) {}

  start(listener: ConnectionListener): void {
    this.stop();
    this.listener = listener;
    this.connect();
  }

  stop(): void {
    clearTimeout(this.retryTimer);
    this.closeSocket?.();
    this.closeSocket = null;
    this.listener = null;
    this.failureCount = 0;
  }

  private connect(): void {
    const { listener } = this;
    const { tokens } = this.session;
    if (!listener || !tokens || this.closeSocket) return;
    this.closeSocket = this.openSocket(tokens.accessToken, {
      onOpen: () => {
        this.failureCount = 0;
        listener.onConnect();
      },
      onEvent: (event) => listener.onEvent(event),
      onClose: (isTokenRefused) => {
        this.closeSocket = null;
        // An HTTP request may have renewed the token already.
        this.scheduleRetry(isTokenRefused && this.session.tokens === tokens);
      },
    });
  }

  private scheduleRetry(needsNewToken: boolean): void {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount++, MAX_RETRY_DELAY_MS);
    // The jitter spreads the clients of a restarted server.
    const jitteredDelayMs = delayMs * (0.5 + Math.random() / 2);
    this.retryTimer = setTimeout(async () => {
      // After a failed refresh the old token is refused again, which schedules the next attempt.
      if (needsNewToken) await this.session.refresh().catch(() => undefined);
      this.connect();
    }, jitteredDelayMs);
  }
}
