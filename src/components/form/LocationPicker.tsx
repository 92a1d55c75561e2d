import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../../hooks/useRuntime';
import type { LatLng, MapMarker, MapViewport } from '../../services/map';
import { colors, spacing } from '../../theme';
import Button from '../Button';
import FullScreenOverlay from '../overlays/FullScreenOverlay';
import Text from '../Text';
import CenterPin from './CenterPin';
import { getPinCamera, roundPinPosition } from './pinCamera';

/** Further out, the pin covers more than half a kilometre. */
const MIN_CONFIRM_ZOOM = 11.5;

interface LocationPickerProps {
  initialPosition: LatLng | null;
  markers?: MapMarker[];
  onClose: (position?: LatLng) => void;
}

/** A full-screen map that the user drags beneath a fixed pin. */
export default function LocationPicker({ initialPosition, markers, onClose }: LocationPickerProps) {
  const { t } = useTranslation();
  const { Map } = useDevice().views;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const [viewport, setViewport] = useState<MapViewport>();
  const isZoomedOut = viewport ? viewport.zoom < MIN_CONFIRM_ZOOM : !initialPosition;
  const position = viewport?.center ?? initialPosition;

  return (
    <FullScreenOverlay onClose={() => onClose()}>
      <View style={styles.map}>
        <Map
          camera={getPinCamera(initialPosition)}
          markers={markers}
          accessibilityLabel={t('common.location.drag')}
          onViewportChange={setViewport}
          style={StyleSheet.absoluteFill}
        />
        <CenterPin />
      </View>
      <View style={[styles.panel, { paddingBottom }]}>
        <Text variant="cardTitle" isCentered aria-live="polite">
          {t(isZoomedOut ? 'common.location.zoomIn' : 'common.location.drag')}
        </Text>
        <Button
          label={t('common.location.confirm')}
          isDisabled={isZoomedOut}
          onPress={() => position && onClose(roundPinPosition(position))}
        />
      </View>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  panel: { gap: spacing.md, padding: spacing.gutter, backgroundColor: colors.card },
});
