import type { Difficulty, Region, RidingType } from '../../api/generated/endpoints';

export const LENGTH_RANGES = {
  short: { maxKm: 5 },
  medium: { minKm: 5, maxKm: 10 },
  long: { minKm: 10, maxKm: 20 },
  veryLong: { minKm: 20 },
} as const;

export type RouteLength = keyof typeof LENGTH_RANGES;

export interface RouteFilters {
  region?: Region;
  difficulty?: Difficulty;
  type?: RidingType;
  length?: RouteLength;
}

/** The arguments that the list and the map share. */
export interface RouteQuery extends Omit<RouteFilters, 'length'> {
  q?: string;
  minKm?: number;
  maxKm?: number;
  authorId?: string;
}

export function buildRouteQuery({ region, difficulty, type, length }: RouteFilters): RouteQuery {
  return { region, difficulty, type, ...(length && LENGTH_RANGES[length]) };
}
