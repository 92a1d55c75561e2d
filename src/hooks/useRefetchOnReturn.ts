import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Refetches when the user comes back to a screen that stayed mounted. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const latestRefetch = useRef(refetch);
  latestRefetch.current = refetch;
  const wasFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasFocused.current) latestRefetch.current();
      wasFocused.current = true;
    }, []),
  );
}
