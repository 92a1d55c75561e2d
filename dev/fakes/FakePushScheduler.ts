import type { PermissionState, Unsubscribe } from '../../src/services/common';
import type { NotificationDetails, PushScheduler } from '../../src/services/pushScheduler';
import { Emitter } from './Emitter';

export interface RecordedNotification extends NotificationDetails {
  id: string;
  date: Date;
  title: string;
}

export class FakePushScheduler implements PushScheduler {
  permission: PermissionState = 'granted';
  /** The user's answer to the next permission prompt. */
  promptAnswer: PermissionState = 'granted';
  permissionRequestCount = 0;
  launchLink: string | null = null;
  /** The notifications that are pending now. */
  scheduled: RecordedNotification[] = [];
  /** Every accepted call of `schedule`, including replaced and cancelled ones. */
  readonly scheduleCalls: RecordedNotification[] = [];
  readonly cancelledIds: string[] = [];
  readonly shown: RecordedNotification[] = [];

  private readonly taps = new Emitter<string>();

  /** A tap before the UI listens becomes the launch link. */
  emitTap(link: string): void {
    if (this.taps.listenerCount === 0) this.launchLink = link;
    this.taps.emit(link);
  }

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    this.permissionRequestCount += 1;
    if (this.permission === 'undetermined' || this.permission === 'denied') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async schedule(id: string, date: Date, title: string, details: NotificationDetails) {
    if (date.getTime() <= Date.now()) {
      throw new Error(`date ${date.toISOString()} of notification ${id} is not in the future`);
    }
    const notification = { id, date, title, ...details };
    this.scheduleCalls.push(notification);
    this.scheduled = [...this.scheduled.filter((other) => other.id !== id), notification];
  }

  async cancel(id: string): Promise<void> {
    this.cancelledIds.push(id);
    this.scheduled = this.scheduled.filter((notification) => notification.id !== id);
  }

  async listScheduledIds(): Promise<string[]> {
    return this.scheduled.map((notification) => notification.id);
  }

  async showNow(id: string, title: string, details: NotificationDetails): Promise<void> {
    this.shown.push({ id, date: new Date(), title, ...details });
  }

  async getLaunchLink(): Promise<string | null> {
    const link = this.launchLink;
    this.launchLink = null;
    return link;
  }

  subscribeToTaps(listener: (link: string) => void): Unsubscribe {
    return this.taps.subscribe(listener);
  }
}
