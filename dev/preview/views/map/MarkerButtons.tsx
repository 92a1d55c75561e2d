import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { parseRenderedMarker, type RenderedMarker } from '../../../../src/services/mapLayers';
import { sizes } from '../../../../src/theme';

const PRESSABLE_LAYER_IDS = ['dahara-hazard', 'dahara-marker', 'dahara-selection'];

interface MarkerButtonsProps {
  map: MapLibreMap;
  onPress: (marker: RenderedMarker, event: Event) => void;
}

/**
 * A transparent button over each marker that the canvas shows. A browser test finds a marker by
 * the test id `map-marker-<id>`, and a cluster by `map-cluster`.
 */
export default function MarkerButtons({ map, onPress }: MarkerButtonsProps) {
  const [markers, setMarkers] = useState<RenderedMarker[]>([]);

  useEffect(() => {
    const subscription = map.on('idle', () => {
      const features = map.queryRenderedFeatures({ layers: PRESSABLE_LAYER_IDS });
      setMarkers(features.map(parseRenderedMarker));
    });
    return subscription.unsubscribe;
  }, [map]);

  const buttons = markers.map((marker, index) => {
    const { x, y } = map.project(marker);
    return (
      <button
        key={index}
        aria-label={marker.markerId ?? String(marker.count)}
        data-testid={marker.markerId === null ? 'map-cluster' : `map-marker-${marker.markerId}`}
        onClick={(event) => onPress(marker, event.nativeEvent)}
        style={{
          position: 'absolute',
          left: x,
          top: y,
          width: sizes.touchTarget,
          height: sizes.touchTarget,
          transform: 'translate(-50%, -50%)',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    );
  });
  // Inside the canvas container, a drag that starts on a button still pans the map.
  return createPortal(buttons, map.getCanvasContainer());
}
