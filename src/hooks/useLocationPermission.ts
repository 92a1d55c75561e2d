import { useCallback, useEffect, useState } from 'react';

import type { LocationPermission } from '../services/location';
import { useDevice } from './useRuntime';

/** `permission` is undefined until read, and is read again when the user returns from Settings. */
export function useLocationPermission() {
  const { location, system } = useDevice();
  const [permission, setPermission] = useState<LocationPermission>();

  useEffect(() => {
    const readPermission = () => void location.getPermission().then(setPermission);
    readPermission();
    return system.subscribeToForeground((isForeground) => isForeground && readPermission());
  }, [location, system]);

  const requestPermission = useCallback(async () => {
    const result = await location.requestPermission();
    setPermission(result);
    return result;
  }, [location]);

  const isAllowed = permission === 'granted' || permission === 'approximate';
  return { permission, isAllowed, requestPermission };
}
