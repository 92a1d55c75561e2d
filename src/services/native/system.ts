import { AppState, I18nManager, Vibration } from 'react-native';
import RNRestart from 'react-native-restart';

import type { SystemService } from '../system';

/** Android saves the direction asynchronously, and a restart kills the process at once. */
const RESTART_DELAY_MS = 500;

const VIBRATION_PATTERNS_MS = { tick: 40, alert: [0, 500, 250, 500, 250, 500] };

export const system: SystemService = {
  subscribeToForeground(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` under a system prompt, such as the one that confirms a call.
      if (state !== 'active' && state !== 'background') return;
      const isForeground = state === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },

  applyLayoutDirection(direction) {
    const isRtl = direction === 'rtl';
    // allowRTL(false) keeps English left-to-right on a phone that is set to Hebrew.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    // A restart from the background would open the app, or interrupt a ride's recording.
    if (I18nManager.isRTL !== isRtl && AppState.currentState !== 'background') {
      setTimeout(() => RNRestart.restart(), RESTART_DELAY_MS);
    }
  },

  vibrate: (pattern) => Vibration.vibrate(VIBRATION_PATTERNS_MS[pattern]),
};
