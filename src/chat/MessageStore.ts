import type { ChatMessage } from '../api/generated/endpoints';
import type { HttpClient } from '../api/HttpClient';
import type { ResponseCache } from '../api/ResponseCache';
import type { Unsubscribe } from '../services/common';
import { ConversationFeed } from './ConversationFeed';

/** The signed-in account's conversations that were opened or received a message. */
export class MessageStore {
  private accountId: string | null = null;
  private readonly feeds = new Map<string, ConversationFeed>();
  private readonly watchers = new Set<{ feed: ConversationFeed }>();

  constructor(
    private readonly http: HttpClient,
    private readonly cache: ResponseCache,
  ) {}

  switchAccount(accountId: string | null): void {
    if (accountId === this.accountId) return;
    this.accountId = accountId;
    this.feeds.forEach((feed) => feed.detach());
    this.feeds.clear();
  }

  getFeed(conversationId: string): ConversationFeed {
    const { accountId, cache, http } = this;
    const feed =
      this.feeds.get(conversationId) ??
      new ConversationFeed(conversationId, accountId, http, cache);
    this.feeds.set(conversationId, feed);
    return feed;
  }

  /** Synchronises the conversation now and after each reconnection, until unsubscribed. */
  watch(conversationId: string): Unsubscribe {
    const watcher = { feed: this.getFeed(conversationId) };
    this.watchers.add(watcher);
    void watcher.feed.synchronize();
    return () => this.watchers.delete(watcher);
  }

  async synchronizeWatched(): Promise<void> {
    await Promise.all([...this.watchers].map(({ feed }) => feed.synchronize()));
  }

  receive(message: ChatMessage): Promise<void> {
    return this.getFeed(message.conversationId).receive(message);
  }

  forget(conversationId: string): Promise<void> {
    return this.getFeed(conversationId).clear();
  }
}
