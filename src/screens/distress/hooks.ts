import { useObservable } from '../../hooks/useObservable';
import { useRuntime } from '../../hooks/useRuntime';
import { useSynchronization } from '../../hooks/useSynchronization';

export function useEmergencyContacts() {
  return useObservable(useRuntime().emergencyContacts);
}

export function useContactSynchronization(): void {
  useSynchronization(useRuntime().emergencyContacts);
}
