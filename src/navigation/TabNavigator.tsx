import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import BoardsScreen from '../screens/boards/BoardsScreen';
import { useUnreadMessageCount } from '../screens/chat/useUnreadMessageCount';
import CommunityScreen from '../screens/community/CommunityScreen';
import HomeScreen from '../screens/home/HomeScreen';
import MeScreen from '../screens/me/MeScreen';
import RoutesScreen from '../screens/routes/RoutesScreen';
import TabBar from './TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

export default function TabNavigator() {
  const unreadCount = useUnreadMessageCount();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Routes" getComponent={() => RoutesScreen} />
      <Tab.Screen name="Boards" getComponent={() => BoardsScreen} />
      <Tab.Screen
        name="Community"
        getComponent={() => CommunityScreen}
        options={{ tabBarBadge: unreadCount }}
      />
      <Tab.Screen name="Me" getComponent={() => MeScreen} />
    </Tab.Navigator>
  );
}
