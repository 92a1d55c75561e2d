import { CircleLayer, FillLayer, LineLayer, SymbolLayer } from '@rnmapbox/maps';
import type { ComponentProps, ReactElement } from 'react';

import type { MapLayer } from '../../../mapLayers';

type LayerFilter = ComponentProps<typeof LineLayer>['filter'];

/** @rnmapbox/maps takes paint and layout properties as one object, with camelCase keys. */
function convertStyle({ layout, paint }: MapLayer): object {
  return Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([key, value]) => [
      key.replace(/-(.)/g, (_match, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}

export function renderLayer(layer: MapLayer): ReactElement {
  const props = {
    id: layer.id,
    sourceID: layer.source,
    sourceLayerID: layer['source-layer'],
    minZoomLevel: layer.minzoom,
    filter: layer.filter as LayerFilter,
    style: convertStyle(layer),
  };
  switch (layer.type) {
    case 'fill':
      return <FillLayer key={layer.id} {...props} />;
    case 'line':
      return <LineLayer key={layer.id} {...props} />;
    case 'circle':
      return <CircleLayer key={layer.id} {...props} />;
    case 'symbol':
      return <SymbolLayer key={layer.id} {...props} />;
  }
}
