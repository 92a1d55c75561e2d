import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { getTrackLengthM } from '../utils/geo';
import { RouteFollower } from './RouteFollower';

const METRES_PER_DEGREE = 111_195;
const METRES_PER_DEGREE_EAST = METRES_PER_DEGREE * Math.cos((32 * Math.PI) / 180);
const STEP_M = 5;
const STEP_MS = 2000;

// Paths are lists of [east, north] in metres from (32, 35).
const LINE = parsePath('0,0 0,2000');
const LOOP = parsePath('0,0 0,1000 1000,1000 1000,0 0,0');
const OUT_AND_BACK = parsePath('0,0 0,2000 0,0');
const FIGURE_OF_EIGHT = parsePath('0,0 0,1000 500,1000 500,500 -500,500 -500,0 0,0');
const LOLLIPOP = parsePath('0,0 0,1500 500,1500 500,1000 0,1000 0,0');

function parsePath(text) {
  return text.split(' ').map((point) => point.split(',').map(Number));
}

function toPosition([east, north]) {
  return [35 + east / METRES_PER_DEGREE_EAST, 32 + north / METRES_PER_DEGREE];
}

/** A point every STEP_M. */
function samplePath(path) {
  const points = [];
  let carriedM = 0;
  for (let index = 1; index < path.length; index += 1) {
    const [[x0, y0], [x1, y1]] = [path[index - 1], path[index]];
    const lengthM = Math.hypot(x1 - x0, y1 - y0);
    for (; carriedM < lengthM; carriedM += STEP_M) {
      points.push([x0 + ((x1 - x0) * carriedM) / lengthM, y0 + ((y1 - y0) * carriedM) / lengthM]);
    }
    carriedM -= lengthM;
  }
  return [...points, path.at(-1)];
}

/** Seeded Gaussian noise with a deviation of 15 m on each axis. */
function addNoise(points) {
  let seed = 1;
  const getUniform = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  const getError = () =>
    15 * Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
  return points.map(([east, north]) => [east + getError(), north + getError()]);
}

function followPoints(route, points, hazardPoints = []) {
  const follower = new RouteFollower([route.map(toPosition)]);
  follower.setHazards(
    hazardPoints.map(toPosition).map(([lng, lat], index) => ({ id: `${index}`, lat, lng })),
  );
  const alerts = points.flatMap((point, index) => {
    const [lng, lat] = toPosition(point);
    const fix = { lat, lng, timestampMs: index * STEP_MS };
    return follower.addFix(fix).map((alert) => ({ ...alert, point }));
  });
  return { alerts, ...follower.getStatus() };
}

function followPath(route, text, hazardPoints) {
  return followPoints(route, samplePath(parsePath(text)), hazardPoints);
}

function repeatPoint(point, durationS) {
  return Array(1 + (durationS * 1000) / STEP_MS).fill(point);
}

describe.each([
  ['exact fixes', (points) => points],
  ['15 m of noise', addNoise],
])('distance left with %s', (_, transform) => {
  it.each([
    ['forwards', LINE, '0,0 0,500', 1.5],
    ['backwards', LINE, '0,2000 0,1500', 1.5],
    ['joined in the middle, forwards', LINE, '0,500 0,800', 1.2],
    ['joined in the middle, backwards', LINE, '0,500 0,300', 0.3],
    ['after turning back', LINE, '0,0 0,800 0,500', 0.5],
    ['at the start of a loop', LOOP, '0,0 0,10', 4],
    ['clockwise on a loop', LOOP, '0,0 0,600', 3.4],
    ['anticlockwise on a loop', LOOP, '0,0 600,0', 3.4],
    ['at the end of a loop', LOOP, '0,0 0,1000 1000,1000 1000,0 0,0', 0],
    ['on a loop joined midway', LOOP, '0,500 0,1000 500,1000', 3],
    ['past the start of a loop joined midway', LOOP, '0,500 0,0 500,0', 3],
    ['on the way out', OUT_AND_BACK, '0,0 0,1500', 2.5],
    ['on the way back', OUT_AND_BACK, '0,0 0,2000 0,1500', 1.5],
    ['after turning back early on the way out', OUT_AND_BACK, '0,0 0,1000 0,600', 0.6],
    ['at the first pass of a crossing', FIGURE_OF_EIGHT, '0,0 0,500', 3.5],
    ['at the second pass of a crossing', FIGURE_OF_EIGHT, '0,0 0,1000 500,1000 500,500 0,500', 1.5],
    ['on the loop of a lollipop, in reverse', LOLLIPOP, '0,0 0,1000 500,1000', 2.5],
    ['after a shortcut', LOOP, '0,0 0,500 1000,500 1000,200', 1.2],
  ])('%s', (_name, route, text, expectedKm) => {
    const { remainingM } = followPoints(route, transform(samplePath(parsePath(text))));

    expect(remainingM / 1000).toBeCloseTo(expectedKm, 1);
  });
});

it('keeps the direction during a noisy rest of 20 minutes', () => {
  const points = [...samplePath(parsePath('0,0 0,1500')), ...repeatPoint([0, 1500], 1200)];

  expect(followPoints(OUT_AND_BACK, addNoise(points)).remainingM / 1000).toBeCloseTo(2.5, 1);
});

it('does not count the gap between segments', () => {
  const segments = [parsePath('0,0 0,500'), parsePath('0,1500 0,2000')];
  const follower = new RouteFollower(segments.map((segment) => segment.map(toPosition)));

  follower.addFix({ lat: 32, lng: 35, timestampMs: 0 });

  expect(follower.getStatus().remainingM).toBeCloseTo(1000, 0);
});

describe('off-route alert', () => {
  it.each([
    [80, 30, 1],
    [80, 28, 0],
    [70, 600, 0],
    [80, 600, 1],
  ])('%d m off for %d s raises %d', (offsetM, durationS, expectedCount) => {
    const { alerts } = followPoints(LINE, [[0, 0], ...repeatPoint([offsetM, 100], durationS)]);

    expect(alerts).toHaveLength(expectedCount);
  });

  it('is not delayed by one stray fix on the route', () => {
    const points = [[0, 0], ...repeatPoint([100, 0], 14), [60, 0], ...repeatPoint([100, 0], 14)];

    expect(followPoints(LINE, points).alerts).toHaveLength(1);
  });

  it('is silent before the rider first reaches the route', () => {
    expect(followPath(LINE, '1000,0 0,0 0,500').alerts).toEqual([]);
  });

  it('is silent after the end of the route', () => {
    expect(followPath(LINE, '0,0 0,2000 500,2000').alerts).toEqual([]);
  });

  it('is raised again after a return to the route', () => {
    expect(followPath(LINE, '0,0 150,100 0,200 0,500 150,600 0,700').alerts).toHaveLength(2);
  });

  it('is raised once on a noisy track that runs 90 m beside the route', () => {
    const points = addNoise(samplePath(parsePath('0,0 150,100 90,200 90,1900')));

    expect(followPoints(LINE, points).alerts).toHaveLength(1);
  });
});

describe('hazard alert', () => {
  const hazardPoints = [[20, 1000]];

  it.each([
    ['forwards', LINE, '0,0 0,2000', 810],
    ['backwards', LINE, '0,2000 0,0', 1190],
    ['out and back', OUT_AND_BACK, '0,0 0,2000 0,0', 810],
  ])('is raised once, about 200 m ahead, riding %s', (_name, route, text, expectedNorthM) => {
    const { alerts } = followPath(route, text, hazardPoints);

    expect(alerts).toHaveLength(1);
    expect(Math.abs(alerts[0].point[1] - expectedNorthM)).toBeLessThanOrEqual(15);
  });

  it('is silent about a hazard behind the rider', () => {
    expect(followPath(LINE, '0,600 0,1000', [[0, 500]]).alerts).toEqual([]);
  });

  it('is silent about a near hazard that is far along the route', () => {
    const hairpin = parsePath('0,0 0,2000 150,2000 150,0');

    expect(followPath(hairpin, '0,0 0,1000', [[150, 500]]).alerts).toEqual([]);
  });
});

const trailsPath = resolve(process.env.DATA_DIR ?? '../shared', 'geodata/trails.geojson');

(existsSync(trailsPath) ? describe : describe.skip)('real trails', () => {
  let trails;
  beforeAll(() => {
    trails = JSON.parse(readFileSync(trailsPath, 'utf8')).features.map((feature) => {
      const route = feature.geometry.coordinates.map(([lng, lat]) => [
        (lng - 35) * METRES_PER_DEGREE_EAST,
        (lat - 32) * METRES_PER_DEGREE,
      ]);
      return { id: feature.properties.id, route, points: samplePath(route) };
    });
  });

  /** Leaves the trail after a third of it, for a point 150 m from all of it, and returns. */
  function addDetour(points) {
    for (let index = Math.floor(points.length / 3); ; index += 10) {
      const [east, north] = points[index];
      const apex = [0, 1, 2, 3, 4, 5, 6, 7]
        .map((step) => (step * Math.PI) / 4)
        .map((angle) => [east + 150 * Math.cos(angle), north + 150 * Math.sin(angle)])
        .find(([x, y]) => points.every((point) => Math.hypot(point[0] - x, point[1] - y) > 145));
      if (!apex) continue;
      const detour = samplePath([points[index], apex, points[index]]);
      return [...points.slice(0, index), ...detour, ...points.slice(index, index + 200)];
    }
  }

  it('15 m of noise raises no alert', () => {
    const failed = trails.filter(
      ({ route, points }) => followPoints(route, addNoise(points)).alerts[0],
    );

    expect(failed.map(({ id }) => id)).toEqual([]);
  });

  it('a 150 m detour with 15 m of noise raises exactly one alert', () => {
    const failed = trails.filter(
      ({ route, points }) => followPoints(route, addNoise(addDetour(points))).alerts.length !== 1,
    );

    expect(failed.map(({ id }) => id)).toEqual([]);
  });

  it('the distance left after a noisy third, ridden in reverse, is within 100 m plus 1%', () => {
    const failed = trails.filter(({ route, points }) => {
      const index = Math.floor((points.length * 2) / 3);
      const expectedM = getTrackLengthM([points.slice(0, index).map(toPosition)]);
      const { remainingM } = followPoints(route, addNoise(points.slice(index).reverse()));
      return Math.abs(remainingM - expectedM) > 100 + expectedM * 0.01;
    });

    expect(failed.map(({ id }) => id)).toEqual([]);
  });
});
