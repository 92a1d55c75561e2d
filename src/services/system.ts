import type { Unsubscribe } from './common';

export interface Place {
  lat: number;
  lng: number;
  label: string;
}

/** Hands off to another app. Each promise resolves to false if no app accepted the request. */
export interface LinkService {
  dial(phone: string): Promise<boolean>;
  /** Opens a draft; only the user can send it. */
  composeSms(recipients: string[], body: string): Promise<boolean>;
  openMapsApp(destination: Place): Promise<boolean>;
  openUrl(url: string): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface ShareService {
  shareText(text: string): Promise<void>;
  /** `path` is a FileStore path; the recipient sees its file name. */
  shareFile(path: string, mimeType: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface CalendarEntry {
  title: string;
  startsAt: Date;
  endsAt: Date;
  location: string;
  notes: string;
}

export interface CalendarService {
  /** Opens the system's form for a new event, which the user may cancel. */
  addEvent(entry: CalendarEntry): Promise<void>;
}

export interface NetworkService {
  /** Reports the current state, then each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SystemService {
  /** Reports each move between the foreground and the background. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Restarts the app if its native layout direction differs. */
  applyLayoutDirection(direction: 'rtl' | 'ltr'): void;
  vibrate(pattern: 'tick' | 'alert'): void;
}
