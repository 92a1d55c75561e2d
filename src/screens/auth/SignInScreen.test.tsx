import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { flushPromises } from '../../../dev/testing/startRuntime';
import SignInScreen from './SignInScreen';

const REQUEST_ROUTE = 'POST /auth/request-code';

async function enterEmail(response) {
  const app = await renderScreen(SignInScreen, {
    params: { method: 'email' },
    api: new FakeApi().on(REQUEST_ROUTE, response),
    isSignedIn: false,
  });
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'Noa@example.com');
  return app;
}

it('opens code entry for the destination that the server normalised', async () => {
  const { navigations } = await enterEmail({ destination: 'noa@example.com' });

  await press('Send me a code');

  expect(navigations).toEqual([
    { name: 'Code', params: { method: 'email', destination: 'noa@example.com' } },
  ]);
});

it("requests one code when the keyboard's action key is pressed twice", async () => {
  const { api } = await enterEmail({ destination: 'noa@example.com' });

  fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing');
  fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing');
  await act(flushPromises);

  expect(api.getRequests(REQUEST_ROUTE)).toHaveLength(1);
});

it('says how long to wait after too many requests', async () => {
  await enterEmail(replyWithError(429, 'rate_limited', { 'retry-after': '600' }));

  await press('Send me a code');

  expect(screen.getByText('Too many requests. Try again in 10 minutes.')).toBeOnTheScreen();
});
