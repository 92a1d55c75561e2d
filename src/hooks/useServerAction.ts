import { useState } from 'react';

import { callEndpoint } from '../api/endpointTypes';
import type { ApiTag, EndpointArgs, MutationName } from '../api/endpointTypes';
import { api } from '../api/generated/endpoints';
import { useToast } from '../components/overlays/ToastHost';
import { useConfirm } from '../components/overlays/useConfirm';
import { useAppDispatch } from '../stores/hooks';

export interface ActionOptions {
  confirmation?: Parameters<ReturnType<typeof useConfirm>>[0];
  successMessage?: string;
  /** Tags to refetch besides the endpoint's own. */
  invalidates?: ApiTag[];
  /** Runs before the refetch, for a screen that the action makes inaccessible. */
  onSuccess?: () => void;
}

/** Runs writes that depend on other riders, and so need the server's answer, not the outbox. */
export function useServerAction() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  async function runAction<Name extends MutationName>(
    endpoint: Name,
    args: EndpointArgs<Name>,
    { confirmation, successMessage, invalidates = [], onSuccess }: ActionOptions = {},
  ): Promise<void> {
    if (confirmation && !(await confirm(confirmation))) return;
    setIsBusy(true);
    try {
      await dispatch(callEndpoint(endpoint, args)).unwrap();
      if (successMessage) toast.show(successMessage);
      onSuccess?.();
      dispatch(api.util.invalidateTags(['notifications', ...invalidates]));
      // The control stays busy until the screen holds the new state.
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    } catch (error) {
      toast.showError(error);
    } finally {
      setIsBusy(false);
    }
  }

  return { runAction, isBusy };
}
