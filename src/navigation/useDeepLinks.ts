import { StackActions } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { Keyboard, Linking } from 'react-native';

import { IsRetryContext } from '../components/ErrorBoundary';
import { useDismissOverlays } from '../components/overlays/OverlayHost';
import { useToast } from '../components/overlays/ToastHost';
import { LINK_PREFIX } from '../config/links';
import { useDevice } from '../hooks/useRuntime';
import { i18n } from '../i18n';
import { isShowingLink, parseLink } from './links';
import { navigationRef } from './navigationRef';

/**
 * Opens `dahara://` links and tapped notifications. A link that arrives before `canOpen`, at
 * launch or while signed out, waits for it; the container's own linking would drop it.
 */
export function useDeepLinks(canOpen: boolean): void {
  const { pushScheduler } = useDevice();
  const dismissOverlays = useDismissOverlays();
  const toast = useToast();
  const isRetry = use(IsRetryContext);
  const [pendingPath, setPendingPath] = useState<string | null>(null);

  useEffect(() => {
    const handleUrl = (url: string | null) => {
      if (url?.startsWith(LINK_PREFIX)) setPendingPath(url.slice(LINK_PREFIX.length));
    };
    // The system keeps returning the launch link, which may be the one that crashed.
    if (!isRetry) {
      void Linking.getInitialURL().then(handleUrl);
      void pushScheduler.getLaunchLink().then((link) => link && setPendingPath(link));
    }
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    const unsubscribeFromTaps = pushScheduler.subscribeToTaps(setPendingPath);
    return () => {
      subscription.remove();
      unsubscribeFromTaps();
    };
  }, [isRetry, pushScheduler]);

  useEffect(() => {
    if (!canOpen || !pendingPath) return;
    setPendingPath(null);
    const link = parseLink(pendingPath);
    if (!link) return toast.show(i18n.t('device.invalidLink'), 'error');
    dismissOverlays();
    Keyboard.dismiss();
    if (isShowingLink(navigationRef.getCurrentRoute(), link)) return;
    navigationRef.dispatch(StackActions.push(link.name, link.params));
  }, [canOpen, dismissOverlays, pendingPath, toast]);
}
