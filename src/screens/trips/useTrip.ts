import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';

import { useGetTripQuery } from '../../api/generated/endpoints';
import type { QueryResult } from '../../components/QueryScreen';
import { useOperations } from '../../outbox/useOperations';
import { applyUpdates, toPendingTrip } from './pendingTrips';
import type { ViewedTrip } from './pendingTrips';

/** A trip with its unsent edits. One that is still in the outbox needs no request. */
export function useTrip(tripId: string | undefined): QueryResult<ViewedTrip> {
  const creation = useOperations('createTrip').find(({ entityId }) => entityId === tripId);
  const updates = useOperations('updateTrip');
  const query = useGetTripQuery(tripId && !creation ? { tripId } : skipToken);
  // Shown between the upload and the first response, so that an open form keeps its values.
  const [lastCreation, setLastCreation] = useState(creation);
  if (creation && creation !== lastCreation) setLastCreation(creation);

  const currentData = useMemo(() => {
    // A link can give a mounted screen another `tripId`.
    const localTrip =
      lastCreation && lastCreation.entityId === tripId
        ? { ...toPendingTrip(lastCreation), operation: creation }
        : undefined;
    const trip: ViewedTrip | undefined = creation ? localTrip : (query.currentData ?? localTrip);
    return trip && applyUpdates(trip, updates);
  }, [creation, lastCreation, query.currentData, tripId, updates]);
  return { ...query, currentData };
}
