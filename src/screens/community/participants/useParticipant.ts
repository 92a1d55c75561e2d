import { useEffect } from 'react';

import {
  api,
  useGetRiderQuery,
  useListParticipantCandidatesQuery,
} from '../../../api/generated/endpoints';
import type { UserSummary } from '../../../api/generated/endpoints';

/** One large first page, which the response cache keeps for a ride that ends without signal. */
export const CANDIDATE_ARGS = { limit: 100 };

/** Fills the response cache at launch, while there is likely to be signal. */
export function useCandidatePrefetch(): void {
  const prefetchCandidates = api.usePrefetch('listParticipantCandidates');
  useEffect(() => {
    prefetchCandidates(CANDIDATE_ARGS);
  }, [prefetchCandidates]);
}

/** Resolves a participant's id, with a request of its own only if the candidates lack it. */
export function useParticipant(riderId: string): UserSummary | undefined {
  const candidates = useListParticipantCandidatesQuery(CANDIDATE_ARGS);
  const candidate = candidates.currentData?.items.find(({ id }) => id === riderId);
  const profile = useGetRiderQuery(
    { riderId },
    { skip: candidates.isLoading || candidate !== undefined },
  );
  return candidate ?? profile.currentData;
}
