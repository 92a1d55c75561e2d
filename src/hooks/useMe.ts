import { useGetMeQuery } from '../api/generated/endpoints';
import type { Me } from '../api/generated/endpoints';
import { useOperations } from '../outbox/useOperations';

/** The signed-in user with unsent profile edits applied; undefined until first loaded. */
export function useMe(): Me | undefined {
  const { data } = useGetMeQuery(undefined, {
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ data }) => ({ data }),
  });
  const updates = useOperations('updateMe').map(({ args }) => args.meUpdate);
  return data && updates.length > 0 ? (Object.assign({}, data, ...updates) as Me) : data;
}
