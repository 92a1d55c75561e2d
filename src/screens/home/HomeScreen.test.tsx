import { screen } from '@testing-library/react-native';

import {
  ARTICLE_ID,
  createArticle,
  createEvent,
  EVENT_ID,
} from '../../../dev/testing/contentFixtures';
import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import HomeScreen from './HomeScreen';

const HOME = {
  events: [createEvent()],
  articles: [createArticle()],
  dueCare: [{ id: 'r', type: 'shoeing', nextDue: '2099-01-01', horseId: 'h', horseName: 'Luna' }],
};

it('fills every section', async () => {
  await renderScreen(HomeScreen, { api: new FakeApi().on('GET /home', HOME) });
  expect(screen.getAllByText(/Luna|Winter cup|Hooves in winter/)).toHaveLength(3);
});

it('requests GET /home once', async () => {
  const { api } = await renderScreen(HomeScreen, { api: new FakeApi().on('GET /home', HOME) });
  expect(api.getRequests('GET /home')).toHaveLength(1);
});

it.each([
  [/Luna/, { name: 'HorseDetail', params: { horseId: 'h' } }],
  [/Winter cup/, { name: 'EventDetail', params: { eventId: EVENT_ID } }],
  [/Hooves in winter/, { name: 'ArticleDetail', params: { articleId: ARTICLE_ID } }],
])('opens the detail of %s', async (name, expectedNavigation) => {
  const api = new FakeApi().on('GET /home', HOME);
  const { navigations } = await renderScreen(HomeScreen, { api });
  await press(name);
  expect(navigations).toEqual([expectedNavigation]);
});

it('leaves out an event that has ended since the response was cached', async () => {
  const events = [createEvent({ endsAt: '2020-01-01T00:00:00Z' })];
  await renderScreen(HomeScreen, { api: new FakeApi().on('GET /home', { ...HOME, events }) });
  expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
});

it('offers a retry in each section when the request fails', async () => {
  const api = new FakeApi().on('GET /home', replyWithError(400, 'unknown'));
  await renderScreen(HomeScreen, { api });
  expect(screen.getAllByRole('button', { name: /This did not load/ })).toHaveLength(3);
});

it('keeps the shortcuts usable when the request fails', async () => {
  const api = new FakeApi().on('GET /home', replyWithError(400, 'unknown'));
  const { navigations } = await renderScreen(HomeScreen, { api });
  await press(/Record ride/);
  expect(navigations).toEqual([{ name: 'Recorder' }]);
});
