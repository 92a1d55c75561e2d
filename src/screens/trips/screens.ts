import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import EditTripScreen from './EditTripScreen';
import MyTripsScreen from './MyTripsScreen';
import RecorderScreen from './recorder/RecorderScreen';
import SaveTripScreen from './SaveTripScreen';
import TripDetailScreen from './TripDetailScreen';

export type TripsParams = {
  Recorder: { routeId?: string } | undefined;
  SaveTrip: undefined;
  MyTrips: undefined;
  TripDetail: { tripId: string };
  EditTrip: { tripId: string };
};

export const tripsScreens: ScreenDefinitions<TripsParams> = {
  Recorder: { getComponent: () => RecorderScreen, path: 'recorder' },
  SaveTrip: { getComponent: () => SaveTripScreen },
  MyTrips: { getComponent: () => MyTripsScreen },
  TripDetail: { getComponent: () => TripDetailScreen, path: 'trips/:tripId' },
  EditTrip: { getComponent: () => EditTripScreen },
};
