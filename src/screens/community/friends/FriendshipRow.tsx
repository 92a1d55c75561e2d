import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Rider } from '../../../api/generated/endpoints';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { colors } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import RequestButtons from '../RequestButtons';
import RiderRow from '../RiderRow';
import { useFriendshipActions } from './useFriendshipActions';

function FriendshipControl({ rider }: { rider: Rider }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isBusy, ...actions } = useFriendshipActions(rider);
  switch (rider.friendshipState) {
    case 'none':
      return (
        <Button
          isCompact
          variant="outline"
          icon="person-add-outline"
          label={t('community.friends.add')}
          isBusy={isBusy}
          onPress={actions.sendRequest}
        />
      );
    case 'outgoing':
      return (
        <Button
          isCompact
          variant="link"
          label={t('community.friends.cancel')}
          isDisabled={isBusy}
          onPress={actions.cancelRequest}
        />
      );
    case 'incoming':
      return (
        <RequestButtons
          requester={rider}
          acceptLabel={t('community.friends.accept')}
          isBusy={isBusy}
          onAccept={actions.acceptRequest}
          onDecline={actions.declineRequest}
        />
      );
    case 'friends':
      return (
        <IconButton
          icon="chatbubble-outline"
          color={colors.accentText}
          label={t('community.friends.messageNamed', { name: rider.displayName })}
          onPress={() => navigation.navigate('DirectChat', { userId: rider.id })}
        />
      );
  }
}

export default function FriendshipRow({ rider }: { rider: Rider }) {
  const { t } = useTranslation();
  return (
    <RiderRow
      rider={rider}
      subtitle={joinDetails(t(`common.regions.${rider.region}`), t(`common.levels.${rider.level}`))}
      // The key keeps a recycled row from inheriting another rider's busy state.
      trailing={<FriendshipControl key={rider.id} rider={rider} />}
      isTrailingWide={rider.friendshipState !== 'friends'}
    />
  );
}
