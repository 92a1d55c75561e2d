import type { ChatMessage, UserSummary } from '../../api/generated/endpoints';
import type { Operation } from '../../outbox/operations';
import { toIsraelDate } from '../../utils/dates';

export interface TimelineMessage extends Omit<ChatMessage, 'sequence' | 'conversationId'> {
  /** Set until the server has stored the message. */
  operation?: Operation<'sendMessage'>;
}

export interface TimelineRow {
  id: string;
  message: TimelineMessage;
  isOwn: boolean;
  startsDay: boolean;
  /** The first of one sender's consecutive messages. */
  isFirstOfSender: boolean;
}

interface TimelineSources {
  messages: readonly ChatMessage[];
  /** The unsent operations of this conversation, oldest first. */
  sends: readonly Operation<'sendMessage'>[];
  deletions: readonly Operation<'deleteMessage'>[];
  me: UserSummary;
}

function toPendingMessage(operation: Operation<'sendMessage'>, me: UserSummary): TimelineMessage {
  const { id, text = '', mediaUrl = null, adId = null } = operation.args.messageCreate;
  return {
    id,
    text,
    mediaUrl,
    adId,
    senderId: me.id,
    sender: me,
    proposalId: null,
    sentAt: operation.createdAt,
    deletedAt: null,
    hiddenAt: null,
    operation,
  };
}

function applyDeletion(
  message: ChatMessage,
  deletions: TimelineSources['deletions'],
): TimelineMessage {
  const deletion = deletions.find(({ entityId, error }) => entityId === message.id && !error);
  if (!deletion) return message;
  const erased = { text: '', mediaUrl: null, proposalId: null, adId: null };
  return { ...message, ...erased, deletedAt: deletion.createdAt };
}

// Converting to Israel time is slow, and every new message rebuilds the timeline.
const daysByMessage = new WeakMap<TimelineMessage, string>();

function getDay(message: TimelineMessage): string {
  const day = daysByMessage.get(message) ?? toIsraelDate(message.sentAt);
  daysByMessage.set(message, day);
  return day;
}

/** The rows of a conversation, oldest first, with unsent messages after all stored ones. */
export function buildTimeline({ messages, sends, deletions, me }: TimelineSources): TimelineRow[] {
  const storedIds = new Set(messages.map(({ id }) => id));
  const ordered = [
    ...messages.map((message) => applyDeletion(message, deletions)),
    ...sends
      .filter(({ entityId }) => !storedIds.has(entityId))
      .map((operation) => toPendingMessage(operation, me)),
  ];
  return ordered.map((message, index) => {
    const previous = ordered[index - 1];
    const startsDay = !previous || getDay(previous) !== getDay(message);
    return {
      id: message.id,
      message,
      isOwn: message.senderId === me.id,
      startsDay,
      isFirstOfSender: startsDay || previous?.senderId !== message.senderId,
    };
  });
}
