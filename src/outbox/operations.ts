import type { ApiTag, EndpointArgs, MutationName } from '../api/endpointTypes';
import type { ApiError } from '../api/errors';

/** A write to queue: a generated endpoint and its arguments. */
export interface OperationRequest<Name extends MutationName = MutationName> {
  endpoint: Name;
  args: EndpointArgs<Name>;
  /** Names the operation for the user in the list of unsent items. */
  title: string;
  /** Operations on one entity run in order, and a failed one holds the later ones. */
  entityId: string;
  /** Entities whose earlier operations must succeed first, such as a record's horse. */
  dependsOn?: string[];
  /** Operations with one key run in order, but a failed one holds nothing. */
  queueKey?: string;
  /** The media URLs in `args`. Local ones are uploaded first and replaced. */
  mediaUrls?: string[];
  /** Tags to refetch besides the endpoint's own. */
  invalidates?: ApiTag[];
  /** A deletion drops the entity's unsent operations, and treats a 404 as success. */
  isDeletion?: boolean;
  /** Treats a 404 as success, for a write that is pointless once its item is gone. */
  ignoresNotFound?: boolean;
}

/** The stored form, version 1: renaming an endpoint or its arguments needs a migration. */
export interface Operation<
  Name extends MutationName = MutationName,
> extends OperationRequest<Name> {
  formatVersion: 1;
  id: string;
  sequence: number;
  createdAt: string;
  /** The server's URL for each local media URL that has been uploaded. */
  uploadedUrls: Record<string, string>;
  /** Why the server refused it. A failed operation is a draft until it is edited or retried. */
  error: ApiError | null;
}

export function isWaitingFor(operation: Operation, earlier: Operation): boolean {
  return (
    earlier.entityId === operation.entityId ||
    (operation.dependsOn?.includes(earlier.entityId) ?? false) ||
    (operation.queueKey !== undefined && earlier.queueKey === operation.queueKey && !earlier.error)
  );
}
