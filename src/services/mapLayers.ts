// The sources and style-spec layers of a map, shared by the Mapbox view and the preview's view.
// No layer has text: glyphs need a server, and a tile whose glyphs fail draws none of its markers.
import type { Feature, FeatureCollection, Point } from 'geojson';
import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import { colors } from '../theme';
import type { LatLng, MapLine, MapMarker, Position } from './map';

export type MapLayer =
  | FillLayerSpecification
  | LineLayerSpecification
  | CircleLayerSpecification
  | SymbolLayerSpecification;

export const SOURCE_IDS = {
  lines: 'dahara-lines',
  tail: 'dahara-tail',
  endpoints: 'dahara-endpoints',
  hazards: 'dahara-hazards',
  markers: 'dahara-markers',
  selection: 'dahara-selection',
  position: 'dahara-position',
} as const;

export type SourceName = keyof typeof SOURCE_IDS;

export const CLUSTER_OPTIONS = {
  clusterRadius: 48,
  clusterMaxZoom: 15,
  clusterProperties: {
    count: [
      ['+', ['accumulated'], ['get', 'count']],
      ['get', 'count'],
    ],
  },
};

/** A cluster shows the image `count-<n>` for the largest n here that its count reaches. */
export const COUNT_THRESHOLDS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 200, 500, 1000];

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
const TRACK_CASING_PAINT = { 'line-color': colors.heading, 'line-width': 7.5 };
const TRACK_PAINT = { 'line-color': colors.accent, 'line-width': 4.5 };
const WHITE_RING = { 'circle-stroke-color': colors.card, 'circle-stroke-width': 3 };
const ALWAYS_VISIBLE = { 'icon-allow-overlap': true, 'icon-ignore-placement': true };

const KIND_IMAGE: ExpressionSpecification = ['concat', 'marker-', ['get', 'kind']];
const MARKER_IMAGE: ExpressionSpecification = [
  'step',
  ['get', 'count'],
  KIND_IMAGE,
  ...COUNT_THRESHOLDS.flatMap((threshold) => [threshold, `count-${threshold}`]),
];

/** The value of MARKER_IMAGE, for a view that evaluates no expressions. */
export function getMarkerImageName({ kind, count = 1 }: MapMarker): string {
  const threshold = COUNT_THRESHOLDS.filter((candidate) => candidate <= count).at(-1);
  return threshold ? `count-${threshold}` : `marker-${kind}`;
}

function matchKind(kind: MapLine['kind'] | MapMarker['kind']): ExpressionSpecification {
  return ['==', ['get', 'kind'], kind];
}

/** In drawing order, lowest first. */
export const MAP_LAYERS: MapLayer[] = [
  {
    id: 'dahara-guide',
    type: 'line',
    source: SOURCE_IDS.lines,
    filter: matchKind('guide'),
    layout: ROUND_LINE,
    paint: { 'line-color': colors.secondary, 'line-width': 4, 'line-dasharray': [0.8, 2] },
  },
  {
    id: 'dahara-track-casing',
    type: 'line',
    source: SOURCE_IDS.lines,
    filter: matchKind('track'),
    layout: ROUND_LINE,
    paint: TRACK_CASING_PAINT,
  },
  {
    id: 'dahara-track',
    type: 'line',
    source: SOURCE_IDS.lines,
    filter: matchKind('track'),
    layout: ROUND_LINE,
    paint: TRACK_PAINT,
  },
  {
    id: 'dahara-tail-casing',
    type: 'line',
    source: SOURCE_IDS.tail,
    // A round cap would draw a dark arc across the track that the tail continues.
    layout: { ...ROUND_LINE, 'line-cap': 'butt' },
    paint: TRACK_CASING_PAINT,
  },
  {
    id: 'dahara-tail',
    type: 'line',
    source: SOURCE_IDS.tail,
    layout: ROUND_LINE,
    paint: TRACK_PAINT,
  },
  {
    id: 'dahara-end',
    type: 'circle',
    source: SOURCE_IDS.endpoints,
    filter: matchKind('end'),
    // Inverted colours distinguish the end from the start by more than hue.
    paint: {
      'circle-color': colors.card,
      'circle-radius': 4,
      'circle-stroke-color': colors.heading,
      'circle-stroke-width': 4,
    },
  },
  {
    id: 'dahara-start',
    type: 'circle',
    source: SOURCE_IDS.endpoints,
    filter: matchKind('start'),
    paint: { 'circle-color': colors.trackStart, 'circle-radius': 6, ...WHITE_RING },
  },
  {
    id: 'dahara-hazard',
    type: 'symbol',
    source: SOURCE_IDS.hazards,
    layout: {
      'icon-image': KIND_IMAGE,
      // Smaller in a wide view, where it would cover its route.
      'icon-size': ['interpolate', ['linear'], ['zoom'], 9, 0.55, 13, 1],
      ...ALWAYS_VISIBLE,
    },
  },
  {
    id: 'dahara-marker',
    type: 'symbol',
    source: SOURCE_IDS.markers,
    layout: { 'icon-image': MARKER_IMAGE, ...ALWAYS_VISIBLE },
  },
  {
    id: 'dahara-selection-halo',
    type: 'circle',
    source: SOURCE_IDS.selection,
    paint: { 'circle-color': colors.heading, 'circle-opacity': 0.25, 'circle-radius': 30 },
  },
  {
    id: 'dahara-selection',
    type: 'symbol',
    source: SOURCE_IDS.selection,
    layout: { 'icon-image': KIND_IMAGE, 'icon-size': 1.25, ...ALWAYS_VISIBLE },
  },
  {
    id: 'dahara-position-halo',
    type: 'circle',
    source: SOURCE_IDS.position,
    paint: { 'circle-color': colors.position, 'circle-opacity': 0.2, 'circle-radius': 22 },
  },
  {
    id: 'dahara-position',
    type: 'circle',
    source: SOURCE_IDS.position,
    paint: { 'circle-color': colors.position, 'circle-radius': 7, ...WHITE_RING },
  },
];

function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

function createPoint({ lat, lng }: LatLng, properties: Feature['properties']): Feature<Point> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}

function createMarkerFeature(marker: MapMarker): Feature<Point> {
  return createPoint(marker, { markerId: marker.id, kind: marker.kind, count: marker.count ?? 1 });
}

export function buildLineData(lines: MapLine[] = []): FeatureCollection {
  return createCollection(
    lines.flatMap(({ kind, segments }) =>
      segments
        // A LineString with one position is invalid, and Mapbox then rejects the whole source.
        .filter((segment) => segment.length > 1)
        .map((coordinates) => ({
          type: 'Feature',
          geometry: { type: 'LineString', coordinates },
          properties: { kind },
        })),
    ),
  );
}

export function buildTailData(tail: Position[] = []): FeatureCollection {
  return buildLineData([{ id: 'tail', kind: 'track', segments: [tail] }]);
}

/** Endpoints, hazards and the selected marker have their own sources, so no cluster absorbs them. */
export function buildMarkerData(
  markers: MapMarker[] = [],
  selectedMarkerId?: string,
): Record<'endpoints' | 'hazards' | 'markers' | 'selection', FeatureCollection> {
  const endpoints: Feature[] = [];
  const hazards: Feature[] = [];
  const unselected: Feature[] = [];
  const selection: Feature[] = [];
  for (const marker of markers) {
    const feature = createMarkerFeature(marker);
    if (marker.kind === 'start' || marker.kind === 'end') endpoints.push(feature);
    else if (marker.id === selectedMarkerId) selection.push(feature);
    else if (marker.kind === 'hazard') hazards.push(feature);
    else unselected.push(feature);
  }
  return {
    endpoints: createCollection(endpoints),
    hazards: createCollection(hazards),
    markers: createCollection(unselected),
    selection: createCollection(selection),
  };
}

export function buildPositionData(position?: LatLng | null): FeatureCollection {
  return createCollection(position ? [createPoint(position, {})] : []);
}

export interface RenderedMarker extends LatLng {
  /** Null for a cluster or a group that the server aggregated, where a tap zooms in. */
  markerId: string | null;
  count: number;
}

/** Reads a point feature that a map reports from one of the marker sources. */
export function parseRenderedMarker({ geometry, properties }: Feature): RenderedMarker {
  const [lng = 0, lat = 0] = (geometry as Point).coordinates;
  const count = Number(properties?.count);
  return { lat, lng, count, markerId: count > 1 ? null : String(properties?.markerId) };
}
