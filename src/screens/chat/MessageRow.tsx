import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Text from '../../components/Text';
import { spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import HiddenNotice from '../moderation/HiddenNotice';
import AdCard from './AdCard';
import { getUserName } from './chatLabels';
import MessageBubble from './MessageBubble';
import ProposalCard from './ProposalCard';
import type { TimelineRow } from './timeline';
import { useMessageActions } from './useMessageActions';

interface MessageRowProps extends TimelineRow {
  isGroup: boolean;
}

function MessageRow({ message, isOwn, startsDay, isFirstOfSender, isGroup }: MessageRowProps) {
  const { t } = useTranslation();
  const { openMenu, retrySend } = useMessageActions(message, isOwn);
  const senderName = isGroup && !isOwn && isFirstOfSender ? getUserName(message.sender) : undefined;

  return (
    <View style={isFirstOfSender ? styles.firstOfSender : styles.continuation}>
      {startsDay && (
        <Text variant="metadata" role="heading" isCentered style={styles.day}>
          {formatDay(message.sentAt)}
        </Text>
      )}
      <View style={[styles.content, isOwn ? styles.own : styles.received]}>
        {!!message.adId && <AdCard adId={message.adId} />}
        {message.proposalId ? (
          <ProposalCard proposalId={message.proposalId} onLongPress={openMenu} />
        ) : (
          <MessageBubble
            message={message}
            isOwn={isOwn}
            senderName={senderName}
            onLongPress={openMenu}
          />
        )}
        {message.hiddenAt && !message.deletedAt && (
          <View style={styles.notice}>
            <HiddenNotice targetType="message" targetId={message.id} />
          </View>
        )}
        {message.operation?.error && (
          <Button
            isCompact
            variant="outline"
            icon="refresh"
            label={t('common.actions.retry')}
            onPress={retrySend}
          />
        )}
      </View>
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  firstOfSender: { paddingTop: spacing.md },
  continuation: { paddingTop: spacing.xs },
  day: { paddingBottom: spacing.md },
  content: { width: '84%', gap: spacing.xs },
  notice: { alignSelf: 'stretch' },
  own: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  received: { alignSelf: 'flex-start', alignItems: 'flex-start' },
});
