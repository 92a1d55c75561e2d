import { requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

it.each([
  ['ios', '16.7', 1],
  ['ios', '17.0', 0],
  ['android', 14, 0],
])('on %s %s requests calendar permission %i times', async (platform, version, expectedCount) => {
  requestCalendarPermissionsAsync.mockClear();
  Platform.OS = platform;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await calendar.addEvent({ title: 'Show', startsAt: new Date(0), endsAt: new Date(1) });

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});
