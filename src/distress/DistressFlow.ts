import { v4 as createUuid } from 'uuid';

import type { EmergencyNumber } from '../config/emergency';
import type { Runtime } from '../runtime';
import type { Fix } from '../services/location';
import { Observable } from '../utils/Observable';
import { CallStore, enqueueDistressEvent } from './distressCall';
import type { DistressCall } from './distressCall';
import { DistressLocator } from './DistressLocator';
import { buildDistressMessage } from './distressMessage';

export const COUNTDOWN_MS = 5000;

export interface CountdownState {
  phase: 'countdown';
  number: EmergencyNumber;
  remainingS: number;
}

export interface DialedState {
  phase: 'dialed';
  call: DistressCall;
  hasDialFailed: boolean;
  hasDraftFailed: boolean;
}

export type DistressState = { phase: 'idle' } | CountdownState | DialedState;

/** From the press to the SMS draft. The path to `links.dial` awaits nothing. */
export class DistressFlow extends Observable<DistressState> {
  readonly locator: DistressLocator;
  private readonly callStore: CallStore;
  private countdownEndsAtMs = 0;
  private countdownTimer?: ReturnType<typeof setTimeout>;
  private isForeground = true;
  private hasReturnedFromDialer = false;
  private eventPosition: { fix: Fix | null; isFresh: boolean } = { fix: null, isFresh: false };

  constructor(private readonly runtime: Runtime) {
    super({ phase: 'idle' });
    const { files, location, system } = runtime.device;
    this.callStore = new CallStore(files);
    this.locator = new DistressLocator(location);
    this.locator.subscribe(() => this.handleLocatorChange());
    system.subscribeToForeground((isForeground) => this.handleForegroundChange(isForeground));
  }

  /** Starts GPS at the press, two seconds before the countdown. */
  readonly startHold = (): void => {
    this.locator.start(this.runtime.recorder.getState().lastTrustedFix);
    this.runtime.device.system.vibrate('tick');
  };

  readonly abortHold = (): void => {
    if (this.state.phase === 'idle') this.locator.stop();
  };

  /** For a screen reader, which cannot hold. */
  readonly startWithoutHold = (): void => {
    this.startHold();
    this.startCountdown();
  };

  readonly startCountdown = (): void => {
    if (this.state.phase !== 'idle') return;
    const number = this.runtime.store.getState().preferences.emergencyNumber;
    this.countdownEndsAtMs = Date.now() + COUNTDOWN_MS;
    this.setState({ phase: 'countdown', number, remainingS: COUNTDOWN_MS / 1000 });
    this.scheduleTick(1000);
    this.runtime.device.system.vibrate('alert');
  };

  readonly selectNumber = (number: EmergencyNumber): void => {
    if (this.state.phase === 'countdown') this.setState({ ...this.state, number });
  };

  /** Cancels the countdown, or closes the screen after the call. */
  readonly close = (): void => {
    clearTimeout(this.countdownTimer);
    this.locator.stop();
    this.callStore.write(null);
    this.setState({ phase: 'idle' });
  };

  /** Dialling the same number again belongs to the same event, and opens no second draft. */
  dial(number: EmergencyNumber): void {
    const dialing = this.runtime.device.links.dial(number);
    this.hasReturnedFromDialer = false;
    if (this.state.phase !== 'dialed' || this.state.call.number !== number) {
      const call = { eventId: createUuid(), number, dialedAtMs: Date.now(), isDraftPending: true };
      this.setState({ phase: 'dialed', call, hasDialFailed: false, hasDraftFailed: false });
      this.saveEvent(call);
    }
    void dialing.then((isAccepted) => this.updateDialed({ hasDialFailed: !isAccepted }));
  }

  /** The dialled number, then each contact. */
  listRecipients(): string[] {
    if (this.state.phase !== 'dialed') return [];
    const phones = this.runtime.emergencyContacts.getState().contacts.map(({ phone }) => phone);
    return [...new Set([this.state.call.number, ...phones])];
  }

  async openDraft(recipients = this.listRecipients()): Promise<void> {
    if (this.state.phase !== 'dialed') return;
    const { fix } = this.locator.getState();
    const call = { ...this.state.call, isDraftPending: false };
    this.updateDialed({ call });
    this.callStore.write({ call, fix });
    const body = buildDistressMessage(fix, this.runtime.liveRide.getActiveUrl());
    const isAccepted = await this.runtime.device.links.composeSms(recipients, body);
    this.updateDialed({ hasDraftFailed: !isAccepted });
  }

  /** Call it when the UI mounts: reopens the screen if the app was killed behind the dialer. */
  async restore(): Promise<void> {
    void this.locator.readLastKnownFix();
    await this.runtime.ready;
    const stored = await this.callStore.readRecent();
    if (!stored || this.state.phase !== 'idle') return;
    this.locator.start(stored.fix);
    // The event was saved before the kill, and needs an update only if it has no position.
    this.eventPosition = { fix: stored.fix, isFresh: stored.fix !== null };
    this.hasReturnedFromDialer = true;
    const { call } = stored;
    this.setState({ phase: 'dialed', call, hasDialFailed: false, hasDraftFailed: false });
    this.openPendingDraft();
  }

  private scheduleTick(delayMs: number): void {
    clearTimeout(this.countdownTimer);
    this.countdownTimer = setTimeout(() => this.tickCountdown(), delayMs);
  }

  /** Neither system lets a background app open the dialer, so the return continues from here. */
  private tickCountdown(): void {
    if (this.state.phase !== 'countdown' || !this.isForeground) return;
    const remainingMs = this.countdownEndsAtMs - Date.now();
    if (remainingMs <= 0) {
      this.dial(this.state.number);
      return;
    }
    this.setState({ ...this.state, remainingS: Math.ceil(remainingMs / 1000) });
    this.scheduleTick(remainingMs % 1000 || 1000);
  }

  private handleForegroundChange(isForeground: boolean): void {
    this.isForeground = isForeground;
    if (this.state.phase === 'idle') {
      void this.locator.readLastKnownFix();
    } else if (isForeground) {
      this.hasReturnedFromDialer = this.state.phase === 'dialed';
      this.tickCountdown();
      this.openPendingDraft();
      this.locator.restartWatch();
    }
  }

  private handleLocatorChange(): void {
    if (this.state.phase !== 'dialed') return;
    const hasOtherFix = this.locator.getState().fix !== this.eventPosition.fix;
    if (hasOtherFix && !this.eventPosition.isFresh) this.saveEvent(this.state.call);
    this.openPendingDraft();
  }

  private openPendingDraft(): void {
    const isPending = this.state.phase === 'dialed' && this.state.call.isDraftPending;
    const isReady =
      this.hasReturnedFromDialer && this.isForeground && !this.locator.getState().isSearching;
    if (isPending && isReady) void this.openDraft();
  }

  private saveEvent(call: DistressCall): void {
    const { fix, isFresh } = this.locator.getState();
    this.eventPosition = { fix, isFresh };
    this.callStore.write({ call, fix });
    // The event is only a record. If the disk is full, the rider still needs the screen as it is.
    enqueueDistressEvent(this.runtime, call, fix).catch(() => undefined);
  }

  private updateDialed(changes: Partial<DialedState>): void {
    if (this.state.phase === 'dialed') this.setState({ ...this.state, ...changes });
  }
}
