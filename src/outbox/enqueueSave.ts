import type { MutationName } from '../api/endpointTypes';
import type { OperationRequest } from './operations';
import type { Outbox } from './Outbox';

interface SaveRequests<Create extends MutationName, Update extends MutationName> {
  isNew: boolean;
  creation: OperationRequest<Create>;
  update: OperationRequest<Update>;
}

/** Queues a form that holds every field of its entity, so it supersedes the earlier updates. */
export async function enqueueSave<Create extends MutationName, Update extends MutationName>(
  outbox: Outbox,
  { isNew, creation, update }: SaveRequests<Create, Update>,
): Promise<void> {
  const earlier = outbox.getOperations().filter(({ entityId }) => entityId === update.entityId);
  // A creation that is merely unsent may be in flight, so only a refused one is replaced.
  const refused = earlier.find(({ endpoint, error }) => endpoint === creation.endpoint && error);
  if (isNew || refused) await outbox.enqueue(creation, refused?.id);
  else await outbox.enqueue(update);
  const superseded = earlier.filter(({ endpoint }) => endpoint === update.endpoint);
  await outbox.discard(...superseded.map(({ id }) => id));
}
