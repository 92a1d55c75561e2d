import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { useServerAction } from '../../../hooks/useServerAction';
import type { GroupView } from './pendingGroups';

export default function GroupFooter({ group }: { group: GroupView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, isBusy } = useServerAction();
  const { id: groupId, conversationId } = group;
  switch (group.memberStatus) {
    case 'member':
      return (
        <Button
          icon="chatbubbles"
          label={t('community.groups.openChat')}
          isDisabled={!conversationId}
          onPress={() => conversationId && navigation.navigate('Conversation', { conversationId })}
        />
      );
    case 'pending':
      return (
        <Button
          variant="outline"
          label={t('community.friends.cancel')}
          isBusy={isBusy}
          onPress={() => runAction('leaveGroup', { groupId })}
        />
      );
    case null:
      return (
        <Button
          icon="person-add"
          label={t(group.isPrivate ? 'community.groups.requestToJoin' : 'community.groups.join')}
          isBusy={isBusy}
          onPress={() => runAction('joinGroup', { groupId })}
        />
      );
  }
}
