import type { MapState } from '@rnmapbox/maps';
import { useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import type { MapProps, MapViewport } from '../../../map';

const SETTLE_DELAY_MS = 150;

function convertToViewport({ properties }: MapState, isUserGesture: boolean): MapViewport {
  const [lng = 0, lat = 0] = properties.center;
  const [east = 0, north = 0] = properties.bounds.ne;
  const [west = 0, south = 0] = properties.bounds.sw;
  const bounds = { west, south, east, north };
  return { center: { lat, lng }, bounds, zoom: properties.zoom, isUserGesture };
}

/**
 * Reports when the camera settles, and when a gesture starts, so that a screen stops following
 * the rider at once. Mapbox's idle event alone is too late: it waits for tiles.
 */
export function useViewportReporter(onViewportChange: MapProps['onViewportChange']) {
  // Stays true through the glide that follows a gesture.
  const isUserGestureRef = useRef(false);
  const hasReportedRef = useRef(false);

  function reportViewport(state: MapState) {
    hasReportedRef.current = true;
    onViewportChange?.(convertToViewport(state, isUserGestureRef.current));
  }

  const reportWhenSettled = useDebouncedCallback((state: MapState) => {
    reportViewport(state);
    isUserGestureRef.current = false;
  }, SETTLE_DELAY_MS);

  return {
    handleCameraChange(state: MapState) {
      if (state.gestures.isGestureActive && !isUserGestureRef.current) {
        isUserGestureRef.current = true;
        reportViewport(state);
      }
      reportWhenSettled(state);
    },
    /** Covers an initial camera that raised no change event. */
    handleIdle(state: MapState) {
      if (!hasReportedRef.current) reportViewport(state);
    },
    /** Attributes the next camera move to the user. */
    markUserGesture() {
      isUserGestureRef.current = true;
    },
  };
}
