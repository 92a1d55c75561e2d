import type { MemberStatus } from '../../api/generated/endpoints';
import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import BlockedUsersScreen from './friends/BlockedUsersScreen';
import FriendRequestsScreen from './friends/FriendRequestsScreen';
import RiderProfileScreen from './friends/RiderProfileScreen';
import GroupDetailScreen from './groups/GroupDetailScreen';
import GroupFormScreen from './groups/GroupFormScreen';
import GroupMembersScreen from './groups/GroupMembersScreen';
import NotificationsScreen from './notifications/NotificationsScreen';

export type CommunityParams = {
  RiderProfile: { userId: string };
  FriendRequests: undefined;
  BlockedUsers: undefined;
  GroupDetail: { groupId: string };
  GroupForm: { groupId: string } | undefined;
  GroupMembers: { groupId: string; status?: MemberStatus };
  Notifications: undefined;
};

export const communityScreens: ScreenDefinitions<CommunityParams> = {
  RiderProfile: {
    getComponent: () => RiderProfileScreen,
    path: 'riders/:userId',
    needsConnection: true,
  },
  FriendRequests: { getComponent: () => FriendRequestsScreen, needsConnection: true },
  BlockedUsers: { getComponent: () => BlockedUsersScreen, needsConnection: true },
  GroupDetail: { getComponent: () => GroupDetailScreen, path: 'groups/:groupId' },
  GroupForm: { getComponent: () => GroupFormScreen },
  GroupMembers: { getComponent: () => GroupMembersScreen, needsConnection: true },
  Notifications: {
    getComponent: () => NotificationsScreen,
    path: 'notifications',
    needsConnection: true,
  },
};
