import { useEffect } from 'react';

import { useObservable } from '../../hooks/useObservable';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../stores/hooks';

export function useEmergencyContacts() {
  return useObservable(useRuntime().emergencyContacts);
}

/** Reads the server's contacts after sign-in, on reconnecting and on each return to the app. */
export function useContactSynchronization(): void {
  const { device, emergencyContacts } = useRuntime();
  const isOnline = useAppSelector(({ network }) => network.isOnline);
  useEffect(() => {
    if (!isOnline) return;
    void emergencyContacts.synchronize();
    return device.system.subscribeToForeground((isForeground) => {
      if (isForeground) void emergencyContacts.synchronize();
    });
  }, [device, emergencyContacts, isOnline]);
}
