import { useMemo, useSyncExternalStore } from 'react';

import type { MutationName } from '../api/endpointTypes';
import { useRuntime } from '../hooks/useRuntime';
import type { Operation } from './operations';

export function useAllOperations(): readonly Operation[] {
  const { outbox } = useRuntime();
  return useSyncExternalStore(outbox.subscribe, outbox.getOperations);
}

/** The unsent operations of one endpoint, oldest first, for a screen to merge into its data. */
export function useOperations<Name extends MutationName>(endpoint: Name): Operation<Name>[] {
  const operations = useAllOperations();
  return useMemo(
    () => operations.filter((operation) => operation.endpoint === endpoint) as Operation<Name>[],
    [operations, endpoint],
  );
}

export function useUploadProgress(operationId: string): number | null {
  const { outbox } = useRuntime();
  return useSyncExternalStore(outbox.subscribe, () => outbox.getProgress(operationId));
}
