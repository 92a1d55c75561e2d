import { useEffect, useState } from 'react';

import type { LatLng } from '../services/map';
import { useLocationPermission } from './useLocationPermission';
import { useDevice } from './useRuntime';

const FIX_TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 5 * 60_000;
/** About 1 km: the request URL, which is the cache key, stays the same around a stable. */
const POSITION_DECIMALS = 2;

export interface NearMe {
  status: 'off' | 'locating' | 'located' | 'denied' | 'unavailable';
  /** Rounded. Null unless `status` is `located`. */
  position: LatLng | null;
  /** Asks for permission if needed, and reads the position once. */
  enable: () => Promise<void>;
  disable: () => void;
}

function roundPosition({ lat, lng }: LatLng): LatLng {
  return {
    lat: Number(lat.toFixed(POSITION_DECIMALS)),
    lng: Number(lng.toFixed(POSITION_DECIMALS)),
  };
}

/**
 * The rider's position for a list that sorts by distance. See NearMeChip and NearMeNotice.
 * With `startsWhenAllowed`, it is on from the start if the permission is already granted.
 */
export function useNearMe({ startsWhenAllowed = false } = {}): NearMe {
  const { location } = useDevice();
  const { isAllowed, requestPermission } = useLocationPermission();
  // `unavailable` after a timeout; null until the first result.
  const [result, setResult] = useState<LatLng | 'unavailable' | null>(null);
  const [isChosen, setIsChosen] = useState<boolean>();
  const isEnabled = isChosen ?? (startsWhenAllowed && isAllowed);
  const isLocating = isEnabled && isAllowed && result === null;

  useEffect(() => {
    if (!isLocating) return;
    let isCurrent = true;
    const handleFix = (fix: LatLng | null) =>
      isCurrent && setResult(fix ? roundPosition(fix) : 'unavailable');
    const lastKnownFix = location.getLastKnownFix();
    void lastKnownFix.then(
      (fix) => fix && Date.now() - fix.timestampMs < MAX_FIX_AGE_MS && handleFix(fix),
    );
    const stopWatching = location.watchPosition(handleFix);
    const timer = setTimeout(() => void lastKnownFix.then(handleFix), FIX_TIMEOUT_MS);
    return () => {
      isCurrent = false;
      stopWatching();
      clearTimeout(timer);
    };
  }, [isLocating, location]);

  const getStatus = () => {
    if (!isEnabled) return 'off';
    if (!isAllowed) return 'denied';
    if (result === null) return 'locating';
    return result === 'unavailable' ? result : 'located';
  };
  return {
    status: getStatus(),
    position: isEnabled && isAllowed && result !== 'unavailable' ? result : null,
    enable: async () => {
      if (!isAllowed) await requestPermission();
      setResult(null);
      setIsChosen(true);
    },
    disable: () => setIsChosen(false),
  };
}
