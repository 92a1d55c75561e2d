import { useSocketConnection } from '../api/socket/useSocketConnection';
import { useCandidatePrefetch } from '../screens/community/participants/useParticipant';
import { useLiveRideSynchronization, useRouteGuidance } from '../screens/companion/hooks';
import { useContactSynchronization } from '../screens/distress/hooks';
import { useStableSync } from '../screens/stable/useStableSync';

/** Mounted while a user is signed in, for work that no single screen owns. */
export default function SignedInTasks() {
  useContactSynchronization();
  useStableSync();
  useSocketConnection();
  useCandidatePrefetch();
  useLiveRideSynchronization();
  useRouteGuidance();
  return null;
}
