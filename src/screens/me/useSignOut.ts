import { useTranslation } from 'react-i18next';

import { isActive } from '../../companion/LiveRideStore';
import { useConfirm } from '../../components/overlays/useConfirm';
import { useRuntime } from '../../hooks/useRuntime';
import { signOut } from '../../stores/signOut';

/** Asks first, and names the work that would be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { liveRide, outbox, recorder, store } = useRuntime();
  const confirm = useConfirm();
  return async () => {
    const unsentCount = outbox.getOperations().length;
    const warnings = [
      recorder.getState().ride && t('trips.signOutWarning'),
      isActive(liveRide.store.getState()) && t('companion.signOut.warning'),
      unsentCount > 0 && t('me.signOut.unsent', { count: unsentCount }),
      t('me.signOut.message'),
    ];
    const isConfirmed = await confirm({
      title: t('me.signOut.title'),
      message: warnings.filter(Boolean).join('\n\n'),
      confirmLabel: t('me.signOut.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const canSignOut =
      (await liveRide.endBeforeSignOut()) ||
      (await confirm({
        title: t('companion.signOut.title'),
        message: t('companion.signOut.message'),
        confirmLabel: t('companion.signOut.action'),
        isDestructive: true,
      }));
    if (canSignOut) await store.dispatch(signOut());
  };
}
