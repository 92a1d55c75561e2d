import type { Action, Middleware, ThunkDispatch } from '@reduxjs/toolkit';

import { callEndpoint } from '../api/endpointTypes';
import { api } from '../api/generated/endpoints';

/**
 * Fetches what My Trips shows after each write, even if no screen is showing it. Otherwise a trip
 * would leave the outbox without entering the response cache, and be missing when offline.
 */
export const tripCachingMiddleware: Middleware<
  object,
  unknown,
  ThunkDispatch<unknown, unknown, Action>
> =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    const result = next(action);
    const { createTrip, updateTrip, deleteTrip } = api.endpoints;
    const isSaved = createTrip.matchFulfilled(action) || updateTrip.matchFulfilled(action);
    if (isSaved) dispatch(callEndpoint('getTrip', { tripId: action.payload.id }));
    if (isSaved || deleteTrip.matchFulfilled(action)) {
      dispatch(callEndpoint('listTrips', {}));
      dispatch(callEndpoint('getTripTotals', undefined));
    }
    return result;
  };
