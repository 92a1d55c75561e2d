import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlays/ToastHost';
import { useConfirm } from '../../components/overlays/useConfirm';
import { useRuntime } from '../../hooks/useRuntime';
import { draftRemoved } from '../../stores/drafts';

export function getRideDraftKey(rideId: string): string {
  return `ride-${rideId}`;
}

/** The recorder's commands that can fail or need a confirmation. */
export function useRideActions() {
  const { t } = useTranslation();
  const { recorder, session, store } = useRuntime();
  const toast = useToast();
  const confirm = useConfirm();
  const showStartFailure = () => toast.show(t('trips.recorder.startFailed'), 'error');

  /** Resolves to whether the ride was discarded. */
  const discardRide = async (): Promise<boolean> => {
    const isConfirmed = await confirm({
      title: t('trips.discard.title'),
      message: t('trips.discard.message'),
      confirmLabel: t('trips.discard.action'),
      cancelLabel: t('trips.discard.keep'),
      isDestructive: true,
    });
    const { ride } = recorder.getState();
    if (!isConfirmed || !ride || !session.accountId) return false;
    store.dispatch(
      draftRemoved({ accountId: session.accountId, draftKey: getRideDraftKey(ride.id) }),
    );
    await recorder.clearRide().catch(toast.showError);
    return recorder.getState().ride === null;
  };

  return {
    startRide: (routeId?: string) => recorder.startRide(routeId).catch(showStartFailure),
    resumeRide: () => recorder.resumeRide().catch(showStartFailure),
    discardRide,
  };
}
