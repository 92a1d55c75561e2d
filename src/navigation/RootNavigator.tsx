import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import type { ComponentType, ReactNode } from 'react';

import { useGetMeQuery } from '../api/generated/endpoints';
import { useDismissOverlays } from '../components/overlays/OverlayHost';
import { NeedsConnectionContext } from '../components/OfflineBanner';
import { authScreens } from '../screens/auth/screens';
import CompleteProfileScreen from '../screens/auth/CompleteProfileScreen';
import DeleteAccountScreen from '../screens/me/DeleteAccountScreen';
import SuspendedScreen from '../screens/moderation/SuspendedScreen';
import { useAppSelector } from '../stores/hooks';
import type { ScreenDefinition } from './screenDefinitions';
import { SIGNED_IN_SCREENS } from './signedInScreens';
import SignedInTasks from './SignedInTasks';
import TabNavigator from './TabNavigator';
import { useDeepLinks } from './useDeepLinks';

const Stack = createNativeStackNavigator();

const SUSPENDED_SCREENS = {
  Suspended: { getComponent: () => SuspendedScreen, needsConnection: true },
  DeleteAccount: { getComponent: () => DeleteAccountScreen, needsConnection: true },
};

function renderConnectedLayout({ children }: { children: ReactNode }) {
  return <NeedsConnectionContext value>{children}</NeedsConnectionContext>;
}

function renderScreens(screens: Record<string, ScreenDefinition>) {
  return Object.entries(screens).map(([name, { getComponent, needsConnection }]) => (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={getComponent as () => ComponentType}
      layout={needsConnection ? renderConnectedLayout : undefined}
    />
  ));
}

export default function RootNavigator({ isReady }: { isReady: boolean }) {
  const { isSignedIn, isSuspended } = useAppSelector((state) => state.session);
  const { currentData: me } = useGetMeQuery(undefined, { skip: !isSignedIn });
  // The app opens without waiting for the profile, which may be unreachable.
  const needsProfile = !isSuspended && me?.termsAcceptedAt === null;
  const isInApp = isSignedIn && !isSuspended && !needsProfile;
  const dismissOverlays = useDismissOverlays();
  // An overlay would outlive the screen that opened it, and show the account's data.
  useEffect(() => dismissOverlays, [dismissOverlays, isInApp, isSignedIn]);
  useDeepLinks(isReady && isInApp);

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!isSignedIn && renderScreens(authScreens)}
        {isSuspended && (
          // The key keeps an open DeleteAccount screen from outliving the stack beneath it.
          <Stack.Group navigationKey="suspended">{renderScreens(SUSPENDED_SCREENS)}</Stack.Group>
        )}
        {isSignedIn && needsProfile && (
          <Stack.Screen
            name="CompleteProfile"
            component={CompleteProfileScreen}
            layout={renderConnectedLayout}
          />
        )}
        {isInApp &&
          renderScreens({ Tabs: { getComponent: () => TabNavigator }, ...SIGNED_IN_SCREENS })}
      </Stack.Navigator>
      {isInApp && <SignedInTasks />}
    </>
  );
}
