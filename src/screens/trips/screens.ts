import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type TripsParams = {
  Recorder: { routeId?: string } | undefined;
  MyTrips: undefined;
  TripDetail: { tripId: string };
};

export const tripsScreens: ScreenDefinitions<TripsParams> = {};
