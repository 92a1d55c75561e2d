import { screen } from '@testing-library/react-native';

import { createRider } from '../../../../dev/testing/communityFactories';
import { FakeApi } from '../../../../dev/testing/FakeApi';
import { press } from '../../../../dev/testing/press';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createPage, ME } from '../../../../dev/testing/startRuntime';
import { createStoredTrip } from '../../../../dev/testing/trips';
import EditTripScreen from '../../trips/EditTripScreen';
import TripDetailScreen from '../../trips/TripDetailScreen';

const params = { tripId: 'trip-1' };
const DANA = createRider({ id: '00000000-0000-4000-8000-000000000002' });

function createApi(tripFields) {
  return new FakeApi()
    .on('GET /trips/trip-1', createStoredTrip(tripFields))
    .on('GET /participant-candidates', createPage([DANA]));
}

it('saves the chosen participants with the trip', async () => {
  const api = createApi().on('PATCH /trips/trip-1', createStoredTrip());
  await renderScreen(EditTripScreen, { params, api });

  await press('Dana', 'checkbox');
  await press('Save');

  expect(api.getRequests('PATCH /trips/trip-1')[0].body.participants).toEqual([DANA.id]);
});

it('names a participant who is no longer a friend', async () => {
  const api = createApi({ participants: ['rider-1'] }).on(
    'GET /riders/rider-1',
    createRider({ displayName: 'Omer' }),
  );

  await renderScreen(TripDetailScreen, { params, api });

  expect(await screen.findByText('Omer')).toBeOnTheScreen();
});

it('lets a participant remove themselves', async () => {
  const api = createApi({ user: DANA, participants: [ME.id] }).on('POST /trips/trip-1/leave', {});
  const { hasGoneBack } = await renderScreen(TripDetailScreen, { params, api });

  await press('Remove me from this ride');
  await press('Remove me from this ride');

  expect(api.getRequests('POST /trips/trip-1/leave')).toHaveLength(1);
  expect(hasGoneBack()).toBe(true);
});
