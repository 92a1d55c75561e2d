import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { colors } from '../../theme';
import FeedTab from './friends/FeedTab';
import FriendsTab from './friends/FriendsTab';
import GroupsTab from './groups/GroupsTab';
import NotificationBell from './notifications/NotificationBell';
import { useDirectoryFilter } from './useDirectoryFilter';

type Tab = 'groups' | 'friends' | 'feed';

export default function CommunityScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState<Tab>('groups');
  const friendFilter = useDirectoryFilter();
  const requests = usePagedQuery('listFriendRequests', { direction: 'incoming' });
  useRefetchOnReturn(requests.refetch);

  const handleFindRiders = () => {
    friendFilter.showAll();
    setTab('friends');
  };

  return (
    <Screen
      title={t('common.tabs.Community')}
      background={tab === 'groups' || tab === 'feed' ? colors.page : colors.card}
      actions={
        <>
          {tab === 'groups' && (
            <IconButton
              icon="add"
              label={t('community.groups.create')}
              onPress={() => navigation.navigate('GroupForm')}
            />
          )}
          <NotificationBell />
        </>
      }
    >
      <SegmentedTabs
        value={tab}
        onChange={setTab}
        tabs={[
          { value: 'groups', label: t('community.tabs.groups') },
          {
            value: 'friends',
            label: t('community.tabs.friends'),
            badgeCount: requests.items?.length,
          },
          { value: 'feed', label: t('community.tabs.feed') },
        ]}
      />
      {tab === 'groups' && <GroupsTab />}
      {tab === 'friends' && <FriendsTab filter={friendFilter} requests={requests} />}
      {tab === 'feed' && <FeedTab onFindRiders={handleFindRiders} />}
    </Screen>
  );
}
