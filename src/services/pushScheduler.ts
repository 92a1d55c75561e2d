import type { PermissionState, Unsubscribe } from './common';

export interface NotificationDetails {
  channel: 'care' | 'ride';
  body: string;
  /** The deep-link path that a tap opens, such as `horses/<id>`. */
  link: string;
}

/** Local notifications; there is no push vendor. */
export interface PushScheduler {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Replaces a notification with the same `id`. Rejects if `date` is not in the future. */
  schedule(id: string, date: Date, title: string, details: NotificationDetails): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  showNow(id: string, title: string, details: NotificationDetails): Promise<void>;
  /** The link of the notification whose tap launched the app. Later calls resolve to null. */
  getLaunchLink(): Promise<string | null>;
  subscribeToTaps(listener: (link: string) => void): Unsubscribe;
}
