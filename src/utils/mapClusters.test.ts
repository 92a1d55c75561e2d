import { snapBounds } from './mapClusters';

it('rounds a viewport outwards', () => {
  const bounds = { west: 34.987, south: 32.019, east: 35.001, north: 32.101 };

  expect(snapBounds(bounds)).toEqual({ west: 34.98, south: 32.01, east: 35.01, north: 32.11 });
});

it('clamps a viewport that is wider than the world', () => {
  const bounds = { west: -200, south: -95, east: 200, north: 95 };

  expect(snapBounds(bounds)).toEqual({ west: -180, south: -90, east: 180, north: 90 });
});
