import fc from 'fast-check';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFix } from '../../dev/fakes/FakeLocationService';
import { getTrackLengthM } from '../utils/geo';
import { FixFilter, isSampleDue } from './FixFilter';
import { Recorder } from './Recorder';

const METERS_PER_DEGREE = 111_195;

function createFixAt(northM, timeS, accuracyM = 5) {
  const lat = 32 + northM / METERS_PER_DEGREE;
  return createFix({ lat, lng: 35, accuracyM, timestampMs: timeS * 1000 });
}

it.each([
  [50, 'trusted'],
  [51, 'inaccurate'],
  [NaN, 'inaccurate'],
])('classifies an accuracy of %d m as %s', (accuracyM, expectedVerdict) => {
  expect(new FixFilter().classifyFix(createFixAt(0, 0, accuracyM))).toBe(expectedVerdict);
});

it.each([
  [7, 4, false],
  [7, 5, true],
  [11, 1, true],
  [3, 600, false],
])('samples a displacement of %d m after %d s: %s', (northM, timeS, isExpected) => {
  expect(isSampleDue(createFixAt(northM, timeS), createFixAt(0, 0))).toBe(isExpected);
});

describe('properties', () => {
  const OPTIONS = { seed: 20270110, numRuns: 100 };

  beforeEach(() => jest.useFakeTimers({ now: 0 }));
  afterEach(() => jest.useRealTimers());

  const stepArbitrary = fc.record({
    intervalS: fc.integer({ min: 1, max: 20 }),
    speedMps: fc.integer({ min: -12, max: 12 }),
    accuracyM: fc.integer({ min: 3, max: 50 }),
  });
  const rideArbitrary = fc
    .array(stepArbitrary, { minLength: 2, maxLength: 200, size: 'max' })
    .map((steps) => {
      let [northM, timeS] = [0, 0];
      return steps.map(({ intervalS, speedMps, accuracyM }) =>
        createFixAt((northM += speedMps * intervalS), (timeS += intervalS), accuracyM),
      );
    });
  const corruptionArbitrary = fc.constantFrom(
    { lat: 33.817, lng: 35.49 },
    { lat: 30.11, lng: 31.41 },
    { lat: 0, lng: 0 },
    { lat: NaN },
    { lng: 35.01, accuracyM: 51 },
  );

  async function recordFixes(fixes, device = createFakeDevice()) {
    const recorder = new Recorder(device);
    await recorder.switchAccount('account');
    await recorder.startRide();
    await recorder.handleFixes(fixes);
    return recorder;
  }

  it('the distance is the haversine sum of the saved points', () =>
    fc.assert(
      fc.asyncProperty(rideArbitrary, async (fixes) => {
        const recorder = await recordFixes(fixes);
        const lengthM = getTrackLengthM(recorder.getSegments());
        expect(recorder.getState().ride.distanceM).toBeCloseTo(lengthM, 3);
      }),
      OPTIONS,
    ));

  it('spoofed, inaccurate and repeated fixes do not change the track', () =>
    fc.assert(
      fc.asyncProperty(rideArbitrary, corruptionArbitrary, async (fixes, corruption) => {
        const corrupted = fixes.flatMap((fix) => [{ ...fix, ...corruption }, fix, fix]);
        const expectedSegments = (await recordFixes(fixes)).getSegments();
        expect((await recordFixes(corrupted)).getSegments()).toEqual(expectedSegments);
      }),
      OPTIONS,
    ));

  it('jitter within the accuracy adds no distance', () =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.integer({ min: 0, max: 9 })), async (offsetsM) => {
        const fixes = offsetsM.map((northM, index) => createFixAt(northM, index * 5, 10));
        expect((await recordFixes(fixes)).getState().ride.distanceM).toBe(0);
      }),
      OPTIONS,
    ));

  it('a log truncated at any offset restores a prefix of the track', () =>
    fc.assert(
      fc.asyncProperty(rideArbitrary, fc.nat(), async (fixes, offset) => {
        const device = createFakeDevice();
        const points = (await recordFixes(fixes, device)).getSegments().flat();
        const path = 'accounts/account/ride.jsonl';
        const text = await device.files.readText(path);
        await device.files.writeText(path, text.slice(0, offset % text.length));
        const restored = (await recordFixes([], device)).getSegments().flat();
        expect(restored).toEqual(points.slice(0, restored.length));
      }),
      OPTIONS,
    ));
});
