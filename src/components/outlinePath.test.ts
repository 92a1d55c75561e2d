import { buildOutlinePath } from './outlinePath';

const createTrack = (coordinates, segmentStartIndexes = [0]) => ({
  geometry: { coordinates },
  segmentStartIndexes,
});

it('R1: draws no line across a segment gap', () => {
  const coordinates = [32, 32.001, 32.003, 32.004].map((lat) => [35, lat]);

  expect(buildOutlinePath(createTrack(coordinates, [0, 2]))).toBe('M50 90L50 70M50 30L50 10');
});

it('shortens a degree of longitude by the latitude', () => {
  const coordinates = [
    [0, 59.5],
    [1, 60.5],
  ];

  expect(buildOutlinePath(createTrack(coordinates))).toBe('M30 90L70 10');
});

it('centres a track whose points are all equal', () => {
  const point = [35, 32];

  expect(buildOutlinePath(createTrack([point, point]))).toBe('M50 50');
});
