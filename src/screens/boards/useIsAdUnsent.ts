import { useOperations } from '../../outbox/useOperations';

/** True while the server does not have the ad. */
export function useIsAdUnsent(adId: string): boolean {
  return useOperations('createAd').some(({ entityId }) => entityId === adId);
}
