import type {
  ServerEvent,
  SocketTransport,
  TransportListener,
} from '../../src/api/socket/transport';

/** A socket transport whose server side the test drives. */
export class FakeSocketServer {
  /** The token of each connection attempt. */
  readonly tokens: string[] = [];
  private listener: TransportListener | null = null;

  readonly transport: SocketTransport = (token, listener) => {
    this.tokens.push(token);
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  };

  get hasClient(): boolean {
    return this.listener !== null;
  }

  accept(): void {
    this.listener?.onOpen();
  }

  emit(event: ServerEvent): void {
    this.listener?.onEvent(event);
  }

  close({ isTokenRefused = false } = {}): void {
    const { listener } = this;
    this.listener = null;
    listener?.onClose(isTokenRefused);
  }
}
