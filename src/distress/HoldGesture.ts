export const HOLD_DURATION_MS = 2000;
/** A shaking finger may lose contact for this long without restarting the hold. */
const RELEASE_TOLERANCE_MS = 250;

interface HoldHandlers {
  onStart(): void;
  onComplete(): void;
  onAbort(): void;
}

type Timer = ReturnType<typeof setTimeout>;

/** Turns presses and releases into one hold. Pressable's long press aborts after a 10-point move. */
export class HoldGesture {
  private holdTimer?: Timer;
  private releaseTimer?: Timer;
  private isDurationReached = false;

  constructor(private readonly handlers: HoldHandlers) {}

  readonly press = (): void => {
    clearTimeout(this.releaseTimer);
    this.releaseTimer = undefined;
    if (this.holdTimer) {
      this.completeIfHeld();
      return;
    }
    this.holdTimer = setTimeout(() => {
      this.isDurationReached = true;
      this.completeIfHeld();
    }, HOLD_DURATION_MS);
    this.handlers.onStart();
  };

  readonly release = (): void => {
    if (!this.holdTimer || this.releaseTimer) return;
    this.releaseTimer = setTimeout(() => {
      this.reset();
      this.handlers.onAbort();
    }, RELEASE_TOLERANCE_MS);
  };

  readonly reset = (): void => {
    clearTimeout(this.holdTimer);
    clearTimeout(this.releaseTimer);
    this.holdTimer = undefined;
    this.releaseTimer = undefined;
    this.isDurationReached = false;
  };

  private completeIfHeld(): void {
    if (!this.isDurationReached || this.releaseTimer) return;
    this.reset();
    this.handlers.onComplete();
  }
}
