import { act, screen } from '@testing-library/react-native';

import { FakeApi, replyWithError } from '../../dev/testing/FakeApi';
import { renderScreen } from '../../dev/testing/renderScreen';
import {
  createPage,
  createTokens,
  flushPromises,
  startRuntime,
} from '../../dev/testing/startRuntime';
import { api as generatedApi } from '../api/generated/endpoints';
import { usePagedQuery } from '../hooks/usePagedQuery';
import List from './List';
import Text from './Text';

const recordRowRender = jest.fn();

function TripRow({ id }) {
  recordRowRender(id);
  return <Text testID="item">{id}</Text>;
}

function TripList() {
  const source = usePagedQuery('listTrips', {});
  return (
    <List
      source={source}
      renderItem={({ id }) => <TripRow id={id} />}
      empty={{ icon: 'map', title: 'No rides', message: 'Record one' }}
    />
  );
}

function listShownIds() {
  return screen.queryAllByTestId('item').map(({ props }) => props.children);
}

async function restartWithCachedList() {
  const app = await startRuntime({
    api: new FakeApi().on('GET /trips', createPage([{ id: 'cached' }])),
  });
  await app.runtime.store.dispatch(generatedApi.endpoints.listTrips.initiate({}));
  await flushPromises();
  return app.restart();
}

function servePagesOfOne(ids) {
  return ({ params }) => {
    const index = ids.indexOf(params.cursor) + 1;
    return createPage([{ id: ids[index] }], index < ids.length - 1 ? ids[index] : null);
  };
}

it('shows a cached list without waiting for the network', async () => {
  const app = await restartWithCachedList();
  app.api.on('GET /trips', () => new Promise(() => {}));

  await renderScreen(TripList, { app });

  expect(listShownIds()).toEqual(['cached']);
});

it('replaces a cached list with the response', async () => {
  const app = await restartWithCachedList();
  app.api.on('GET /trips', createPage([{ id: 'fresh' }]));

  await renderScreen(TripList, { app });

  expect(await screen.findByText('fresh')).toBeOnTheScreen();
});

it('keeps a cached list readable offline', async () => {
  const app = await restartWithCachedList();
  app.setOnline(false);

  await renderScreen(TripList, { app });

  expect(listShownIds()).toEqual(['cached']);
});

it('hides a cached list that the server now refuses', async () => {
  const app = await restartWithCachedList();
  app.api.on('GET /trips', replyWithError(404, 'not_found'));

  await renderScreen(TripList, { app });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

it("O5: does not show another account's cached list", async () => {
  const app = await restartWithCachedList();
  await app.runtime.session.start(createTokens('00000000-0000-4000-8000-000000000002'));
  app.setOnline(false);

  await renderScreen(TripList, { app });

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

it('shows guidance for an empty list', async () => {
  await renderScreen(TripList, { api: new FakeApi().on('GET /trips', createPage([])) });

  expect(await screen.findByText('Record one')).toBeOnTheScreen();
});

it('loads pages while the end of the list is in view', async () => {
  await renderScreen(TripList, {
    api: new FakeApi().on('GET /trips', servePagesOfOne(['a', 'b', 'c'])),
  });

  await screen.findByText('c');

  expect(listShownIds()).toEqual(['a', 'b', 'c']);
});

it('does not render earlier rows again when a page arrives', async () => {
  await renderScreen(TripList, {
    api: new FakeApi().on('GET /trips', servePagesOfOne(['first', 'second'])),
  });

  await screen.findByText('second');

  expect(recordRowRender.mock.calls.filter(([id]) => id === 'first')).toHaveLength(1);
});

it('leaves no gap when a new item shifts the pages', async () => {
  const api = new FakeApi().on('GET /trips', servePagesOfOne(['a', 'b']));
  const { runtime } = await renderScreen(TripList, { api });
  await screen.findByText('b');

  api.on('GET /trips', servePagesOfOne(['new', 'a', 'b']));
  act(() => void runtime.store.dispatch(generatedApi.util.invalidateTags(['trips'])));
  await screen.findByText('new');
  await screen.findByText('a');
  await screen.findByText('b');

  expect(listShownIds().sort()).toEqual(['a', 'b', 'new']);
});
