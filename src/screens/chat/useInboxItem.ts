import { useListConversationsQuery } from '../../api/generated/endpoints';
import type { InboxItem } from '../../api/generated/endpoints';

/** Finds a conversation in the cached inbox, which opens it at once and without a signal. */
export function useInboxItem(matches: (item: InboxItem) => boolean): InboxItem | undefined {
  return useListConversationsQuery({}).currentData?.items.find(matches);
}
