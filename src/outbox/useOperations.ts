import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';

import type { MutationName } from '../api/endpointTypes';
import { useRuntime } from '../hooks/useRuntime';
import type { Operation } from './operations';

export function useAllOperations(): readonly Operation[] {
  const { outbox } = useRuntime();
  return useSyncExternalStore(outbox.subscribe, outbox.getOperations);
}

/** The unsent operations of one endpoint, oldest first, for a screen to merge into its data. */
export function useOperations<Name extends MutationName>(endpoint: Name): Operation<Name>[] {
  const { outbox } = useRuntime();
  // Returns the previous array while its items are the same, so other endpoints cause no render.
  const selectOperations = useMemo(
    () =>
      lruMemoize(
        (operations: readonly Operation[]) =>
          operations.filter((operation) => operation.endpoint === endpoint) as Operation<Name>[],
        { resultEqualityCheck: shallowEqual },
      ),
    [endpoint],
  );
  return useSyncExternalStore(outbox.subscribe, () => selectOperations(outbox.getOperations()));
}

export function useUploadProgress(operationId: string): number | null {
  const { outbox } = useRuntime();
  return useSyncExternalStore(outbox.subscribe, () => outbox.getProgress(operationId));
}
