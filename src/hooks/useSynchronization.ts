import { useEffect } from 'react';

import { useAppSelector } from '../stores/hooks';
import { useDevice } from './useRuntime';

/** Synchronises `target` on mounting, on reconnecting and on each return to the app. */
export function useSynchronization(target: { synchronize(): Promise<void> }): void {
  const { system } = useDevice();
  const isOnline = useAppSelector(({ network }) => network.isOnline);
  useEffect(() => {
    if (!isOnline) return;
    void target.synchronize();
    return system.subscribeToForeground((isForeground) => {
      if (isForeground) void target.synchronize();
    });
  }, [isOnline, system, target]);
}
