import { useSyncExternalStore } from 'react';

import { useRuntime } from '../hooks/useRuntime';
import type { Operation } from './operations';

/** The entity's first unsent operation. If that one was refused, it holds the later ones. */
export function useEntityOperation(entityId: string | undefined): Operation | undefined {
  const { outbox } = useRuntime();
  return useSyncExternalStore(outbox.subscribe, () =>
    outbox.getOperations().find((operation) => operation.entityId === entityId),
  );
}
