import { useContactSynchronization } from '../screens/distress/hooks';

/** Mounted while a user is signed in, for work that no single screen owns. */
export default function SignedInTasks() {
  useContactSynchronization();
  return null;
}
