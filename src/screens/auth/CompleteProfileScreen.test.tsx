import { act, screen } from '@testing-library/react-native';

import { press } from '../../../dev/testing/press';
import { renderApp } from '../../../dev/testing/renderApp';
import { ME, startRuntime } from '../../../dev/testing/startRuntime';

async function renderNewAccount() {
  return renderApp(await startRuntime({ me: { ...ME, termsAcceptedAt: null } }));
}

it('requires the terms to be accepted', async () => {
  await renderNewAccount();

  await press("Let's ride");

  expect(screen.getByText('Accepting the terms is required to continue')).toBeOnTheScreen();
});

it('says offline that saving needs a connection', async () => {
  const { setOnline } = await renderNewAccount();

  act(() => setOnline(false));

  expect(screen.getByText('No connection. Changes here need one.')).toBeOnTheScreen();
});
