import type { AxiosInstance } from 'axios';

import type { MutationName } from '../api/endpointTypes';
import { toApiError } from '../api/errors';
import { api } from '../api/generated/endpoints';
import type { Runtime } from '../runtime';
import { suspensionChanged } from './session';
import type { AppThunk } from './store';

/** The queued writes that the server accepts from a suspended account. */
export const SAFETY_ENDPOINTS: readonly MutationName[] = [
  'endLiveRide',
  'revokeLiveLink',
  'saveDistressEvent',
];

export function applySuspension(): AppThunk<void> {
  return (dispatch, _, runtime) => {
    dispatch(suspensionChanged(true));
    runtime.resumeSending();
  };
}

/** Any response can reveal a suspension. */
export function watchForSuspension(axios: AxiosInstance, runtime: Runtime): void {
  axios.interceptors.response.use(undefined, (error: unknown) => {
    // A response can arrive after the sign-out.
    if (runtime.session.tokens && toApiError(error).code === 'account_suspended') {
      runtime.store.dispatch(applySuspension());
    }
    throw error;
  });
}

/** Rejects while the account is suspended. Otherwise reopens the app and sends its unsent work. */
export function checkReinstatement(): AppThunk<Promise<void>> {
  return async (dispatch, _, runtime) => {
    await runtime.http.send({ url: '/me' });
    dispatch(api.util.resetApiState());
    dispatch(suspensionChanged(false));
    runtime.resumeSending();
    for (const { id, error } of runtime.outbox.getOperations()) {
      if (error?.code === 'account_suspended') await runtime.outbox.retry(id);
    }
  };
}
