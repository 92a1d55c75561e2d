import { isAnyOf } from '@reduxjs/toolkit';
import type { Middleware } from '@reduxjs/toolkit';

import { api } from '../api/generated/endpoints';
import type { MessageStore } from './MessageStore';

const isMessageResponse = isAnyOf(
  api.endpoints.sendMessage.matchFulfilled,
  api.endpoints.deleteMessage.matchFulfilled,
);

/** Stores the server's copy of what the outbox sent, so that it shows even without a socket. */
export function createSentMessagesMiddleware(messages: MessageStore): Middleware {
  return () => (next) => (action) => {
    if (isMessageResponse(action)) void messages.receive(action.payload);
    return next(action);
  };
}
