import type { GroupCreate } from '../../../api/generated/endpoints';
import type { Outbox } from '../../../outbox/Outbox';
import type { GroupView } from './pendingGroups';

type GroupValues = Required<GroupCreate>;

function getMediaUrls({ photoUrl }: GroupValues): string[] {
  return photoUrl ? [photoUrl] : [];
}

/** `replacedId` is the operation of a queued creation that this one corrects. */
export function enqueueGroupCreation(
  outbox: Outbox,
  values: GroupValues,
  replacedId?: string,
): Promise<void> {
  return outbox.enqueue(
    {
      endpoint: 'createGroup',
      args: { groupCreate: values },
      entityId: values.id,
      title: values.name,
      mediaUrls: getMediaUrls(values),
    },
    replacedId,
  );
}

export async function enqueueGroupUpdate(outbox: Outbox, values: GroupValues): Promise<void> {
  const { id, ...groupUpdate } = values;
  const operations = outbox.getOperations().filter(({ entityId }) => entityId === id);
  // The update is needed even then: the server ignores a replay, and may have the first attempt.
  const creation = operations.find(({ endpoint }) => endpoint === 'createGroup');
  if (creation) await enqueueGroupCreation(outbox, values, creation.id);
  await outbox.enqueue(
    {
      endpoint: 'updateGroup',
      args: { groupId: id, groupUpdate },
      entityId: id,
      title: values.name,
      mediaUrls: getMediaUrls(values),
    },
    operations.find(({ endpoint, error }) => endpoint === 'updateGroup' && error)?.id,
  );
}

export function enqueueGroupDeletion(outbox: Outbox, { id, name }: GroupView): Promise<void> {
  return outbox.enqueue({
    endpoint: 'deleteGroup',
    args: { groupId: id },
    entityId: id,
    title: name,
    isDeletion: true,
  });
}
