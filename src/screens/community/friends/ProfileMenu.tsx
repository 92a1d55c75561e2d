import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RiderProfile } from '../../../api/generated/endpoints';
import IconButton from '../../../components/IconButton';
import { useActionMenu } from '../../../components/overlays/useActionMenu';
import { useReportContent } from '../../moderation/useReportContent';
import { useFriendshipActions } from './useFriendshipActions';

export default function ProfileMenu({ rider }: { rider: RiderProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const { removeFriend, blockRider } = useFriendshipActions(rider);
  const reportAction = useReportContent({ targetType: 'profile', targetId: rider.id });
  const handleMore = () =>
    showMenu(rider.displayName, [
      rider.friendshipState === 'friends' && {
        label: t('community.friends.remove'),
        icon: 'person-remove-outline',
        onPress: removeFriend,
      },
      reportAction,
      {
        label: t('community.blocks.block'),
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => blockRider(navigation.goBack),
      },
    ]);
  return (
    <IconButton icon="ellipsis-horizontal" label={t('common.actions.more')} onPress={handleMore} />
  );
}
