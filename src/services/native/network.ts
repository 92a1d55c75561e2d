import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../system';

// The default reachability check polls a Google server. A failed API call already tells as much.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkService = {
  subscribe(listener) {
    let lastReported: boolean | undefined;
    return NetInfo.addEventListener(({ isConnected }) => {
      // An unknown state (null) counts as online, so that requests are attempted.
      const isOnline = isConnected !== false;
      if (isOnline === lastReported) return;
      lastReported = isOnline;
      listener(isOnline);
    });
  },
};
