import { getAccountDirectory } from '../utils/accountPaths';
import { accountDraftsRemoved } from './drafts';
import type { AppThunk } from './store';

/** Removes everything that the phone holds for the signed-in account. */
export function clearAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _, { device, savedRoutes, session }) => {
    const { accountId } = session;
    if (!accountId) return;
    // Map regions lie outside the account's directory.
    await savedRoutes.removeAll();
    await session.end();
    dispatch(accountDraftsRemoved(accountId));
    const scheduledIds = await device.pushScheduler.listScheduledIds();
    await Promise.all(scheduledIds.map((id) => device.pushScheduler.cancel(id)));
    await device.files.remove(getAccountDirectory(accountId));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _, { http, session }) => {
    const data = { refreshToken: session.tokens?.refreshToken };
    // Signing out must work without a signal; the token is then deleted but not revoked.
    http.send({ url: '/auth/sign-out', method: 'POST', data }).catch(() => undefined);
    return dispatch(clearAccount());
  };
}
