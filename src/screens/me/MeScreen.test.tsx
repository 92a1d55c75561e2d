import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderApp } from '../../../dev/testing/renderApp';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { flushPromises, ME, startRuntime } from '../../../dev/testing/startRuntime';
import { api as generatedApi } from '../../api/generated/endpoints';
import { navigationRef } from '../../navigation/navigationRef';
import MeScreen from './MeScreen';

async function renderWithUnsentEdit() {
  const app = await startRuntime();
  app.device.network.setOnline(false);
  const args = { meUpdate: { displayName: 'Dana' } };
  await app.runtime.outbox.enqueue({ endpoint: 'updateMe', args, entityId: ME.id, title: 'Edit' });
  return renderScreen(MeScreen, { app });
}

it('shows a profile edit that is not sent yet', async () => {
  await renderWithUnsentEdit();

  expect(await screen.findByText('Dana')).toBeOnTheScreen();
});

it('warns about unsent work before signing out', async () => {
  await renderWithUnsentEdit();

  fireEvent.press(screen.getByText('Sign out'));

  expect(await screen.findByText(/One change has not been sent yet/)).toBeOnTheScreen();
});

it('shows that the profile was hidden after a pull to refresh', async () => {
  const { api } = await renderScreen(MeScreen);
  api.on('GET /me', { ...ME, hiddenAt: '2027-01-02T00:00:00Z' });

  await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

  expect(await screen.findByText('Your profile is hidden from others')).toBeOnTheScreen();
});

it('loads the totals again when a failure is retried', async () => {
  const api = new FakeApi().on('GET /trips/totals', replyWithError(400, 'unknown'));
  await renderScreen(MeScreen, { api });
  api.on('GET /trips/totals', { tripCount: 42, distanceKm: 386 });

  await press('Try again');

  expect(await screen.findByLabelText('42 Rides')).toBeOnTheScreen();
});

describe('behind another tab', () => {
  async function openTab(name) {
    act(() => navigationRef.navigate('Tabs', { screen: name }));
    await act(flushPromises);
  }

  async function leaveMeTab() {
    const app = await startRuntime();
    app.api.on('GET /trips/totals', { tripCount: 42, distanceKm: 386 });
    await renderApp(app);
    await openTab('Me');
    await openTab('Home');
    return app;
  }

  it.each(['GET /trips/totals', 'GET /trips', 'GET /me/ads', 'GET /hazard-reports'])(
    'does not repeat %s on a return to the app',
    async (route) => {
      const { api, runtime } = await leaveMeTab();

      act(() => void runtime.store.dispatch(generatedApi.internalActions.onFocus()));
      await act(flushPromises);

      expect(api.getRequests(route)).toHaveLength(1);
    },
  );

  it('shows totals that changed meanwhile when it is opened again', async () => {
    const { api, runtime } = await leaveMeTab();
    api.on('GET /trips/totals', { tripCount: 43, distanceKm: 390 });
    act(() => void runtime.store.dispatch(generatedApi.util.invalidateTags(['trips'])));

    await openTab('Me');

    expect(await screen.findByLabelText('43 Rides')).toBeOnTheScreen();
  });
});
