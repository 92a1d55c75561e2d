import { useTranslation } from 'react-i18next';

import { useGetConversationQuery } from '../../api/generated/endpoints';
import QueryScreen from '../../components/QueryScreen';
import type { RootScreenProps } from '../../navigation/types';
import ConversationView from './ConversationView';
import { useInboxItem } from './useInboxItem';

export default function ConversationScreen({ route }: RootScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const query = useGetConversationQuery({ conversationId });
  const inboxItem = useInboxItem(({ id }) => id === conversationId);
  return (
    <QueryScreen
      query={{ ...query, currentData: query.currentData ?? inboxItem }}
      title={t('chat.title')}
      skeleton="messages"
    >
      {(conversation) => <ConversationView key={conversation.id} conversation={conversation} />}
    </QueryScreen>
  );
}
