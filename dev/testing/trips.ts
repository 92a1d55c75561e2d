import { ME } from './startRuntime';

/** A 222 m ride with a pause of 1 km, as the outbox holds it. */
export function createTripInput(fields = {}) {
  return {
    id: 'trip-1',
    title: 'Morning ride',
    startedAt: '2027-01-10T06:00:00Z',
    endedAt: '2027-01-10T06:12:00Z',
    durationS: 120,
    visibility: 'private',
    photoUrls: [],
    geometry: {
      type: 'LineString',
      coordinates: [32, 32.001, 32.01, 32.011].map((lat) => [35, lat]),
    },
    segmentStartIndexes: [0, 2],
    ...fields,
  };
}

/** The same ride as the server returns it, in a list or alone. */
export function createStoredTrip(fields = {}) {
  return createTripInput({
    userId: ME.id,
    user: { id: ME.id, displayName: ME.displayName, avatarUrl: null },
    routeId: null,
    horseId: null,
    distanceKm: 0.222,
    elevationM: null,
    region: 'center',
    hiddenAt: null,
    coverUrl: null,
    elevationProfile: [],
    participants: [],
    publishedRouteId: null,
    ...fields,
  });
}
