import type { Unsubscribe } from '../../../src/services/common';
import type { Fix } from '../../../src/services/location';
import { FakeLocationService } from '../../fakes/FakeLocationService';

/**
 * Gives each new watcher a fresh fix at the last position, as a receiver with reception does.
 * Set `lastKnownFix` to null for no reception.
 */
export class StationaryLocationService extends FakeLocationService {
  override watchPosition(listener: (fix: Fix) => void): Unsubscribe {
    let isWatching = true;
    const unsubscribe = super.watchPosition(listener);
    void this.getLastKnownFix().then((fix) => {
      if (fix && isWatching) listener({ ...fix, timestampMs: Date.now() });
    });
    return () => {
      isWatching = false;
      unsubscribe();
    };
  }
}
