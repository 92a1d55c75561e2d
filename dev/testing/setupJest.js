// Every mock is a lazy factory, so a test of plain logic loads none of these libraries.
/* global afterAll, jest */

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The sheet's scroll view needs a native view handle, which the test renderer lacks.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));

jest.requireActual('@shopify/flash-list/jestSetup');

// Redux Toolkit notifies subscribers in an animation frame, which React Native's preset runs on a
// timer. One that fires after the environment is torn down fails the run, so let the last ones fire.
afterAll(() => new Promise((resolve) => jest.requireActual('timers').setTimeout(resolve, 20)));
