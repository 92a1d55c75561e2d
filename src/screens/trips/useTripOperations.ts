import { useMemo } from 'react';

import { useOperations } from '../../outbox/useOperations';
import type { TripOperations } from './pendingTrips';

export function useTripOperations(): TripOperations {
  const creations = useOperations('createTrip');
  const updates = useOperations('updateTrip');
  const deletions = useOperations('deleteTrip');
  return useMemo(() => ({ creations, updates, deletions }), [creations, deletions, updates]);
}
