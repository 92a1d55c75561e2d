import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createPage, startRuntime } from '../../../dev/testing/startRuntime';
import CommunityScreen from './CommunityScreen';

it('lists all riders when another screen opens it to find friends', async () => {
  const { api } = await renderScreen(CommunityScreen, { params: { discover: 'friends' } });

  expect(api.getRequests('GET /riders')).toHaveLength(1);
});

it('leads from an empty inbox to the groups that can be joined', async () => {
  const api = new FakeApi().on('GET /conversations', createPage([]));
  await renderScreen(CommunityScreen, { api });
  await press('Chats', 'tab');

  await press('Find a group');

  expect(api.getRequests('GET /groups').at(-1).params.scope).toBe('discover');
});

it.each([
  ['Chats', 'No connection. Changes are saved and sent later.'],
  ['Friends', 'No connection. Changes here need one.'],
])('words the offline banner of the %s tab as "%s"', async (tab, bannerText) => {
  const app = await startRuntime();
  app.setOnline(false);
  await renderScreen(CommunityScreen, { app });

  await press(tab, 'tab');

  expect(screen.getByText(bannerText)).toBeOnTheScreen();
});
