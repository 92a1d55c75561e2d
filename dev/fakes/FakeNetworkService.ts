import type { Unsubscribe } from '../../src/services/common';
import type { NetworkService } from '../../src/services/system';
import { Emitter } from './Emitter';

export class FakeNetworkService implements NetworkService {
  isOnline = true;

  private readonly changes = new Emitter<boolean>();

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }
}
