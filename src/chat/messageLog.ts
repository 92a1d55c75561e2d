import type { ChatMessage } from '../api/generated/endpoints';

/** The messages that the phone holds of one conversation. */
export interface MessageLog {
  /** By ascending sequence. Numbers are skipped where a message is hidden or not fetched yet. */
  messages: ChatMessage[];
  /** The lowest sequence that the log covers; older messages exist if it is above 1. */
  firstSequence: number;
}

/** Every message that the reader may see from `firstSequence` to `lastSequence`. */
export interface MessageRange extends MessageLog {
  lastSequence: number;
}

export function getLastSequence(log: MessageLog | undefined): number {
  return log?.messages.at(-1)?.sequence ?? 0;
}

/** Replaces the log's part of `range`, which drops messages that were hidden meanwhile. */
export function mergeRange(log: MessageLog | undefined, range: MessageRange): MessageLog {
  const cachedMessages = log?.messages ?? [];
  const outside = cachedMessages.filter(
    ({ sequence }) => sequence < range.firstSequence || sequence > range.lastSequence,
  );
  const bySequence = new Map([...outside, ...range.messages].map((item) => [item.sequence, item]));
  // A deletion is final, even if a response that was already under way still has the content.
  for (const message of cachedMessages) {
    const replacement = bySequence.get(message.sequence);
    if (message.deletedAt && replacement?.deletedAt === null) {
      bySequence.set(message.sequence, message);
    }
  }
  return {
    messages: [...bySequence.values()].sort((first, second) => first.sequence - second.sequence),
    firstSequence: Math.min(log?.firstSequence ?? Infinity, range.firstSequence),
  };
}

/** A message older than the log is left for paging, which would otherwise skip those between. */
export function mergeMessage(log: MessageLog | undefined, message: ChatMessage): MessageLog {
  const { sequence } = message;
  if (log && sequence < log.firstSequence) return log;
  return mergeRange(log, { messages: [message], firstSequence: sequence, lastSequence: sequence });
}

export function dropBefore(log: MessageLog, sequence: number): MessageLog {
  return {
    messages: log.messages.filter((message) => message.sequence >= sequence),
    firstSequence: Math.max(log.firstSequence, sequence),
  };
}

export function keepNewest(log: MessageLog, count: number): MessageLog {
  const oldestKept = log.messages.at(-count);
  return oldestKept && log.messages.length > count ? dropBefore(log, oldestKept.sequence) : log;
}
