import { AppState, I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';

import { system } from './system';

jest.mock('react-native-restart', () => ({ restart: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(I18nManager, 'allowRTL').mockImplementation();
  jest.spyOn(I18nManager, 'forceRTL').mockImplementation();
  AppState.currentState = 'active';
  I18nManager.isRTL = true;
});

it.each([
  ['ltr', 'active', 1],
  ['rtl', 'active', 0],
  ['ltr', 'background', 0],
])(
  'applying %s to an RTL app that is %s restarts it %i times',
  (direction, state, expectedCount) => {
    AppState.currentState = state;

    system.applyLayoutDirection(direction);
    jest.runAllTimers();

    expect(RNRestart.restart).toHaveBeenCalledTimes(expectedCount);
  },
);

it("overrides both the first-launch default and the phone's language for English", () => {
  system.applyLayoutDirection('ltr');

  expect(I18nManager.forceRTL).toHaveBeenCalledWith(false);
  expect(I18nManager.allowRTL).toHaveBeenCalledWith(false);
});

it.each([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'inactive', 'active'],
    [[false], [true]],
  ],
])('reports the app states %j as %j', (states, expectedCalls) => {
  const listener = jest.fn();
  system.subscribeToForeground(listener);

  states.forEach((state) => AppState.addEventListener.mock.calls[0][1](state));

  expect(listener.mock.calls).toEqual(expectedCalls);
});
