import { screen } from '@testing-library/react-native';

import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { createReport } from '../../../dev/testing/hazardFixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import RouteHazardWarnings from './RouteHazardWarnings';

function renderWarnings(response) {
  const api = new FakeApi().on('GET /routes/route/hazards', response);
  return renderScreen(() => <RouteHazardWarnings routeId="route" />, { api });
}

it('gives the distance along the route and from it', async () => {
  await renderWarnings({ items: [createReport({ distanceAlongKm: 3.4, distanceFromRouteM: 80 })] });
  expect(await screen.findByText(/^3.4 km from the start · 80 m off the trail/)).toBeOnTheScreen();
});

it('says so when the hazards could not be checked', async () => {
  await renderWarnings(replyWithError(404, 'not_found'));
  expect(await screen.findByText('Hazards on this route could not be checked')).toBeOnTheScreen();
});
