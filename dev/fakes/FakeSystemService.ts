import type { Unsubscribe } from '../../src/services/common';
import type { SystemService } from '../../src/services/system';
import { Emitter } from './Emitter';

export class FakeSystemService implements SystemService {
  isForeground = true;
  layoutDirection: 'rtl' | 'ltr' = 'rtl';
  readonly layoutDirectionChanges = new Emitter<'rtl' | 'ltr'>();
  readonly vibrations: ('tick' | 'alert')[] = [];

  private readonly foregroundChanges = new Emitter<boolean>();

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    this.foregroundChanges.emit(isForeground);
  }

  /** Moves to the background and back, as a hand-off to the dialer does. */
  leaveAndReturn(): void {
    this.setForeground(false);
    this.setForeground(true);
  }

  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.foregroundChanges.subscribe(listener);
  }

  applyLayoutDirection(direction: 'rtl' | 'ltr'): void {
    this.layoutDirection = direction;
    this.layoutDirectionChanges.emit(direction);
  }

  vibrate(pattern: 'tick' | 'alert'): void {
    this.vibrations.push(pattern);
  }
}
