import { api } from '../../api/generated/endpoints';
import type { Runtime } from '../../runtime';
import { applyChanges, STABLE_ENDPOINTS } from './changes';
import type { StableChange } from './changes';

interface MutationLifecycle {
  extra: Runtime;
  queryFulfilled: Promise<unknown>;
}

async function storeChange(change: StableChange, { extra, queryFulfilled }: MutationLifecycle) {
  const { http, responseCache, session, store } = extra;
  const { accountId } = session;
  const isAccepted = await queryFulfilled.then(
    () => true,
    () => false,
  );
  if (!isAccepted || !accountId || accountId !== session.accountId) return;
  store.dispatch(
    api.util.updateQueryData('getStable', undefined, (stable) => applyChanges(stable, [change])),
  );
  const { data } = api.endpoints.getStable.select()(store.getState());
  if (data) await responseCache.write(accountId, http.getUrl({ url: '/stable' }), data);
}

/**
 * A change that the server accepted leaves the outbox even if the connection drops before the refetch.
 * Applying it to the stored stable keeps it, and its reminders, until the next sync.
 */
export function retainSentChanges(): void {
  for (const endpoint of STABLE_ENDPOINTS) {
    const onQueryStarted = (args: unknown, lifecycle: MutationLifecycle) =>
      storeChange({ endpoint, args } as StableChange, lifecycle);
    api.enhanceEndpoints({ endpoints: { [endpoint]: { onQueryStarted } } });
  }
}
