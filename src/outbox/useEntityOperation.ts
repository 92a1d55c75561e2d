import type { Operation } from './operations';
import { useAllOperations } from './useOperations';

/** The entity's first unsent operation. If that one was refused, it holds the later ones. */
export function useEntityOperation(entityId: string): Operation | undefined {
  return useAllOperations().find((operation) => operation.entityId === entityId);
}
