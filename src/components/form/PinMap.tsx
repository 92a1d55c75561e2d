import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice } from '../../hooks/useRuntime';
import type { LatLng, MapMarker, MapViewport } from '../../services/map';
import { getDistanceM } from '../../utils/geo';
import CenterPin from './CenterPin';
import MapLabel from './MapLabel';
import { getPinCamera, roundPinPosition } from './pinCamera';

/** A smaller difference is a rounding error. */
const MIN_MOVE_M = 1;

function isSamePosition(first: LatLng, second: LatLng): boolean {
  return getDistanceM(first, second) < MIN_MOVE_M;
}

interface PinMapProps {
  position: LatLng;
  label: string;
  markers?: MapMarker[];
  isLocating: boolean;
  onChange: (position: LatLng) => void;
}

/** Fills its parent with a map that the user drags beneath a fixed pin, inside a scrolling form. */
export default function PinMap({
  position,
  label,
  markers = [],
  isLocating,
  onChange,
}: PinMapProps) {
  const { t } = useTranslation();
  const { Map } = useDevice().views;
  const [center, setCenter] = useState(position);
  // The camera must not follow a drag, because its animation would interrupt the gesture.
  // A position from any other source remounts the map.
  const [origin, setOrigin] = useState({ position, mapKey: 0 });
  if (!isSamePosition(position, center)) {
    setCenter(position);
    setOrigin({ position, mapKey: origin.mapKey + 1 });
  }

  // A new map may report its default camera first, which must not replace the position. Once it
  // has shown the pin, every move counts: on Android, a double tap does not set `isUserGesture`.
  const readyMapKey = useRef<number>(undefined);
  const handleViewportChange = (viewport: MapViewport) => {
    const isAtPin = isSamePosition(viewport.center, center);
    if (isAtPin || viewport.isUserGesture) readyMapKey.current = origin.mapKey;
    if (isAtPin || readyMapKey.current !== origin.mapKey) return;
    const draggedPosition = roundPinPosition(viewport.center);
    setCenter(draggedPosition);
    onChange(draggedPosition);
  };

  const isMoved = !isSamePosition(position, origin.position);
  // Offline there may be no tiles, and this marker is then the only sign of how far the pin moved.
  const originMarker: MapMarker = { id: 'origin', kind: 'end', ...origin.position };

  const renderLabel = () => {
    if (isLocating) return <MapLabel isBusy text={t('common.location.locating')} />;
    if (!isMoved) return <MapLabel icon="move-outline" text={t('common.location.move')} />;
    // A swipe that was meant to scroll the form can move the pin.
    const handleUndo = () => onChange(origin.position);
    return (
      <MapLabel icon="arrow-undo-outline" text={t('common.location.undo')} onPress={handleUndo} />
    );
  };

  return (
    <>
      <Map
        key={origin.mapKey}
        camera={getPinCamera(origin.position)}
        markers={isMoved ? [...markers, originMarker] : markers}
        accessibilityLabel={label}
        onViewportChange={handleViewportChange}
        style={StyleSheet.absoluteFill}
      />
      <CenterPin />
      {renderLabel()}
    </>
  );
}
