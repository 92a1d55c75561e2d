import { isPlausibleFix } from '../recording/plausibility';
import type { Unsubscribe } from '../services/common';
import type { Fix, LocationPermission, LocationService } from '../services/location';
import { Observable } from '../utils/Observable';

const SEARCH_TIMEOUT_MS = 10_000;
/** A fix from this long before the press still counts as the current position. */
const FRESH_AGE_MS = 10_000;
/** How fast a fix goes out of date: a horse's trot. */
const DRIFT_SPEED_MPS = 4;

export interface LocatorState {
  /** The best trusted fix, which may be old. */
  fix: Fix | null;
  /** Whether `fix` dates from this search, as opposed to being the last known one. */
  isFresh: boolean;
  /** True until a fresh fix arrives, the timeout passes or permission turns out to be missing. */
  isSearching: boolean;
  /** The receiver's latest fix was rejected as spoofed. */
  isUnreliable: boolean;
  permission: LocationPermission | null;
}

const IDLE_STATE: LocatorState = {
  fix: null,
  isFresh: false,
  isSearching: false,
  isUnreliable: false,
  permission: null,
};

export function isLocationMissing(permission: LocationPermission | null): boolean {
  return permission !== null && permission !== 'granted' && permission !== 'approximate';
}

/** A newer fix wins unless it is so coarse, like a cell tower's, that the older one is closer. */
function isBetterFix(candidate: Fix, current: Fix): boolean {
  const driftM = ((candidate.timestampMs - current.timestampMs) / 1000) * DRIFT_SPEED_MPS;
  return candidate.accuracyM <= current.accuracyM + driftM;
}

/** Finds the position to send. Nothing here prompts the user, and nobody has to await it. */
export class DistressLocator extends Observable<LocatorState> {
  private startedAtMs = 0;
  private stopWatching: Unsubscribe | null = null;
  private searchTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly location: LocationService) {
    super(IDLE_STATE);
  }

  /** Every other fix must be reachable from `trustedFix`, which comes from the current ride. */
  start(trustedFix: Fix | null): void {
    this.stop();
    this.startedAtMs = Date.now();
    const rememberedFix = this.state.fix;
    this.updateState({ fix: null, isFresh: false, isSearching: true, isUnreliable: false });
    this.searchTimer = setTimeout(
      () => this.updateState({ isSearching: false }),
      SEARCH_TIMEOUT_MS,
    );
    if (trustedFix) this.considerFix(trustedFix);
    if (rememberedFix) this.considerFix(rememberedFix);
    this.restartWatch();
  }

  /** A watch that began without permission delivers nothing after permission is granted. */
  restartWatch(): void {
    this.stopWatching?.();
    this.stopWatching = this.location.watchPosition((fix) => this.considerFix(fix));
    void this.readLastKnownFix();
    void this.location.getPermission().then((permission) => {
      const isSearching = this.state.isSearching && !isLocationMissing(permission);
      this.updateState({ permission, isSearching });
    });
  }

  /** Keeps the fix, as the fallback of the next search. */
  stop(): void {
    clearTimeout(this.searchTimer);
    this.stopWatching?.();
    this.stopWatching = null;
  }

  /** Costs no battery. Spoofing overwrites the system's last fix, so a trusted copy is kept. */
  async readLastKnownFix(): Promise<void> {
    const fix = await this.location.getLastKnownFix();
    if (fix) this.considerFix(fix);
  }

  private considerFix(fix: Fix): void {
    const current = this.state.fix;
    if (!isPlausibleFix(fix, current)) {
      if (this.isFreshFix(fix)) this.updateState({ isUnreliable: true });
    } else if (!current || isBetterFix(fix, current)) {
      const isFresh = this.isFreshFix(fix);
      this.updateState({
        fix,
        isFresh,
        ...(isFresh && { isSearching: false, isUnreliable: false }),
      });
    }
  }

  private isFreshFix(fix: Fix): boolean {
    return fix.timestampMs >= this.startedAtMs - FRESH_AGE_MS;
  }

  private updateState(changes: Partial<LocatorState>): void {
    this.setState({ ...this.state, ...changes });
  }
}
