import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { renderScreen } from '../../../dev/testing/renderScreen';
import { ME, startRuntime } from '../../../dev/testing/startRuntime';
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
