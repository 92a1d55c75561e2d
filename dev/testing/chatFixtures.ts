import { FakeApi, replyWithError } from './FakeApi';
import { createPage, ME } from './startRuntime';

export const YOAV = { id: 'user-yoav', displayName: 'Yoav', avatarUrl: null };
export const CONVERSATION = {
  id: 'chat',
  group: { id: 'group', name: 'Carmel riders', region: 'north', photoUrl: null },
  peer: null,
};
export const MESSAGES_PATH = '/conversations/chat/messages';

export function createMessage(sequence, { sender = YOAV, ...fields } = {}) {
  return {
    id: `message-${sequence}`,
    conversationId: CONVERSATION.id,
    sequence,
    senderId: sender?.id ?? null,
    sender,
    text: `Text ${sequence}`,
    mediaUrl: null,
    proposalId: null,
    adId: null,
    sentAt: '2027-01-10T06:12:00Z',
    deletedAt: null,
    hiddenAt: null,
    ...fields,
  };
}

export function createProposal(fields = {}) {
  return {
    id: 'proposal',
    groupId: 'group',
    groupName: 'Carmel riders',
    conversationId: CONVERSATION.id,
    organizer: YOAV,
    startsAt: '2027-01-16T05:30:00Z',
    meetingPoint: 'The lake',
    note: '',
    status: 'open',
    route: null,
    isRouteHidden: false,
    goingCount: 4,
    isGoing: null,
    canCancel: false,
    riders: [YOAV],
    ...fields,
  };
}

/** Serves one conversation, paging and deduplicating as the server does. */
export class FakeChatApi extends FakeApi {
  messages = [];
  /** The error code with which sends are refused. */
  refusalCode = null;

  constructor() {
    super();
    this.on('GET /conversations', createPage([]))
      .on('GET /conversations/chat', CONVERSATION)
      .on('GET /groups/group/proposals', createPage([]))
      .on('PUT /conversations/chat/read-marker', null)
      .on(`GET ${MESSAGES_PATH}`, ({ params }) => this.listMessages(params))
      .on(`POST ${MESSAGES_PATH}`, ({ body }) => this.storeMessage(body));
  }

  get lastSequence() {
    return this.messages.at(-1)?.sequence ?? 0;
  }

  addMessage(fields) {
    this.messages.push(createMessage(this.lastSequence + 1, fields));
    return this.messages.at(-1);
  }

  addMessages(count) {
    Array.from({ length: count }, () => this.addMessage());
    return this;
  }

  private listMessages({ after, before = Infinity, limit }) {
    const matching = this.messages.filter(
      ({ sequence }) => sequence > (after ?? 0) && sequence < before,
    );
    if (after === undefined) matching.reverse();
    const page = createPage(matching.slice(0, limit), matching.length > limit ? 'cursor' : null);
    return { ...page, lastSequence: this.lastSequence };
  }

  private storeMessage({ id, text }) {
    if (this.refusalCode) return replyWithError(422, this.refusalCode);
    const replayed = this.messages.find((message) => message.id === id);
    return replayed ?? this.addMessage({ id, text, sender: ME });
  }
}
