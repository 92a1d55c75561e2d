import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenDirectConversationMutation } from '../../api/generated/endpoints';
import type { ConversationDetail } from '../../api/generated/endpoints';
import QueryScreen from '../../components/QueryScreen';
import type { RootScreenProps } from '../../navigation/types';
import ConversationView from './ConversationView';
import { useInboxItem } from './useInboxItem';

export default function DirectChatScreen({ route }: RootScreenProps<'DirectChat'>) {
  const { t } = useTranslation();
  const { userId, adId } = route.params;
  const [openConversation, { data, error }] = useOpenDirectConversationMutation();
  const refetch = useCallback(() => openConversation({ userId }), [openConversation, userId]);
  useEffect(() => void refetch(), [refetch]);

  const inboxItem = useInboxItem(({ peer }) => peer?.id === userId);
  const currentData: ConversationDetail | undefined = data?.peer?.id === userId ? data : inboxItem;
  return (
    <QueryScreen
      query={{ currentData, error, refetch }}
      title={t('chat.title')}
      skeleton="messages"
    >
      {(conversation) => (
        <ConversationView key={conversation.id} conversation={conversation} adId={adId} />
      )}
    </QueryScreen>
  );
}
