import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ConversationDetail } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { sizes, spacing } from '../../theme';
import { getConversationTitle } from './chatLabels';
import Composer from './Composer';
import MessageList from './MessageList';
import PinnedBar, { PINNED_BAR_PADDING } from './PinnedBar';

interface ConversationViewProps {
  conversation: ConversationDetail;
  /** An ad to attach to the next message. */
  adId?: string;
}

export default function ConversationView({ conversation, adId }: ConversationViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { id, group, peer } = conversation;
  const bodyRef = useRef<View>(null);
  // Measured, because the offline banner and large text move it.
  const [bodyTop, setBodyTop] = useState(insets.top + sizes.header);

  const actions = group && (
    <IconButton
      icon="people-outline"
      label={t('chat.groupDetails')}
      onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
    />
  );
  const footer =
    group || peer ? (
      <Composer
        key={adId}
        conversationId={id}
        initialAdId={adId}
        allowsProposals={group !== null}
      />
    ) : (
      <Text isCentered>{t('chat.errors.recipient_deleted')}</Text>
    );

  return (
    <Screen
      title={getConversationTitle(conversation)}
      actions={actions}
      footer={footer}
      footerStyle={styles.footer}
      distressTop={bodyTop + PINNED_BAR_PADDING}
    >
      <View
        ref={bodyRef}
        onLayout={() => bodyRef.current?.measureInWindow((_, top) => setBodyTop(top))}
        style={styles.body}
      >
        <PinnedBar conversation={conversation} />
        <MessageList conversation={conversation} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: { paddingHorizontal: spacing.md },
});
