import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { useGetMeQuery } from '../api/generated/endpoints';
import { authScreens } from '../screens/auth/screens';
import CompleteProfileScreen from '../screens/auth/CompleteProfileScreen';
import { useAppSelector } from '../stores/hooks';
import type { ScreenDefinition } from './screenDefinitions';
import { SIGNED_IN_SCREENS } from './signedInScreens';
import SignedInTasks from './SignedInTasks';
import TabNavigator from './TabNavigator';
import { useDeepLinks } from './useDeepLinks';

const Stack = createNativeStackNavigator();

function renderScreens(screens: Record<string, ScreenDefinition>) {
  return Object.entries(screens).map(([name, { getComponent }]) => (
    <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
  ));
}

export default function RootNavigator({ isReady }: { isReady: boolean }) {
  const { isSignedIn } = useAppSelector((state) => state.session);
  const { currentData: me } = useGetMeQuery(undefined, { skip: !isSignedIn });
  // The app opens without waiting for the profile, which may be unreachable.
  const needsProfile = me?.termsAcceptedAt === null;
  const isInApp = isSignedIn && !needsProfile;
  useDeepLinks(isReady && isInApp);

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!isSignedIn && renderScreens(authScreens)}
        {isSignedIn && needsProfile && (
          <Stack.Screen name="CompleteProfile" component={CompleteProfileScreen} />
        )}
        {isInApp &&
          renderScreens({ Tabs: { getComponent: () => TabNavigator }, ...SIGNED_IN_SCREENS })}
      </Stack.Navigator>
      {isInApp && <SignedInTasks />}
    </>
  );
}
