import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthParams } from '../screens/auth/screens';
import type { BoardsParams } from '../screens/boards/screens';
import type { BusinessesParams } from '../screens/businesses/screens';
import type { ChatParams } from '../screens/chat/screens';
import type { CommunityParams } from '../screens/community/screens';
import type { CompanionParams } from '../screens/companion/screens';
import type { DistressParams } from '../screens/distress/screens';
import type { EditorParams } from '../screens/editor/screens';
import type { EventsParams } from '../screens/events/screens';
import type { HazardsParams } from '../screens/hazards/screens';
import type { HomeParams } from '../screens/home/screens';
import type { MagazineParams } from '../screens/magazine/screens';
import type { MeParams } from '../screens/me/screens';
import type { RoutesParams } from '../screens/routes/screens';
import type { StableParams } from '../screens/stable/screens';
import type { TripsParams } from '../screens/trips/screens';

export type TabParams = {
  Home: undefined;
  Routes: undefined;
  Boards: undefined;
  Community: { discover: 'groups' | 'friends' } | undefined;
  Me: undefined;
};

/** Params hold ids, never objects, so that a link can open any screen. */
export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AuthParams &
  BoardsParams &
  BusinessesParams &
  ChatParams &
  CommunityParams &
  CompanionParams &
  DistressParams &
  EditorParams &
  EventsParams &
  HazardsParams &
  HomeParams &
  MagazineParams &
  MeParams &
  RoutesParams &
  StableParams &
  TripsParams;

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- interface merging
    interface RootParamList extends RootParams {}
  }
}
