import { act, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { createRideFixes } from '../../../../dev/fakes/createRideFixes';
import { press } from '../../../../dev/testing/press';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { startRuntime } from '../../../../dev/testing/startRuntime';
import RecorderScreen from './RecorderScreen';

async function startRide(distanceM, options) {
  const app = await startRuntime(options);
  await app.runtime.recorder.startRide('first-route');
  await app.device.location.emitFixes(createRideFixes({ distanceM }));
  return app;
}

function renderWithPermission(permission) {
  const device = createFakeDevice();
  device.location.setPermission(permission);
  return renderScreen(RecorderScreen, { device });
}

it('explains the permission before it prompts', async () => {
  const { device } = await renderWithPermission('undetermined');
  expect(device.location.permissionRequestCount).toBe(0);
});

it('offers to start once the permission is granted', async () => {
  await renderWithPermission('undetermined');
  await press('Allow location');
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it.each(['blocked', 'approximate'])(
  'offers Settings when the permission is %s',
  async (permission) => {
    await renderWithPermission(permission);
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  },
);

it('waits for GPS until the first fix', async () => {
  await renderScreen(RecorderScreen);
  expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
});

it('shows the accuracy of the first fix', async () => {
  const { device } = await renderScreen(RecorderScreen);
  await act(() => device.location.emitFix({ lat: 32, lng: 35 }));
  expect(screen.getByText('GPS ready · ±5 m')).toBeOnTheScreen();
});

it('R4: tells the rider that GPS is unreliable', async () => {
  const { device } = await renderScreen(RecorderScreen, { app: await startRide(100) });
  await act(() => device.location.emitFix({ lat: 33.817, lng: 35.49 }));
  expect(screen.getByText('GPS is unreliable')).toBeOnTheScreen();
});

it('R8: keeps the ride and follows the route that was opened', async () => {
  const app = await startRide(500);
  await renderScreen(RecorderScreen, { app, params: { routeId: 'second-route' } });
  expect(screen.getByLabelText('0.50 km')).toBeOnTheScreen();
  expect(app.runtime.recorder.getState().ride.routeId).toBe('second-route');
});

it('opens the safety sheet during a ride', async () => {
  await renderScreen(RecorderScreen, { app: await startRide(100) });
  await press(/^Ride safety/);
  expect(screen.getByRole('button', { name: 'Share a link' })).toBeOnTheScreen();
});

it('R9: offers to resume or finish a restored ride', async () => {
  await renderScreen(RecorderScreen, { app: await (await startRide(600)).restart() });
  expect(screen.getByLabelText('0.60 km')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

it('discards a ride only after confirmation', async () => {
  const { runtime } = await renderScreen(RecorderScreen, { app: await startRide(500) });
  await press('Pause');
  await press('Discard ride');
  expect(runtime.recorder.getState().ride).not.toBeNull();
  await press('Discard ride');
  expect(runtime.recorder.getState().ride).toBeNull();
});

describe('map updates', () => {
  afterEach(() => jest.useRealTimers());

  async function renderWithMapSpy() {
    const Map = jest.fn(() => null);
    const device = createFakeDevice();
    device.views = { ...device.views, Map };
    await renderScreen(RecorderScreen, { app: await startRide(2000, { device }) });
    return { Map, device };
  }

  it('does not pass the map new lines for a fix', async () => {
    const { Map, device } = await renderWithMapSpy();
    const [before] = Map.mock.lastCall;
    await act(() => device.location.emitFix(createRideFixes({ distanceM: 2025 }).at(-1)));
    const [after] = Map.mock.lastCall;
    expect(after.trackTail).toHaveLength(before.trackTail.length + 1);
    expect(after.lines).toBe(before.lines);
  });

  it('does not render the map for a clock tick', async () => {
    jest.useFakeTimers();
    const { Map } = await renderWithMapSpy();
    Map.mockClear();
    act(() => jest.advanceTimersByTime(3000));
    expect(screen.getByText('0:00:03')).toBeOnTheScreen();
    expect(Map).not.toHaveBeenCalled();
  });
});
