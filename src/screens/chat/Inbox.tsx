import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InboxItem } from '../../api/generated/endpoints';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import CountBadge from '../../components/CountBadge';
import List from '../../components/List';
import PendingBadge from '../../components/PendingBadge';
import Photo from '../../components/Photo';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useOperations } from '../../outbox/useOperations';
import { colors, radii, spacing } from '../../theme';
import { isolateUserText } from '../../utils/format';
import { describeLastMessage, formatMessageTime, getConversationTitle } from './chatLabels';

const PICTURE_SIZE = 52;

/** The author and the content are separate texts, because their directions can differ. */
function LastMessage({ item }: { item: InboxItem }) {
  const { author, content } = describeLastMessage(item, useMe()?.id);
  const textProps =
    item.unreadCount > 0
      ? ({ variant: 'label', color: colors.body } as const)
      : ({ variant: 'metadata' } as const);
  return (
    <Row gap={spacing.xs} style={styles.fill}>
      {!!author && (
        <Text
          {...textProps}
          numberOfLines={1}
          style={styles.author}
        >{`${isolateUserText(author)}:`}</Text>
      )}
      <Text {...textProps} isAuthored numberOfLines={1} style={styles.content}>
        {content}
      </Text>
    </Row>
  );
}

function InboxRow({ item }: { item: InboxItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, group, peer, lastMessage, unreadCount } = item;
  const unsent = useOperations('sendMessage').find(({ args }) => args.conversationId === id);

  return (
    <Card onPress={() => navigation.navigate('Conversation', { conversationId: id })}>
      <Row gap={spacing.md}>
        {group ? (
          <Photo url={group.photoUrl} region={group.region} seed={group.id} style={styles.photo} />
        ) : (
          <Avatar user={peer} size={PICTURE_SIZE} />
        )}
        <View style={styles.fill}>
          <Row>
            <Text variant="cardTitle" numberOfLines={1} style={styles.fill}>
              {getConversationTitle(item)}
            </Text>
            {lastMessage && <Text variant="metadata">{formatMessageTime(lastMessage.sentAt)}</Text>}
          </Row>
          <Row>
            <LastMessage item={item} />
            {unreadCount > 0 && (
              <View aria-label={t('chat.inbox.unread', { count: unreadCount })}>
                <CountBadge count={unreadCount} />
              </View>
            )}
          </Row>
          {unsent && <PendingBadge operation={unsent} />}
        </View>
      </Row>
    </Card>
  );
}

export default function Inbox({ onFindGroups }: { onFindGroups: () => void }) {
  const { t } = useTranslation();
  return (
    <List
      source={usePagedQuery('listConversations', {})}
      renderItem={(item) => <InboxRow item={item} />}
      gap={spacing.sm}
      empty={{
        icon: 'chatbubbles-outline',
        title: t('chat.inbox.emptyTitle'),
        message: t('chat.inbox.emptyMessage'),
        action: { label: t('chat.inbox.findGroups'), icon: 'search', onPress: onFindGroups },
      }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  author: { maxWidth: '50%', flexShrink: 0 },
  content: { flexShrink: 1 },
  photo: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.card },
});
