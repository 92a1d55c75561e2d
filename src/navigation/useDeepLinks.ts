import { getStateFromPath, StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { LINK_PREFIX } from '../config/links';
import { useDevice } from '../hooks/useRuntime';
import { navigationRef } from './navigationRef';
import { SIGNED_IN_SCREENS } from './signedInScreens';

function openPath(path: string): void {
  const paths = Object.entries(SIGNED_IN_SCREENS).flatMap(([name, screen]) =>
    screen.path ? [[name, screen.path]] : [],
  );
  const route = getStateFromPath(path, { screens: Object.fromEntries(paths) })?.routes[0];
  if (route) navigationRef.dispatch(StackActions.push(route.name, route.params));
}

/**
 * Opens `dahara://` links and tapped notifications. A link that arrives before `canOpen`, at
 * launch or while signed out, waits for it; the container's own linking would drop it.
 */
export function useDeepLinks(canOpen: boolean): void {
  const { pushScheduler } = useDevice();
  const [pendingPath, setPendingPath] = useState<string | null>(null);

  useEffect(() => {
    const handleUrl = (url: string | null) => {
      if (url?.startsWith(LINK_PREFIX)) setPendingPath(url.slice(LINK_PREFIX.length));
    };
    void Linking.getInitialURL().then(handleUrl);
    void pushScheduler.getLaunchLink().then((link) => link && setPendingPath(link));
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    const unsubscribeFromTaps = pushScheduler.subscribeToTaps(setPendingPath);
    return () => {
      subscription.remove();
      unsubscribeFromTaps();
    };
  }, [pushScheduler]);

  useEffect(() => {
    if (!canOpen || !pendingPath) return;
    setPendingPath(null);
    openPath(pendingPath);
  }, [canOpen, pendingPath]);
}
