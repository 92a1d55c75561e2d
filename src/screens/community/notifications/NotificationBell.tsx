import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetUnreadNotificationCountQuery } from '../../../api/generated/endpoints';
import IconButton from '../../../components/IconButton';
import { useRefetchOnReturn } from '../../../hooks/useRefetchOnReturn';

export default function NotificationBell({ isFloating }: { isFloating?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData, refetch } = useGetUnreadNotificationCountQuery();
  useRefetchOnReturn(refetch);
  return (
    <IconButton
      icon="notifications-outline"
      label={t('community.notifications.title')}
      isFloating={isFloating}
      badgeCount={currentData?.unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
