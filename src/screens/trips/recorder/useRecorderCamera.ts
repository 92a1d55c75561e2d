import { useMemo, useState } from 'react';

import { ISRAEL_BOUNDS } from '../../../config/map';
import type { LatLng, MapCamera, MapViewport, Position } from '../../../services/map';
import { getBounds } from '../../../utils/geo';
import { useFollowStatus } from '../../companion/hooks';
import { useRecorder } from '../useRecorder';
import { FOLLOW_ZOOM, getOffRouteZoom } from './followZoom';

/** Frames the guide until the ride starts, then follows the rider until they move the map. */
export function useRecorderCamera(guideSegments: Position[][], rider: LatLng | null) {
  const hasRide = useRecorder(({ ride }) => ride !== null);
  const { isOffRoute } = useFollowStatus();
  const [mode, setMode] = useState<'automatic' | 'following' | MapCamera>('automatic');
  const guidePositions = useMemo(() => guideSegments.flat(), [guideSegments]);
  const guideBounds = useMemo(() => getBounds(guidePositions), [guidePositions]);

  const getCamera = (): MapCamera => {
    if (typeof mode === 'object') return mode;
    const showsGuide = mode === 'automatic' && !hasRide && guideBounds;
    if (showsGuide || !rider) return { bounds: guideBounds ?? ISRAEL_BOUNDS };
    const zoom = isOffRoute && guideBounds ? getOffRouteZoom(rider, guidePositions) : FOLLOW_ZOOM;
    return { center: { lat: rider.lat, lng: rider.lng }, zoom };
  };

  return {
    camera: getCamera(),
    followRider: () => setMode('following'),
    handleViewportChange: ({ center, zoom, isUserGesture }: MapViewport) => {
      if (isUserGesture) setMode({ center, zoom });
    },
  };
}
