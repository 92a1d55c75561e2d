import type { PermissionState, Unsubscribe } from './common';

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number;
  altitudeM: number | null;
  timestampMs: number;
}

/** `approximate` is a grant whose fixes are too coarse to record a ride. */
export type LocationPermission = PermissionState | 'approximate';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Never prompts. Resolves to null without permission or a stored fix. */
  getLastKnownFix(): Promise<Fix | null>;
  /** Foreground only. Never prompts, and delivers nothing without permission. */
  watchPosition(listener: (fix: Fix) => void): Unsubscribe;
  /** Delivers fixes with the screen off. Call it while the app is visible. */
  startTracking(notification: { title: string; body: string }): Promise<void>;
  stopTracking(): Promise<void>;
  /** Set once at start-up: the system can relaunch the process, with no UI, to deliver fixes. */
  setTrackingListener(listener: (fixes: Fix[]) => Promise<void>): void;
}
