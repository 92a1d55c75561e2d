import { useEffect, useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../stores/hooks';
import { createConnectionListener } from './connectionListener';

/** Holds the socket while the caller is mounted and the app is online and in the foreground. */
export function useSocketConnection(): void {
  const runtime = useRuntime();
  const isOnline = useAppSelector(({ network }) => network.isOnline);
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => runtime.device.system.subscribeToForeground(setIsForeground), [runtime]);

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    runtime.socket.start(createConnectionListener(runtime));
    return () => runtime.socket.stop();
  }, [isForeground, isOnline, runtime]);
}
