import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createPage, flushPromises, startRuntime } from '../../../dev/testing/startRuntime';
import BusinessDetailScreen from './BusinessDetailScreen';
import BusinessesScreen from './BusinessesScreen';
import BusinessFormScreen from './BusinessFormScreen';

const FARRIER = {
  id: 'farrier-id',
  name: 'Avi',
  type: 'farrier',
  phone: '+972502345678',
  lat: 32.7,
  lng: 35,
  serviceArea: 'Carmel',
  description: '',
  verified: false,
  hiddenAt: null,
  hasMobilePhone: true,
  isMine: false,
  isClaimable: true,
  claimStatus: null,
};
const VET = { ...FARRIER, id: 'vet-id', name: 'Michal', type: 'vet' };

function findBusinesses({ params }) {
  return [FARRIER, VET].filter(({ type }) => type === (params.type ?? type));
}

function createDirectoryApi() {
  const bounds = { west: 35, south: 32, east: 35, north: 32 };
  return new FakeApi()
    .on('GET /businesses', (request) => createPage(findBusinesses(request)))
    .on('GET /businesses/map', (request) => {
      const businesses = findBusinesses(request);
      const clusters = businesses.map(({ id }) => ({
        lat: 32,
        lng: 35,
        count: 1,
        itemId: id,
        bounds,
      }));
      return { totalCount: businesses.length, clusters, businesses };
    });
}

function renderWithBusiness(Component, fields = {}) {
  const api = new FakeApi().on('GET /businesses/farrier-id', { ...FARRIER, ...fields });
  return renderScreen(Component, { api, params: { businessId: 'farrier-id' } });
}

async function emitPosition({ device }) {
  await act(() => device.location.emitFix({ lat: 32.731, lng: 35.004 }));
  await act(flushPromises);
}

it('acceptance 11: the farrier filter applies to both the list and the map', async () => {
  await renderScreen(BusinessesScreen, { api: createDirectoryApi() });

  await press('Farriers');

  expect(screen.getByText('Avi')).toBeOnTheScreen();
  expect(screen.queryByText('Michal')).toBeNull();
  await press('Show the map');
  expect(screen.getByRole('button', { name: 'business marker farrier-id' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'business marker vet-id' })).toBeNull();
});

it('sorts by distance from the start when location is allowed', async () => {
  const app = await renderScreen(BusinessesScreen, { api: createDirectoryApi() });

  await emitPosition(app);

  expect(app.api.getRequests('GET /businesses').at(-1).params).toEqual({ lat: 32.73, lng: 35 });
});

it('lists by name with no warning when location is denied', async () => {
  const app = await startRuntime({ api: createDirectoryApi() });
  app.device.location.setPermission('denied');

  await renderScreen(BusinessesScreen, { app });

  expect(screen.getByText('Avi')).toBeOnTheScreen();
  expect(screen.queryByText('Dahara has no access to your location')).toBeNull();
});

it('keeps the list by name when the nearest cannot be loaded', async () => {
  const api = new FakeApi().on('GET /businesses', ({ params }) =>
    params.lat ? replyWithError(422, 'invalid_input') : createPage([FARRIER]),
  );

  await emitPosition(await renderScreen(BusinessesScreen, { api }));

  expect(screen.getByText('Avi')).toBeOnTheScreen();
});

it('calls the business', async () => {
  const { device } = await renderWithBusiness(BusinessDetailScreen);

  await press('Call');

  expect(device.links.dialedPhones).toEqual(['+972502345678']);
});

it('opens WhatsApp for a mobile number', async () => {
  const { device } = await renderWithBusiness(BusinessDetailScreen);

  await press('WhatsApp message');

  expect(device.links.openedUrls).toEqual(['https://wa.me/972502345678']);
});

it('T5: copies a star number', async () => {
  const starNumber = { phone: '*3639', hasMobilePhone: false };
  const { device } = await renderWithBusiness(BusinessDetailScreen, starNumber);

  await press('Copy the number');

  expect(device.share.copiedTexts).toEqual(['*3639']);
});

it('says that a pending claim is under review', async () => {
  await renderWithBusiness(BusinessDetailScreen, { claimStatus: 'pending' });

  expect(screen.getByText('An editor is reviewing your request')).toBeOnTheScreen();
});

it('confirms that a claim was withdrawn', async () => {
  const { api } = await renderWithBusiness(BusinessDetailScreen, { claimStatus: 'pending' });
  api.on('DELETE /businesses/farrier-id/claim', {});

  await press('Withdraw the request');

  expect(screen.getByText('The request was withdrawn')).toBeOnTheScreen();
});

it('offers its owner the form as the main action', async () => {
  const { navigations } = await renderWithBusiness(BusinessDetailScreen, { isMine: true });

  await press('Edit listing');

  expect(navigations).toEqual([{ name: 'BusinessForm', params: { businessId: 'farrier-id' } }]);
});

it('offers no link to a hidden listing', async () => {
  const hiddenAt = '2027-01-01T00:00:00Z';
  await renderWithBusiness(BusinessDetailScreen, { isMine: true, hiddenAt });

  await press('More actions');

  expect(screen.getByText('Edit')).toBeOnTheScreen();
  expect(screen.queryByText('Share')).toBeNull();
});

it('offers no editing while a claim is pending', async () => {
  await renderWithBusiness(BusinessDetailScreen, { claimStatus: 'pending' });

  await press('More actions');

  expect(screen.getByText('Share')).toBeOnTheScreen();
  expect(screen.queryByText('Edit')).toBeNull();
});

async function saveStarNumberOffline() {
  const app = await renderWithBusiness(BusinessFormScreen, { isMine: true });
  await act(() => app.device.network.setOnline(false));
  fireEvent.changeText(screen.getByLabelText('Phone'), '*3639');
  await press('Save');
  screen.unmount();
  await renderScreen(BusinessDetailScreen, { app, params: { businessId: 'farrier-id' } });
}

it('offers no WhatsApp message to a number that the server has not classified', async () => {
  await saveStarNumberOffline();

  expect(screen.queryByText('WhatsApp message')).toBeNull();
});

it('shows an edit that was saved offline', async () => {
  await saveStarNumberOffline();

  expect(screen.getByText(/\*3639/)).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});
