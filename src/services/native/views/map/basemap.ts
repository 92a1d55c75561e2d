// The app's own basemap over Mapbox's vector tiles. A hosted style does not suit it: one that
// fails to load offline takes the ride's line with it, and none of them labels places in Hebrew.
import type { ExpressionSpecification } from 'maplibre-gl';

import { colors, mapColors } from '../../../../theme';
import type { MapLayer } from '../../../mapLayers';

/** An offline pack of this style holds the tiles and the font that are named below. */
export const PACK_STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12';
export const TILESET_URL =
  'mapbox://mapbox.mapbox-streets-v8,mapbox.mapbox-terrain-v2,mapbox.mapbox-bathymetry-v2';
const LABEL_FONT = ['DIN Pro Medium', 'Arial Unicode MS Regular'];

export const BASEMAP_SOURCE_ID = 'composite';

/** It names no source, so it loads without a connection. */
export const GROUND_STYLE_JSON = JSON.stringify({
  version: 8,
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  sources: {},
  layers: [{ id: 'ground', type: 'background', paint: { 'background-color': colors.mapLand } }],
});

const PAVED_CLASSES = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary', 'street'];

function matchClasses(classes: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

function selectTileLayer(id: string, sourceLayer: string) {
  return { id, source: BASEMAP_SOURCE_ID, 'source-layer': sourceLayer };
}

function createLabelLayers(language: string): MapLayer[] {
  // The tiles have no `name_he`; `name` is the local name, which is Hebrew in most of Israel.
  const name: ExpressionSpecification =
    language === 'en' ? ['coalesce', ['get', 'name_en'], ['get', 'name']] : ['get', 'name'];
  const layout = { 'text-field': name, 'text-font': LABEL_FONT, 'text-size': 12 };
  const paint = {
    'text-color': colors.body,
    'text-halo-color': colors.mapLand,
    'text-halo-width': 1.5,
  };
  return [
    {
      ...selectTileLayer('nature-label', 'natural_label'),
      type: 'symbol',
      minzoom: 12,
      layout,
      paint,
    },
    {
      ...selectTileLayer('road-label', 'road'),
      type: 'symbol',
      minzoom: 12,
      layout: {
        ...layout,
        'text-field': ['coalesce', ['get', 'ref'], name],
        'symbol-placement': 'line',
      },
      paint,
    },
    {
      ...selectTileLayer('place-label', 'place_label'),
      type: 'symbol',
      filter: matchClasses(['settlement', 'disputed_settlement']),
      layout: { ...layout, 'text-size': 13, 'symbol-sort-key': ['get', 'symbolrank'] },
      paint,
    },
  ];
}

/** In drawing order, lowest first. */
export function createBasemapLayers(language: string): MapLayer[] {
  return [
    {
      ...selectTileLayer('reserves', 'landuse_overlay'),
      type: 'fill',
      paint: { 'fill-color': mapColors.vegetation, 'fill-opacity': 0.6 },
    },
    {
      ...selectTileLayer('vegetation', 'landuse'),
      type: 'fill',
      filter: matchClasses(['wood', 'park', 'scrub']),
      paint: { 'fill-color': mapColors.vegetation },
    },
    {
      ...selectTileLayer('contours', 'contour'),
      type: 'line',
      minzoom: 12,
      paint: { 'line-color': mapColors.trail, 'line-opacity': 0.2, 'line-width': 0.7 },
    },
    {
      ...selectTileLayer('water', 'water'),
      type: 'fill',
      paint: { 'fill-color': mapColors.water },
    },
    {
      ...selectTileLayer('streams', 'waterway'),
      type: 'line',
      paint: { 'line-color': mapColors.water, 'line-width': 1.5 },
    },
    {
      ...selectTileLayer('trails', 'road'),
      type: 'line',
      filter: matchClasses(['track', 'path']),
      paint: { 'line-color': mapColors.trail, 'line-width': 1.3, 'line-dasharray': [3, 1.5] },
    },
    {
      ...selectTileLayer('roads', 'road'),
      type: 'line',
      filter: matchClasses([...PAVED_CLASSES, 'street_limited', 'service']),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colors.card,
        'line-width': ['interpolate', ['linear'], ['zoom'], 6, 0.5, 12, 2.5, 16, 7],
      },
    },
    ...createLabelLayers(language),
  ];
}
