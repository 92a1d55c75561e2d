import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

import { i18n } from '../../i18n';
import { colors } from '../../theme';
import type { NotificationDetails, PushScheduler } from '../pushScheduler';
import { PERMISSION_STATES } from './permissions';

const LAST_ANSWER_KEY = 'notificationPermissionAnswer';

const CHANNEL_OPTIONS = {
  care: { importance: AndroidImportance.DEFAULT },
  // Long pulses, which a rider feels through a pocket.
  ride: { importance: AndroidImportance.HIGH, vibrationPattern: [100, 600, 200, 600] },
};

/** Creating an existing channel updates its name, so the name follows the app's language. */
async function prepareNotification(
  id: string,
  title: string,
  { channel, body, link }: NotificationDetails,
): Promise<Notification> {
  const name = i18n.t(`device.notificationChannels.${channel}`);
  await notifee.createChannel({ id: channel, name, sound: 'default', ...CHANNEL_OPTIONS[channel] });
  return {
    id,
    title: formatText(title),
    body: formatText(body),
    data: { link },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: colors.accentText,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: formatText(body) } }),
    },
    ios: { sound: 'default' },
  };
}

/** Notifee renders text as HTML on Android, and it can hold a name that a user typed. */
function formatText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

/** Android 14 denies exact alarms by default, and Notifee then drops an exact trigger. */
async function selectAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

function readLink(notification: Notification | undefined): string | null {
  const link = notification?.data?.link;
  return typeof link === 'string' ? link : null;
}

const tapListeners = new Set<(link: string) => void>();
/** iOS has no initial notification in an app with scenes, only an event that can precede the UI. */
let undeliveredLink: string | null = null;

async function handleEvent({ type, detail }: Event): Promise<void> {
  const link = readLink(detail.notification);
  if (type !== EventType.PRESS || link === null) return;
  if (tapListeners.size === 0) undeliveredLink = link;
  tapListeners.forEach((listener) => listener(link));
}

// At module scope, as Notifee requires: a tap while the app is hidden is a background event.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

export const pushScheduler: PushScheduler = {
  async getPermission() {
    const { status } = await checkNotifications();
    if (status !== 'denied') return PERMISSION_STATES[status];
    // A check reports `denied` before the first prompt, and on Android for `blocked` as well.
    const lastAnswer = await AsyncStorage.getItem(LAST_ANSWER_KEY);
    if (lastAnswer === null) return 'undetermined';
    return lastAnswer === 'blocked' ? 'blocked' : 'denied';
  },

  async requestPermission() {
    const { status } = await requestNotifications(['alert', 'sound']);
    await AsyncStorage.setItem(LAST_ANSWER_KEY, PERMISSION_STATES[status]);
    return PERMISSION_STATES[status];
  },

  async schedule(id, date, title, details) {
    await notifee.createTriggerNotification(await prepareNotification(id, title, details), {
      type: TriggerType.TIMESTAMP,
      timestamp: date.getTime(),
      alarmManager: { type: await selectAlarmType() },
    });
  },

  cancel: (id) => notifee.cancelNotification(id),

  listScheduledIds: () => notifee.getTriggerNotificationIds(),

  async showNow(id, title, details) {
    await notifee.displayNotification(await prepareNotification(id, title, details));
  },

  async getLaunchLink() {
    const initial = await notifee.getInitialNotification();
    const link = undeliveredLink ?? readLink(initial?.notification);
    undeliveredLink = null;
    return link;
  },

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
