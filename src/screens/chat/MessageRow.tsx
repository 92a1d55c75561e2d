import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import { FieldError } from '../../components/form/Field';
import Text from '../../components/Text';
import { getErrorMessage } from '../../i18n/errorMessages';
import { spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import HiddenNotice from '../moderation/HiddenNotice';
import AdCard from './AdCard';
import { getUserName } from './chatLabels';
import MessageBubble from './MessageBubble';
import ProposalCard from './ProposalCard';
import type { TimelineRow } from './timeline';
import { useMessageActions } from './useMessageActions';

export default function MessageRow({ row, isGroup }: { row: TimelineRow; isGroup: boolean }) {
  const { t } = useTranslation();
  const { message, isOwn, startsDay, isFirstOfSender } = row;
  const { openMenu, retrySend } = useMessageActions(row);
  const senderName = isGroup && !isOwn && isFirstOfSender ? getUserName(message.sender) : undefined;
  const error = message.operation?.error;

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
        {error && (
          <>
            <FieldError message={getErrorMessage(error)} />
            <Button
              isCompact
              variant="link"
              icon="refresh"
              label={t('common.actions.retry')}
              onPress={retrySend}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  firstOfSender: { paddingTop: spacing.md },
  continuation: { paddingTop: spacing.xs },
  day: { paddingBottom: spacing.md },
  content: { width: '84%', gap: spacing.xs },
  notice: { alignSelf: 'stretch' },
  own: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  received: { alignSelf: 'flex-start', alignItems: 'flex-start' },
});
