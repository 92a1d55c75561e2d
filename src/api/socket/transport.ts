import { io } from 'socket.io-client';

import type { ChatMessage, ErrorResponse, NotificationKind } from '../generated/endpoints';

interface Membership {
  groupId: string;
  conversationId: string;
}

/** OpenAPI does not describe socket events, so their envelopes are declared here. */
export type ServerEvent =
  | { name: 'message:new' | 'message:deleted'; payload: ChatMessage }
  | { name: 'message:moderated'; payload: { conversationId: string } }
  | { name: 'member:approved' | 'member:removed'; payload: Membership }
  | { name: 'proposal:updated'; payload: { proposalId: string } }
  // The transport's own report of a connection that was refused for this reason.
  | { name: 'account:suspended'; payload: ErrorResponse }
  | { name: 'notification:new'; payload: { kind: NotificationKind; targetId: string } };

export interface TransportListener {
  onOpen(): void;
  onEvent(event: ServerEvent): void;
  /** Called once, also when the socket never opened. */
  onClose(isTokenRefused: boolean): void;
}

/** Makes one connection attempt. The returned function closes it without calling `onClose`. */
export type SocketTransport = (token: string, listener: TransportListener) => () => void;

export function createSocketTransport(apiUrl: string): SocketTransport {
  return (token, listener) => {
    // Socket.IO would read the URL's path as a namespace.
    const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
    const socket = io(origin, {
      path: pathname,
      auth: { token },
      // Long polling needs sticky sessions when the API has several processes.
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    const close = () => void socket.off().offAny().disconnect();
    const reportClose = (isTokenRefused: boolean) => {
      close();
      listener.onClose(isTokenRefused);
    };

    socket.on('connect', () => listener.onOpen());
    socket.onAny((name: string, payload: unknown) => {
      if (name !== 'error') listener.onEvent({ name, payload } as ServerEvent);
    });
    socket.on('connect_error', ({ data }: Error & { data?: ErrorResponse }) => {
      if (data?.code === 'account_suspended') {
        listener.onEvent({ name: 'account:suspended', payload: data });
      }
      reportClose(data?.code === 'unauthorized');
    });
    // The server closes a socket only when its token expires, or at a sign-out, deletion or suspension.
    socket.on('disconnect', (reason) => reportClose(reason === 'io server disconnect'));
    return close;
  };
}
