import type { GroupSummary } from '../../../api/generated/endpoints';
import type { Operation } from '../../../outbox/operations';
import { dedupeById } from '../../../utils/lists';

/** `conversationId` is null until the server has the group. */
export type GroupView = Omit<GroupSummary, 'conversationId'> & {
  conversationId: string | null;
  /** Its oldest unsent write, which holds any later ones. */
  operation?: Operation;
};

export function toPendingGroup(operation: Operation<'createGroup'>): GroupView {
  return {
    description: '',
    isPrivate: true,
    photoUrl: null,
    ...operation.args.groupCreate,
    conversationId: null,
    memberCount: 1,
    memberStatus: 'member',
    isAdmin: true,
    pendingCount: 0,
    hiddenAt: null,
    createdAt: operation.createdAt,
    operation,
  };
}

export function applyGroupUpdates(
  group: GroupView,
  updates: Operation<'updateGroup'>[],
): GroupView {
  const ownUpdates = updates.filter(({ entityId }) => entityId === group.id);
  // The same object, so that its memoised row does not render again.
  if (ownUpdates.length === 0) return group;
  const changes = ownUpdates.map(({ args }) => args.groupUpdate);
  return Object.assign({ operation: ownUpdates[0] }, group, ...changes) as GroupView;
}

interface GroupOperations {
  creations: Operation<'createGroup'>[];
  updates: Operation<'updateGroup'>[];
  deletions: Operation<'deleteGroup'>[];
}

/** Unsent groups come first, newest first. A group whose deletion was refused is shown again. */
export function mergeGroups(
  storedGroups: readonly GroupView[],
  { creations, updates, deletions }: GroupOperations,
): GroupView[] {
  const deletedIds = deletions.filter(({ error }) => !error).map(({ entityId }) => entityId);
  return dedupeById([...creations.map(toPendingGroup).reverse(), ...storedGroups])
    .filter(({ id }) => !deletedIds.includes(id))
    .map((group) => applyGroupUpdates(group, updates));
}
