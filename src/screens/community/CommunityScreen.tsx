import { useNavigation, useRoute } from '@react-navigation/native';
import type { RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import { NeedsConnectionContext } from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import type { TabParams } from '../../navigation/types';
import { colors } from '../../theme';
import Inbox from '../chat/Inbox';
import { useUnreadMessageCount } from '../chat/useUnreadMessageCount';
import FeedTab from './friends/FeedTab';
import FriendsTab from './friends/FriendsTab';
import GroupsTab from './groups/GroupsTab';
import NotificationBell from './notifications/NotificationBell';
import { useDirectoryFilter } from './useDirectoryFilter';

type Tab = 'chats' | 'groups' | 'friends' | 'feed';

export default function CommunityScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadMessageCount();
  const [tab, setTab] = useState<Tab>(unreadCount > 0 ? 'chats' : 'groups');
  const filters = { groups: useDirectoryFilter(), friends: useDirectoryFilter() };
  const requests = usePagedQuery('listFriendRequests', { direction: 'incoming' });
  useRefetchOnReturn(requests.refetch);

  const showDirectory = (subject: keyof typeof filters) => {
    filters[subject].showAll();
    setTab(subject);
  };

  // Each navigation brings a new params object, also while the tab stays mounted.
  const { params } = useRoute<RouteProp<TabParams, 'Community'>>();
  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params?.discover && params !== appliedParams) {
    setAppliedParams(params);
    showDirectory(params.discover);
  }

  // Only messages and changes to one's own groups go through the outbox.
  const queuesWrites = tab === 'chats' || (tab === 'groups' && !filters.groups.isDiscovering);

  return (
    <NeedsConnectionContext value={!queuesWrites}>
      <Screen
        title={t('common.tabs.Community')}
        background={tab === 'friends' ? colors.card : colors.page}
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
            { value: 'chats', label: t('chat.inbox.title'), badgeCount: unreadCount },
            { value: 'groups', label: t('community.tabs.groups') },
            {
              value: 'friends',
              label: t('community.tabs.friends'),
              badgeCount: requests.items?.length,
            },
            { value: 'feed', label: t('community.tabs.feed') },
          ]}
        />
        {tab === 'chats' && <Inbox onFindGroups={() => showDirectory('groups')} />}
        {tab === 'groups' && <GroupsTab filter={filters.groups} />}
        {tab === 'friends' && <FriendsTab filter={filters.friends} requests={requests} />}
        {tab === 'feed' && <FeedTab onFindRiders={() => showDirectory('friends')} />}
      </Screen>
    </NeedsConnectionContext>
  );
}
