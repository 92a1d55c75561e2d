import { createRideFixes } from '../../dev/fakes/createRideFixes';
import { createLine, ROUTE_ID } from '../../dev/testing/routeFactories';
import { startRuntime } from '../../dev/testing/startRuntime';

const START = { lat: 32, lng: 35 };
const HAZARD = { id: 'fence', category: 'fence', lat: 32.009, lng: 35 };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T08:00:00Z') }));
afterEach(() => jest.useRealTimers());

/** The first 300 m of a 2 km route, with a hazard at 1 km. */
async function startFollowing() {
  const app = await startRuntime();
  await app.runtime.recorder.startRide(ROUTE_ID);
  await app.runtime.routeGuide.setRoute(ROUTE_ID, [createLine(2000).coordinates], [HAZARD]);
  const fixes = createRideFixes({ distanceM: 1200, start: START });
  await app.device.location.emitFixes(fixes.slice(0, 13));
  return { ...app, laterFixes: fixes.slice(13) };
}

function moveEast(fixes) {
  return fixes.map((fix) => ({ ...fix, lng: 35.001 }));
}

function getTitles({ pushScheduler }) {
  return pushScheduler.shown.map(({ title }) => title);
}

it('vibrates and notifies once when the rider leaves the route', async () => {
  const { device, laterFixes } = await startFollowing();

  await device.location.emitFixes(moveEast(laterFixes));

  expect([device.system.vibrations, getTitles(device)]).toEqual([
    ['alert'],
    ['You are off the route'],
  ]);
});

it('is silent during a pause', async () => {
  const { runtime, device, laterFixes } = await startFollowing();
  await runtime.recorder.pauseRide();

  await device.location.emitFixes(moveEast(laterFixes));

  expect(getTitles(device)).toEqual([]);
});

it('restores the distance left after a kill', async () => {
  const { runtime } = await (await startFollowing()).restart();

  expect(runtime.routeGuide.getState().remainingM).toBeCloseTo(1700, 0);
});

it('warns of a hazard after a launch with no UI and no signal', async () => {
  const app = await startFollowing();
  app.setOnline(false);
  const { device } = await app.restart();
  device.location.isTracking = true;

  await device.location.emitFixes(app.laterFixes);

  expect(getTitles(device)).toEqual(['Hazard 180 m ahead']);
});

it('stops following when the ride changes its route', async () => {
  const { runtime } = await startFollowing();

  await runtime.recorder.setRoute('another-route');

  expect(runtime.routeGuide.getState().remainingM).toBeNull();
});
