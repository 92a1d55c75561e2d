import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import type { LatLng, MapProps } from '../../../map';
import { CLUSTER_ZOOM_STEP, MAX_ZOOM, MIN_ZOOM } from '../../../mapCamera';
import { createProjection, type Size } from './projection';

interface UserCamera {
  center: LatLng;
  zoom: number;
}

function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

/** Follows `camera` until the user drags or pinches, and again whenever its values change. */
export function useOutlineCamera({ camera, insets, isInteractive = true }: MapProps, size: Size) {
  const [userCamera, setUserCamera] = useState<UserCamera | null>(null);
  const [isMoving, setIsMoving] = useState(false);
  const cameraKey = JSON.stringify(camera);
  const [followedKey, setFollowedKey] = useState(cameraKey);
  if (followedKey !== cameraKey && !isMoving) {
    setFollowedKey(cameraKey);
    setUserCamera(null);
  }
  const projectCamera = (current: UserCamera | null) =>
    createProjection({ camera: current ?? camera, insets }, size);

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .enabled(isInteractive)
    .averageTouches(true)
    .onStart(() => setIsMoving(true))
    .onChange(({ changeX, changeY }) =>
      setUserCamera((current) => {
        const { project, unproject, viewport } = projectCamera(current);
        const { x, y } = project(viewport.center);
        return { center: unproject(x - changeX, y - changeY), zoom: viewport.zoom };
      }),
    )
    .onEnd(() => setIsMoving(false));

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .enabled(isInteractive)
    .onStart(() => setIsMoving(true))
    .onChange(({ scaleChange }) =>
      setUserCamera((current) => {
        const { center, zoom } = projectCamera(current).viewport;
        return { center, zoom: clampZoom(zoom + Math.log2(scaleChange)) };
      }),
    )
    .onEnd(() => setIsMoving(false));

  const projection = projectCamera(userCamera);
  return {
    projection,
    /** Null during a gesture, because screens query the server for each viewport. */
    viewport: isMoving ? null : { ...projection.viewport, isUserGesture: userCamera !== null },
    gesture: Gesture.Simultaneous(pan, pinch),
    zoomInOn: (center: LatLng) =>
      setUserCamera({ center, zoom: clampZoom(projection.viewport.zoom + CLUSTER_ZOOM_STEP) }),
  };
}
