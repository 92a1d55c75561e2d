const STABLE_FRAME_COUNT = 6;
/** Bounds the wait on a screen that animates continuously. */
const TIMEOUT_MS = 4_000;
/** Spinners rotate indefinitely, and `AppDriver` waits for maps separately. */
const MEASURED_SELECTOR = 'div:not([role=progressbar] *, .maplibregl-map *)';

function serializeLayout(): string {
  const elements = [...document.querySelectorAll(MEASURED_SELECTOR)];
  return JSON.stringify(elements.map((element) => element.getBoundingClientRect()));
}

/** Resolves when no element has moved for `STABLE_FRAME_COUNT` frames, or after `TIMEOUT_MS`. */
export async function waitForStableLayout(): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  let previousLayout = '';
  let stableFrameCount = 0;
  while (stableFrameCount < STABLE_FRAME_COUNT && performance.now() < deadlineMs) {
    await new Promise(requestAnimationFrame);
    const layout = serializeLayout();
    stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
    previousLayout = layout;
  }
}
