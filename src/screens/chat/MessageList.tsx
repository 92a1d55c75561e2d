import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import type { ConversationDetail } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import Skeleton from '../../components/Skeleton';
import { colors, spacing } from '../../theme';
import MessageRow from './MessageRow';
import { useTimeline } from './useTimeline';

// Within this distance of the newest message, the list follows new ones.
const FOLLOW_DISTANCE = 120;
const JUMP_BUTTON_DISTANCE = 600;

export default function MessageList({ conversation }: { conversation: ConversationDetail }) {
  const { t } = useTranslation();
  const { feed, rows, log, error, history } = useTimeline(conversation.id);
  const listRef = useRef<FlashListRef<(typeof rows)[number]>>(null);
  const [isFarFromNewest, setIsFarFromNewest] = useState(false);
  const scrollToNewest = () => listRef.current?.scrollToOffset({ offset: 0, animated: true });

  const newestUnsentId = rows[0]?.message.operation?.id;
  useEffect(() => {
    if (newestUnsentId) scrollToNewest();
  }, [newestUnsentId]);

  const renderPlaceholder = () => {
    if (log) {
      const message = t(conversation.group ? 'chat.empty.group' : 'chat.empty.direct');
      return (
        <EmptyState icon="chatbubbles-outline" title={t('chat.empty.title')} message={message} />
      );
    }
    if (error) return <ErrorState error={error} onRetry={() => feed.synchronize()} />;
    return <Skeleton shape="rows" count={4} />;
  };
  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>{renderPlaceholder()}</ScrollView>
    );
  }

  const renderHistoryStatus = () => {
    if (history === 'loading') return <ActivityIndicator color={colors.accentText} />;
    if (history === 'idle') return null;
    return <Button variant="link" label={t('chat.loadOlder')} onPress={() => feed.loadOlder()} />;
  };

  return (
    <View style={styles.fill}>
      <FlashList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ message }) => (message.proposalId ? 'proposal' : 'bubble')}
        renderItem={({ item }) => <MessageRow row={item} isGroup={conversation.group !== null} />}
        ListFooterComponent={renderHistoryStatus()}
        onEndReached={() => feed.loadOlder()}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsFarFromNewest(nativeEvent.contentOffset.y > JUMP_BUTTON_DISTANCE)
        }
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: FOLLOW_DISTANCE }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {isFarFromNewest && (
        <View style={styles.jumpButton}>
          <IconButton
            isFloating
            icon="chevron-down"
            label={t('chat.jumpToNewest')}
            onPress={scrollToNewest}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingVertical: spacing.md, paddingHorizontal: spacing.gutter },
  placeholder: { flexGrow: 1, padding: spacing.gutter },
  jumpButton: { position: 'absolute', bottom: spacing.md, end: spacing.md },
});
