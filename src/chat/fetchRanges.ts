// These bypass the response cache: a stale page would overwrite newer messages in the log.
import type { MessagePage } from '../api/generated/endpoints';
import type { HttpClient } from '../api/HttpClient';
import type { MessageRange } from './messageLog';

export const HISTORY_PAGE_SIZE = 50;
const CATCH_UP_PAGE_SIZE = 100;

function fetchPage(http: HttpClient, conversationId: string, params: object): Promise<MessagePage> {
  return http.send({ url: `/conversations/${conversationId}/messages`, params });
}

/** The newest messages, or with `before` those that precede that sequence. */
export async function fetchRangeBefore(
  http: HttpClient,
  conversationId: string,
  before?: number,
): Promise<MessageRange> {
  const page = await fetchPage(http, conversationId, { before, limit: HISTORY_PAGE_SIZE });
  const oldest = page.items.at(-1);
  return {
    messages: page.items,
    firstSequence: page.nextCursor && oldest ? oldest.sequence : 1,
    lastSequence: before === undefined ? page.lastSequence : before - 1,
  };
}

/** `latestSequence` is the conversation's; the range reaches it unless more pages follow. */
export async function fetchRangeAfter(
  http: HttpClient,
  conversationId: string,
  after: number,
): Promise<MessageRange & { latestSequence: number }> {
  const page = await fetchPage(http, conversationId, { after, limit: CATCH_UP_PAGE_SIZE });
  const newest = page.items.at(-1);
  return {
    messages: page.items,
    firstSequence: after + 1,
    lastSequence: page.nextCursor && newest ? newest.sequence : page.lastSequence,
    latestSequence: page.lastSequence,
  };
}
