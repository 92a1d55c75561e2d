import { useEffect, useEffectEvent, useState } from 'react';

import { isPlausibleFix } from '../recording/plausibility';
import type { Fix } from '../services/location';
import { useLocationPermission } from './useLocationPermission';
import { useDevice } from './useRuntime';

const MAX_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 15_000;
const SLOW_FIX_DELAY_MS = 10_000;

/** `slow` still waits: a receiver without network assistance can need a minute. */
export type PreciseFixStatus = 'idle' | 'locating' | 'slow' | 'denied';

function isPreciseFix(fix: Fix): boolean {
  const isRecent = Date.now() - fix.timestampMs <= MAX_FIX_AGE_MS;
  return isRecent && fix.accuracyM <= MAX_ACCURACY_M && isPlausibleFix(fix);
}

/** While `isActive`, asks for permission and passes on the fixes that are fit to pin a place. */
export function usePreciseFix(isActive: boolean, onFix: (fix: Fix) => void): PreciseFixStatus {
  const { location } = useDevice();
  const { permission, requestPermission } = useLocationPermission();
  const [isSlow, setIsSlow] = useState(false);
  const isWatching = isActive && permission === 'granted';
  const needsPrompt = isActive && permission === 'undetermined';
  const handleFix = useEffectEvent((fix: Fix) => isPreciseFix(fix) && onFix(fix));

  useEffect(() => {
    if (needsPrompt) void requestPermission();
  }, [needsPrompt, requestPermission]);

  useEffect(() => {
    if (!isWatching) return;
    const stopWatching = location.watchPosition((fix) => handleFix(fix));
    const timer = setTimeout(() => setIsSlow(true), SLOW_FIX_DELAY_MS);
    return () => {
      stopWatching();
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isWatching, location]);

  if (!isActive) return 'idle';
  if (isWatching) return isSlow ? 'slow' : 'locating';
  return permission === undefined || needsPrompt ? 'locating' : 'denied';
}
