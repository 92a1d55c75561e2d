import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import type { ConversationDetail } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import Skeleton from '../../components/Skeleton';
import { useAppSelector } from '../../stores/hooks';
import { colors, spacing } from '../../theme';
import MessageRow from './MessageRow';
import type { TimelineRow } from './timeline';
import { useFollowNewest } from './useFollowNewest';
import { useTimeline } from './useTimeline';

export default function MessageList({ conversation }: { conversation: ConversationDetail }) {
  const { t } = useTranslation();
  const { feed, rows, log, error, history } = useTimeline(conversation.id);
  const isOnline = useAppSelector(({ network }) => network.isOnline);
  const { isFollowing, followNewest, listProps } = useFollowNewest<TimelineRow>();

  const newestUnsentId = rows.at(-1)?.message.operation?.id;
  useEffect(() => {
    if (newestUnsentId) followNewest();
  }, [followNewest, newestUnsentId]);

  const renderPlaceholder = () => {
    if (log) {
      const message = t(conversation.group ? 'chat.empty.group' : 'chat.empty.direct');
      return (
        <EmptyState icon="chatbubbles-outline" title={t('chat.empty.title')} message={message} />
      );
    }
    if (error) return <ErrorState error={error} onRetry={() => feed.synchronize()} />;
    return <Skeleton shape="messages" />;
  };
  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>{renderPlaceholder()}</ScrollView>
    );
  }

  const renderSynchronizationStatus = () =>
    error && isOnline ? (
      <Button
        variant="link"
        icon="refresh"
        label={t('chat.loadNewer')}
        onPress={() => feed.synchronize()}
      />
    ) : null;

  const renderHistoryStatus = () => {
    if (history === 'loading') return <ActivityIndicator color={colors.accentText} />;
    if (history === 'idle') return null;
    return <Button variant="link" label={t('chat.loadOlder')} onPress={() => feed.loadOlder()} />;
  };

  return (
    <View style={styles.fill}>
      <FlashList
        {...listProps}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ message }) => (message.proposalId ? 'proposal' : 'bubble')}
        renderItem={({ item }) => <MessageRow {...item} isGroup={conversation.group !== null} />}
        ListHeaderComponent={renderHistoryStatus()}
        ListFooterComponent={renderSynchronizationStatus()}
        onStartReached={() => feed.loadOlder()}
        onStartReachedThreshold={1}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {!isFollowing && (
        <View style={styles.jumpButton}>
          <IconButton
            isFloating
            icon="chevron-down"
            label={t('chat.jumpToNewest')}
            onPress={followNewest}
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
