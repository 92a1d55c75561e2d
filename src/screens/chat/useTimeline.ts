import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { useMarkConversationReadMutation } from '../../api/generated/endpoints';
import { getLastSequence } from '../../chat/messageLog';
import { useMe } from '../../hooks/useMe';
import { useObservable } from '../../hooks/useObservable';
import { useRuntime } from '../../hooks/useRuntime';
import { useOperations } from '../../outbox/useOperations';
import { useAppSelector } from '../../stores/hooks';
import { buildTimeline } from './timeline';

/** While the screen is focused, keeps the conversation current and marks it as read. */
export function useTimeline(conversationId: string) {
  const { messages: messageStore } = useRuntime();
  const feed = messageStore.getFeed(conversationId);
  const state = useObservable(feed);
  const me = useMe();
  const allSends = useOperations('sendMessage');
  const deletions = useOperations('deleteMessage');
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(({ network }) => network.isOnline);
  const [markRead] = useMarkConversationReadMutation();

  // `isOnline` restarts it, because HTTP can work on a network that blocks the socket.
  useEffect(() => {
    if (isFocused) return messageStore.watch(conversationId);
  }, [conversationId, isFocused, isOnline, messageStore]);

  const sequence = getLastSequence(state.log);
  useEffect(() => {
    if (!isFocused || !isOnline || sequence === 0) return;
    void markRead({ conversationId, readMarkerInput: { sequence } });
  }, [conversationId, isFocused, isOnline, markRead, sequence]);

  const messages = state.log?.messages;
  const rows = useMemo(() => {
    const sends = allSends.filter(({ args }) => args.conversationId === conversationId);
    return me ? buildTimeline({ messages: messages ?? [], sends, deletions, me }) : [];
  }, [allSends, conversationId, deletions, me, messages]);

  return { ...state, feed, rows };
}
