import { getBounds, getDistanceM, getTrackLengthM, splitSegments } from './geo';

const coordinates = [32, 32.001, 32.01, 32.011].map((lat) => [35, lat]);

it('measures 0.001 degrees of latitude as 111.2 m', () => {
  expect(getDistanceM({ lat: 32, lng: 35 }, { lat: 32.001, lng: 35 })).toBeCloseTo(111.2, 1);
});

it('R1: counts no distance across a segment boundary', () => {
  const segments = splitSegments({ geometry: { coordinates }, segmentStartIndexes: [0, 2] });
  expect(Math.round(getTrackLengthM(segments))).toBe(222);
});

it('returns no segments for a null geometry', () => {
  expect(splitSegments({ geometry: null })).toEqual([]);
});

it('returns the bounds of positions', () => {
  expect(getBounds(coordinates)).toEqual({ west: 35, south: 32, east: 35, north: 32.011 });
});
