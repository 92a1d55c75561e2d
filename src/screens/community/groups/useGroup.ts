import { useState } from 'react';

import { useGetGroupQuery } from '../../../api/generated/endpoints';
import type { QueryResult } from '../../../components/QueryScreen';
import { useOperations } from '../../../outbox/useOperations';
import { applyGroupUpdates, toPendingGroup } from './pendingGroups';
import type { GroupView } from './pendingGroups';

/** A group with its unsent edits. One that is still in the outbox needs no request. */
export function useGroup(groupId: string): QueryResult<GroupView> {
  const creation = useOperations('createGroup').find(({ entityId }) => entityId === groupId);
  const updates = useOperations('updateGroup');
  const query = useGetGroupQuery({ groupId }, { skip: creation !== undefined });
  // Shown between the upload and the first response, so that an open form keeps its values.
  const [lastCreation, setLastCreation] = useState(creation);
  if (creation && creation !== lastCreation) setLastCreation(creation);

  const group = query.currentData ?? (lastCreation && toPendingGroup(lastCreation));
  return { ...query, currentData: group && applyGroupUpdates(group, updates) };
}
