import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createPage } from '../../../dev/testing/startRuntime';
import SearchScreen from './SearchScreen';

function createRider(displayName) {
  return { id: displayName, displayName, avatarUrl: null, region: 'north', level: 'pro' };
}

async function searchFor(text, riders) {
  const none = createPage([]);
  const api = new FakeApi()
    .on('GET /search', { routes: none, riders, businesses: none, ads: none })
    .on('GET /riders', createPage([createRider('Dana'), createRider('Daniel')]));
  await renderScreen(SearchScreen, { api });
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  return api;
}

it('searches every domain in one request', async () => {
  const api = await searchFor(' dan ', createPage([createRider('Dana')]));
  await screen.findByText('Dana');
  expect(api.getRequests('GET /search').map(({ params }) => params)).toEqual([{ q: 'dan' }]);
});

it('omits a domain that has no match', async () => {
  await searchFor('dan', createPage([createRider('Dana')]));
  await screen.findByText('Dana');
  expect(screen.queryByRole('heading', { name: 'Routes' })).toBeNull();
});

it('lists all the results of one domain', async () => {
  await searchFor('dan', createPage([createRider('Dana')], 'next'));
  await screen.findByText('Dana');
  await press('See all');
  expect(screen.getByText('Daniel')).toBeOnTheScreen();
});
