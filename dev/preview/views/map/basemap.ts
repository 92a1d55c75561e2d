import type { FeatureCollection } from 'geojson';
import type { LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';
import { feature } from 'topojson-client';
import coastlineUrl from 'world-atlas/land-50m.json?url';

import { colors, fonts, mapColors } from '../../../../src/theme';

const FILE_NAMES = ['land', 'protected_areas', 'water', 'roads', 'localities'];
const LABEL_PREFIX = 'label:';
const LABEL_FONT_SIZE = 12;
const LABEL_PIXEL_RATIO = 2;
const LABEL_FONT = `${LABEL_FONT_SIZE * LABEL_PIXEL_RATIO}px ${fonts.medium}, sans-serif`;

const EMPTY_COLLECTION: FeatureCollection = { type: 'FeatureCollection', features: [] };

/** Empty when the preview runs without DATA_DIR. */
function fetchBasemapFile(name: string): Promise<FeatureCollection> {
  return fetch(`/basemap/${name}.geojson`)
    .then((response) => response.json())
    .catch(() => EMPTY_COLLECTION);
}

async function fetchCoastline(): Promise<GeoJSON.GeoJSON> {
  const topology = await (await fetch(coastlineUrl)).json();
  return feature(topology, 'land');
}

async function fetchSources(): Promise<Record<string, GeoJSON.GeoJSON>> {
  const coastline = fetchCoastline();
  const files = await Promise.all(
    FILE_NAMES.map(async (name) => [name, await fetchBasemapFile(name)]),
  );
  return { coastline: await coastline, ...Object.fromEntries(files) };
}

// Fetched at start-up, so that a map that first opens offline still has its ground.
const sourcesPromise = fetchSources();

function createLayers(language: string): LayerSpecification[] {
  const population: ['coalesce', ['get', string], number] = ['coalesce', ['get', 'population'], 0];
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': mapColors.water } },
    { id: 'coastline', type: 'fill', source: 'coastline', paint: { 'fill-color': colors.mapLand } },
    { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': colors.mapLand } },
    {
      id: 'reserves',
      type: 'fill',
      source: 'protected_areas',
      minzoom: 8,
      paint: { 'fill-color': mapColors.vegetation },
    },
    { id: 'water', type: 'fill', source: 'water', paint: { 'fill-color': mapColors.water } },
    {
      id: 'roads',
      type: 'line',
      source: 'roads',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colors.card,
        'line-width': ['interpolate', ['linear'], ['zoom'], 6, 0.5, 11, 3, 16, 7],
      },
    },
    {
      id: 'localities',
      type: 'symbol',
      source: 'localities',
      filter: ['>=', population, ['step', ['zoom'], 100_000, 8, 20_000, 10, 3_000, 11, 0]],
      layout: {
        'icon-image': ['concat', LABEL_PREFIX, ['get', language === 'en' ? 'name_en' : 'name_he']],
        'icon-padding': 12,
        'symbol-sort-key': ['-', 0, population],
      },
    },
  ];
}

/** The browser shapes the text, which replaces both a glyph server and the RTL text plugin. */
function drawLabel(text: string): ImageData {
  const context = new OffscreenCanvas(512, 36).getContext('2d', { willReadFrequently: true })!;
  context.font = LABEL_FONT;
  // The default, `start`, follows the document's direction.
  context.textAlign = 'left';
  context.textBaseline = 'middle';
  context.lineJoin = 'round';
  context.lineWidth = 4;
  context.strokeStyle = colors.mapLand;
  context.fillStyle = colors.secondary;
  context.strokeText(text, 4, 18);
  context.fillText(text, 4, 18);
  return context.getImageData(0, 0, Math.ceil(context.measureText(text).width) + 8, 36);
}

export async function addBasemap(map: MapLibreMap, language: string, signal: AbortSignal) {
  const [sources] = await Promise.all([sourcesPromise, document.fonts.ready]);
  if (signal.aborted) return;
  map.on('styleimagemissing', ({ id }) => {
    if (!id.startsWith(LABEL_PREFIX)) return;
    map.addImage(id, drawLabel(id.slice(LABEL_PREFIX.length)), { pixelRatio: LABEL_PIXEL_RATIO });
  });
  for (const [id, data] of Object.entries(sources)) map.addSource(id, { type: 'geojson', data });
  createLayers(language).forEach((layer) => map.addLayer(layer));
}
