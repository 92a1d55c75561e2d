import type { FakeDevice } from '../../fakes/createFakeDevice';

const STORAGE_KEY = 'preview-system-state';

function readSystemState({ network, location, pushScheduler }: FakeDevice) {
  const { permission, promptAnswer, lastKnownFix, isTracking } = location;
  return {
    network: { isOnline: network.isOnline },
    location: { permission, promptAnswer, lastKnownFix, isTracking },
    pushScheduler: { permission: pushScheduler.permission, scheduled: pushScheduler.scheduled },
  };
}

/** Keeps across a reload what the operating system keeps across a process kill. */
export function persistSystemState(device: FakeDevice): void {
  const text = sessionStorage.getItem(STORAGE_KEY);
  if (text) {
    const saved: ReturnType<typeof readSystemState> = JSON.parse(text, (key, value) =>
      key === 'date' ? new Date(value) : value,
    );
    Object.assign(device.network, saved.network);
    Object.assign(device.location, saved.location);
    Object.assign(device.pushScheduler, saved.pushScheduler);
  }
  window.addEventListener('pagehide', () =>
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(readSystemState(device))),
  );
}
