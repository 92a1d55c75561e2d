import { act, fireEvent, screen } from '@testing-library/react-native';

import { createProposal, FakeChatApi, MESSAGES_PATH } from '../../../dev/testing/chatFixtures';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { flushPromises } from '../../../dev/testing/startRuntime';
import ProposalDetailScreen from './ProposalDetailScreen';
import ProposalFormScreen from './ProposalFormScreen';

const ROUTE = {
  id: 'route',
  title: 'Carmel ridge',
  titleEn: null,
  region: 'north',
  difficulty: 'easy',
  distanceKm: 12,
  segmentStartIndexes: [0],
  geometry: {
    type: 'LineString',
    coordinates: [
      [35, 32.7],
      [35.01, 32.71],
    ],
  },
};

function renderDetail(fields) {
  const api = new FakeChatApi().on('GET /proposals/proposal', createProposal(fields));
  return renderScreen(ProposalDetailScreen, { api, params: { proposalId: 'proposal' } });
}

async function submitForm(date) {
  const params = { conversationId: 'chat' };
  const app = await renderScreen(ProposalFormScreen, { api: new FakeChatApi(), params });
  if (date) {
    await press(/^Date:/);
    fireEvent(screen.getByTestId('date-picker'), 'change', new Date(date));
  }
  fireEvent.changeText(screen.getByLabelText('Meeting point'), ' The lake ');
  await press('Send to the group');
  return app.api.getRequests(`POST ${MESSAGES_PATH}`).map(({ body }) => body.rideProposal);
}

it('starts the recorder on the route of the proposal', async () => {
  const { navigations } = await renderDetail({ route: ROUTE });

  await press('Start the ride');

  expect(navigations).toEqual([{ name: 'Recorder', params: { routeId: 'route' } }]);
});

it('says when the route is not shared with the rider', async () => {
  await renderDetail({ isRouteHidden: true });

  expect(await screen.findByText('The route is not shared with you')).toBeTruthy();
});

it('offers no answer and no start for a cancelled ride', async () => {
  await renderDetail({ status: 'cancelled' });

  await screen.findByText('Ride cancelled');
  expect(screen.queryByText('I’m in')).toBeNull();
  expect(screen.queryByText('Start the ride')).toBeNull();
});

it('lists no riders for a cancelled ride', async () => {
  await renderDetail({ status: 'cancelled' });

  await screen.findByText('Ride cancelled');
  expect(screen.queryByText('Who is going')).toBeNull();
});

it('cancels the ride after a confirmation', async () => {
  const { api } = await renderDetail({ canCancel: true });
  api.on('POST /proposals/proposal/cancel', null);

  await press('Cancel the ride');
  await press('Yes, cancel it');

  expect(api.getRequests('POST /proposals/proposal/cancel')).toHaveLength(1);
});

it('says offline that cancelling needs a connection', async () => {
  const { setOnline } = await renderDetail({ canCancel: true });

  await act(async () => {
    setOnline(false);
    await flushPromises();
  });

  expect(screen.getByText('Cancelling the ride needs a connection.')).toBeTruthy();
});

it('sends the chosen date and time as Israel time', async () => {
  expect(await submitForm('2099-01-17T12:00:00Z')).toEqual([
    { startsAt: '2099-01-17T05:30:00.000Z', meetingPoint: 'The lake', routeId: null },
  ]);
});

it('refuses a time that has passed', async () => {
  expect(await submitForm('2020-01-17T12:00:00Z')).toEqual([]);
  expect(screen.getByText('This time has passed')).toBeTruthy();
});

it('requires a date', async () => {
  expect(await submitForm()).toEqual([]);
  expect(screen.getByText('This field is required')).toBeTruthy();
});
