import { ME } from './startRuntime';

export const ROUTE_ID = '00000000-0000-4000-8000-0000000000a1';

/** A line due north from (32, 35). */
export function createLine(lengthM = 1000) {
  return {
    type: 'LineString',
    coordinates: [
      [35, 32],
      [35, 32 + lengthM / 111_195],
    ],
  };
}

/** Has the fields of both a detail and a summary. Another rider is its author. */
export function createRoute(fields = {}) {
  return {
    id: ROUTE_ID,
    authorId: 'yoav',
    author: { id: 'yoav', displayName: 'Yoav', avatarUrl: null },
    title: 'Carmel ridge',
    titleEn: null,
    description: '',
    region: 'north',
    difficulty: 'medium',
    ridingType: 'trail',
    visibility: 'public',
    distanceKm: 12.4,
    elevationM: 310,
    estimatedDurationS: 7800,
    facts: [],
    geometry: createLine(),
    segmentStartIndexes: [0],
    elevationProfile: [],
    photoUrls: [],
    source: null,
    isHorseAccessUnverified: false,
    distanceToStartKm: null,
    hiddenAt: null,
    createdAt: '2027-01-01T00:00:00Z',
    ...fields,
  };
}

export function createOwnRoute(fields = {}) {
  return createRoute({ authorId: ME.id, author: ME, ...fields });
}

export function createRouteFields(fields = {}) {
  const { id, title, region, difficulty, ridingType, visibility, geometry } = createRoute();
  return { id, title, region, difficulty, ridingType, visibility, geometry, ...fields };
}
