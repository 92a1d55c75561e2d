import type { Bounds } from '../services/map';

/** What a map shows when it has nothing else to frame. */
export const ISRAEL_BOUNDS: Bounds = { west: 34.2, south: 29.5, east: 35.9, north: 33.35 };
