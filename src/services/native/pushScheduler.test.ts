import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

import { i18n } from '../../i18n';
import { pushScheduler } from './pushScheduler';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => ({
  checkNotifications: jest.fn(),
  requestNotifications: jest.fn(),
}));

const DETAILS = { channel: 'care', body: 'Due today', link: 'horses/1' };
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: { notification: { data: { link: 'horses/1' } } },
};

const emitBackgroundEvent = notifee.onBackgroundEvent.mock.calls[0][0];
const emitForegroundEvent = notifee.onForegroundEvent.mock.calls[0][0];

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

describe('permission', () => {
  beforeEach(() => checkNotifications.mockResolvedValue({ status: 'denied' }));

  it('is undetermined before the first prompt', async () => {
    expect(await pushScheduler.getPermission()).toBe('undetermined');
  });

  it.each([
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['granted', 'denied'],
  ])('after the answer %s, reads a failed check as %s', async (status, expected) => {
    requestNotifications.mockResolvedValue({ status });
    await pushScheduler.requestPermission();

    expect(await pushScheduler.getPermission()).toBe(expected);
  });
});

it.each([
  ['an exact', AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ['an inexact', AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('schedules %s alarm when the setting is %i', async (_name, alarm, expectedType) => {
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });

  await pushScheduler.schedule('a', new Date(5_000_000_000_000), 'Shoeing', DETAILS);

  expect(notifee.createTriggerNotification.mock.calls[0][1]).toMatchObject({
    timestamp: 5_000_000_000_000,
    alarmManager: { type: expectedType },
  });
});

it.each([
  ['he', 'תזכורות טיפול'],
  ['en', 'Care reminders'],
])('names the channel in %s', async (language, expectedName) => {
  await i18n.changeLanguage(language);

  await pushScheduler.showNow('a', 'Shoeing', DETAILS);

  expect(notifee.createChannel.mock.calls[0][0]).toMatchObject({ id: 'care', name: expectedName });
});

it.each([
  ['android', '&lt;b>Luna &amp; Co'],
  ['ios', '<b>Luna & Co'],
])('keeps markup in a title as text on %s', async (platform, expectedTitle) => {
  Platform.OS = platform;

  await pushScheduler.showNow('a', '<b>Luna & Co', DETAILS);

  expect(notifee.displayNotification.mock.calls[0][0].title).toBe(expectedTitle);
});

describe('taps', () => {
  it('reports the link that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    expect(await pushScheduler.getLaunchLink()).toBe('horses/1');
  });

  it('reports a tap that preceded every listener as the launch link', async () => {
    notifee.getInitialNotification.mockResolvedValue(null);

    await emitForegroundEvent(PRESS_EVENT);

    expect(await pushScheduler.getLaunchLink()).toBe('horses/1');
  });

  it('reports that tap only once', async () => {
    notifee.getInitialNotification.mockResolvedValue(null);
    await emitForegroundEvent(PRESS_EVENT);

    await pushScheduler.getLaunchLink();

    expect(await pushScheduler.getLaunchLink()).toBeNull();
  });

  it.each([
    ['a tap in the foreground', emitForegroundEvent, PRESS_EVENT, [['horses/1']]],
    ['a tap in the background', emitBackgroundEvent, PRESS_EVENT, [['horses/1']]],
    ['a delivery', emitForegroundEvent, { ...PRESS_EVENT, type: EventType.DELIVERED }, []],
  ])('reports the links of %s', async (_name, emitEvent, event, expectedCalls) => {
    const listener = jest.fn();
    const unsubscribe = pushScheduler.subscribeToTaps(listener);

    await emitEvent(event);
    unsubscribe();

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});
