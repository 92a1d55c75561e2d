import { createFix } from '../../dev/fakes/FakeLocationService';
import { isPlausibleFix } from './plausibility';

const CARMEL = createFix({ lat: 32.73, lng: 34.98, timestampMs: 0 });

it.each([
  ['Beirut airport', 33.817, 35.49],
  ['Cairo airport', 30.11, 31.41],
  ['Amman airport', 31.72, 35.99],
  ['(0, 0)', 0, 0],
  ['latitude 91', 91, 35],
  ['latitude NaN', NaN, 35],
])('D2: rejects a first fix at %s', (_, lat, lng) => {
  expect(isPlausibleFix(createFix({ lat, lng }))).toBe(false);
});

it.each([
  ['Metula', 33.28, 35.58],
  ['Eilat', 29.55, 34.95],
  ['Tuscany', 43.4, 11.2],
])('accepts a first fix in %s', (_, lat, lng) => {
  expect(isPlausibleFix(createFix({ lat, lng }))).toBe(true);
});

it('rejects a fix 11 km from the last trusted fix after 10 s', () => {
  const fix = createFix({ lat: 32.83, lng: 34.98, timestampMs: 10_000 });
  expect(isPlausibleFix(fix, CARMEL)).toBe(false);
});

it('accepts a fix 11 km from the last trusted fix after 10 minutes', () => {
  const fix = createFix({ lat: 32.83, lng: 34.98, timestampMs: 600_000 });
  expect(isPlausibleFix(fix, CARMEL)).toBe(true);
});

it('accepts a jump within the reported accuracy', () => {
  const fix = createFix({ lat: 32.74, lng: 34.98, accuracyM: 2000, timestampMs: 1000 });
  expect(isPlausibleFix(fix, CARMEL)).toBe(true);
});
