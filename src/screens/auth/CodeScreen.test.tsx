import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createTokens } from '../../../dev/testing/startRuntime';
import CodeScreen from './CodeScreen';

async function enterCode(text, response, language = 'en') {
  const app = await renderScreen(CodeScreen, {
    params: { method: 'email', destination: 'noa@example.com' },
    api: new FakeApi().on('POST /auth/verify', response),
    isSignedIn: false,
    language,
  });
  fireEvent.changeText(screen.getByDisplayValue(''), text);
  return app;
}

afterEach(() => jest.useRealTimers());

it.each(['123456', '\u200f123 456\u200e'])('T3: sends %j in Hebrew as 123456', async (text) => {
  const { api, runtime } = await enterCode(text, createTokens(), 'he');

  await waitFor(() => expect(runtime.store.getState().session.isSignedIn).toBe(true));

  expect(api.getRequests('POST /auth/verify')[0].body.code).toBe('123456');
});

it('says that a code is wrong', async () => {
  await enterCode('000000', replyWithError(400, 'invalid_code'));

  expect(
    await screen.findByText('That code is not right. Check it and try again.'),
  ).toBeOnTheScreen();
});

it('starts a new code with a digit typed after a refused one', async () => {
  await enterCode('000000', replyWithError(400, 'invalid_code'));
  await screen.findByText('That code is not right. Check it and try again.');

  fireEvent.changeText(screen.getByDisplayValue('000000'), '0000007');

  expect(screen.getByDisplayValue('7')).toBeOnTheScreen();
});

it('sends a new code after 30 s in another app, during which no timer ran', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { api } = await enterCode('', createTokens());
  jest.setSystemTime(Date.now() + 30_000);
  act(() => jest.advanceTimersByTime(1000));

  await press('Send a new code');

  expect(api.getRequests('POST /auth/request-code')).toMatchObject([
    { body: { email: 'noa@example.com' } },
  ]);
});
