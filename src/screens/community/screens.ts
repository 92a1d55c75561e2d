import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type CommunityParams = {
  RiderProfile: { userId: string };
  GroupDetail: { groupId: string };
  Notifications: undefined;
  BlockedUsers: undefined;
};

export const communityScreens: ScreenDefinitions<CommunityParams> = {};
