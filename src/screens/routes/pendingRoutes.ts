import type {
  LineString,
  RouteCreate,
  RouteDetail,
  RouteSummary,
  UserSummary,
} from '../../api/generated/endpoints';
import type { Operation } from '../../outbox/operations';
import { computeAscentM } from '../../recording/ascent';
import { getTrackLengthM, splitSegments } from '../../utils/geo';
import type { Track } from '../../utils/geo';

/** A route's detail. One that is not sent yet lacks what only the server computes. */
export interface RouteView extends Omit<RouteDetail, 'geometry' | 'estimatedDurationS'> {
  geometry: Pick<LineString, 'coordinates'> | null;
  estimatedDurationS: number | null;
}

/** The track is the source's own: only the server trims it. */
export function buildPendingRoute(
  { args, createdAt }: Operation<'createRoute'>,
  sourceTrack: Track | undefined,
  author: UserSummary | undefined,
): RouteView {
  const fields: RouteCreate = args.routeCreate;
  const track = sourceTrack ?? { geometry: null };
  const segments = splitSegments(track);
  return {
    ...fields,
    author: author ?? null,
    authorId: author?.id ?? null,
    titleEn: null,
    description: fields.description ?? '',
    facts: fields.facts ?? [],
    photoUrls: fields.photoUrls ?? [],
    geometry: track.geometry,
    segmentStartIndexes: track.segmentStartIndexes ?? [0],
    distanceKm: getTrackLengthM(segments) / 1000,
    elevationM: computeAscentM(segments),
    elevationProfile: [],
    estimatedDurationS: null,
    source: null,
    isHorseAccessUnverified: false,
    hiddenAt: null,
    createdAt,
  };
}

export function applyRouteUpdates<Route extends { id: string }>(
  route: Route,
  updates: readonly Operation<'updateRoute'>[],
): Route {
  return updates
    .filter(({ entityId }) => entityId === route.id)
    .reduce((updated, { args }) => ({ ...updated, ...args.routeUpdate }), route);
}

/** The server's routes as they will be once the unsent edits and deletions arrive. */
export function applyPendingChanges(
  routes: readonly RouteSummary[],
  updates: readonly Operation<'updateRoute'>[],
  deletions: readonly Operation<'deleteRoute'>[],
): RouteSummary[] {
  return routes
    .filter(({ id }) => !deletions.some(({ entityId, error }) => entityId === id && !error))
    .map((route) => applyRouteUpdates(route, updates));
}
