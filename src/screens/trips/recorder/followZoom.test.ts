import { getOffRouteZoom } from './followZoom';

const ROUTE_POSITIONS = [
  [35, 31.9],
  [35, 32],
];

it.each([
  [111, 14.5],
  [445, 13],
  [1112, 11.5],
])('zooms a map %d m from the route to %d', (distanceM, expectedZoom) => {
  const rider = { lat: 32 + distanceM / 111_195, lng: 35 };

  expect(getOffRouteZoom(rider, ROUTE_POSITIONS)).toBe(expectedZoom);
});
