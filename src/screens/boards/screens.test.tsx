import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AD_ID, createAd, SELLER } from '../../../dev/testing/adFactories';
import { FakeApi } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createPage, ME } from '../../../dev/testing/startRuntime';
import AdDetailScreen from './AdDetailScreen';
import BoardsScreen from './BoardsScreen';
import FavoriteAdsScreen from './FavoriteAdsScreen';
import MyAdsScreen from './MyAdsScreen';

function renderWithAd(Component, fields = {}) {
  const ad = createAd(fields);
  const api = new FakeApi()
    .on('GET /ads', createPage([ad]))
    .on('GET /me/ads', createPage([ad]))
    .on('GET /me/favorite-ads', createPage([]))
    .on(`GET /ads/${AD_ID}`, ad);
  return renderScreen(Component, { api, params: { adId: AD_ID } });
}

afterEach(() => jest.restoreAllMocks());

it('requests the filters that were chosen in the sheet', async () => {
  const { api } = await renderWithAd(BoardsScreen);

  await press('Filter');
  for (const name of [/Up to.*30,000/, 'Arava', 'Jumping']) await press(name, 'radio');
  await press('Show ads');

  expect(api.getRequests('GET /ads').at(-1).params).toEqual({
    board: 'horses',
    maxPrice: 30000,
    region: 'arava',
    category: 'jumping',
  });
});

it('does not carry a horse category to the equipment board', async () => {
  const { api } = await renderWithAd(BoardsScreen);
  await press('Category');
  await press('Jumping', 'radio');

  await press('Equipment', 'tab');

  expect(api.getRequests('GET /ads').at(-1).params).toEqual({ board: 'equipment' });
});

it('drops a cached ad from the board once it has expired', async () => {
  await renderWithAd(BoardsScreen, { expiresAt: '2020-01-01T00:00:00Z' });

  expect(screen.getByText('No horses for sale yet')).toBeOnTheScreen();
});

it('opens the direct chat with the ad attached', async () => {
  const { navigations } = await renderWithAd(AdDetailScreen);

  await press('Message seller');

  expect(navigations).toEqual([{ name: 'DirectChat', params: { userId: SELLER.id, adId: AD_ID } }]);
});

it('offers no message for a sold ad', async () => {
  await renderWithAd(AdDetailScreen, { status: 'sold' });

  expect(screen.getByText('Sold')).toBeOnTheScreen();
  expect(screen.queryByText('Message seller')).toBeNull();
});

it('queues only the last favourite choice while offline', async () => {
  const { device, runtime } = await renderWithAd(AdDetailScreen);
  await act(() => device.network.setOnline(false));

  await press('Add to favourites');
  await press('Remove from favourites');

  expect(runtime.outbox.getOperations().map(({ args }) => args.adFavoriteUpdate)).toEqual([
    { isFavorite: false },
  ]);
});

async function markAdSoldOffline() {
  const app = await renderWithAd(BoardsScreen, { userId: ME.id });
  screen.unmount();
  await renderScreen(MyAdsScreen, { app });
  await act(() => app.device.network.setOnline(false));
  await press('Mark as sold');
  return app;
}

it('acceptance 8: an ad marked sold offline is sold in My Ads', async () => {
  await markAdSoldOffline();

  expect(screen.getByText('Sold')).toBeOnTheScreen();
});

it('acceptance 8: an ad marked sold offline leaves the board', async () => {
  const app = await markAdSoldOffline();
  screen.unmount();

  await renderScreen(BoardsScreen, { app });

  expect(screen.getByText('No horses for sale yet')).toBeOnTheScreen();
});

it('does not renew an ad on the second tap of a double tap on "Mark as sold"', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await markAdSoldOffline();

  await press('Renew');

  expect(screen.getByText('Sold')).toBeOnTheScreen();
});

it('shows only the main action of an ad at a large text size', async () => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 360, height: 640, fontScale: 1.5 });

  await renderWithAd(MyAdsScreen, { userId: ME.id });

  expect(screen.getByText('Mark as sold')).toBeOnTheScreen();
  expect(screen.queryByText('Edit')).toBeNull();
});

it('makes an expired ad active when it is renewed', async () => {
  const expired = { status: 'expired', expiresAt: '2020-01-01T00:00:00Z' };
  const { device } = await renderWithAd(MyAdsScreen, expired);
  await act(() => device.network.setOnline(false));

  await press('Renew');

  expect(screen.getByText('Active')).toBeOnTheScreen();
});

async function applyPriceRange(minimum, maximum) {
  await press('Price');
  fireEvent.changeText(screen.getByLabelText('Minimum'), minimum);
  fireEvent.changeText(screen.getByLabelText('Maximum'), maximum);
  await press('Show ads');
}

it.each([
  ['12,500', '₪20000', { board: 'horses', minPrice: 12500, maxPrice: 20000 }],
  ['', '0', { board: 'horses', maxPrice: 0 }],
])('requests the typed price range "%s" to "%s"', async (minimum, maximum, expected) => {
  const { api } = await renderWithAd(BoardsScreen);

  await applyPriceRange(minimum, maximum);

  expect(api.getRequests('GET /ads').at(-1).params).toEqual(expected);
});

it('refuses a maximum price below the minimum', async () => {
  await renderWithAd(BoardsScreen);

  await applyPriceRange('5000', '400');

  expect(screen.getByText('Lower than the minimum')).toBeOnTheScreen();
});

it('lists a favourite that was added offline', async () => {
  const app = await renderWithAd(AdDetailScreen);
  await act(() => app.device.network.setOnline(false));
  await press('Add to favourites');
  screen.unmount();

  await renderScreen(FavoriteAdsScreen, { app });

  expect(screen.getByText('Arabian mare')).toBeOnTheScreen();
});
