import type { Unsubscribe } from '../../src/services/common';
import type { Fix, LocationPermission, LocationService } from '../../src/services/location';
import { Emitter } from './Emitter';

export type PartialFix = Pick<Fix, 'lat' | 'lng'> & Partial<Fix>;

export function createFix(fields: PartialFix): Fix {
  return { accuracyM: 5, altitudeM: null, timestampMs: Date.now(), ...fields };
}

export class FakeLocationService implements LocationService {
  permission: LocationPermission = 'granted';
  /** The user's answer to the next permission prompt. */
  promptAnswer: LocationPermission = 'granted';
  permissionRequestCount = 0;
  lastKnownFix: Fix | null = null;
  isTracking = false;
  trackingNotification: { title: string; body: string } | null = null;

  private readonly positions = new Emitter<Fix>();
  private trackingListener: ((fixes: Fix[]) => Promise<void>) | null = null;

  get watcherCount(): number {
    return this.positions.listenerCount;
  }

  /** Sets the permission, and makes every prompt end in the same state. */
  setPermission(permission: LocationPermission): void {
    this.permission = permission;
    this.promptAnswer = permission === 'undetermined' ? 'granted' : permission;
  }

  emitFix(fix: PartialFix): Promise<void> {
    return this.emitFixes([fix]);
  }

  /** Delivers one batch, and resolves when the tracking listener has handled it. */
  async emitFixes(partialFixes: PartialFix[]): Promise<void> {
    const fixes = partialFixes.map(createFix);
    this.lastKnownFix = fixes.at(-1) ?? this.lastKnownFix;
    if (!this.hasAccess()) return;
    fixes.forEach((fix) => this.positions.emit(fix));
    if (this.isTracking) await this.trackingListener?.(fixes);
  }

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    this.permissionRequestCount += 1;
    if (this.permission !== 'granted' && this.permission !== 'blocked') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async getLastKnownFix(): Promise<Fix | null> {
    return this.hasAccess() ? this.lastKnownFix : null;
  }

  watchPosition(listener: (fix: Fix) => void): Unsubscribe {
    // On a phone, a later grant does not revive a watch that was refused.
    return this.hasAccess() ? this.positions.subscribe(listener) : () => {};
  }

  async startTracking(notification: { title: string; body: string }): Promise<void> {
    if (!this.hasAccess()) throw new Error(`Cannot track with permission ${this.permission}`);
    this.isTracking = true;
    this.trackingNotification = notification;
  }

  async stopTracking(): Promise<void> {
    this.isTracking = false;
    this.trackingNotification = null;
  }

  setTrackingListener(listener: (fixes: Fix[]) => Promise<void>): void {
    this.trackingListener = listener;
  }

  private hasAccess(): boolean {
    return this.permission === 'granted' || this.permission === 'approximate';
  }
}
