import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { useDevice } from '../../../hooks/useRuntime';
import type { MapLine, MapMarker } from '../../../services/map';
import { radii, sizes, spacing } from '../../../theme';
import { splitSegments, toLatLng } from '../../../utils/geo';
import type { Track } from '../../../utils/geo';
import SafetyShortcut from '../../companion/SafetyShortcut';
import { useRouteHazardMarkers } from '../../hazards/hazardMarkers';
import { useRecorder } from '../useRecorder';
import RecorderNotices from './RecorderNotices';
import StatusPill from './StatusPill';
import { useLivePosition } from './useLivePosition';
import { useRecorderCamera } from './useRecorderCamera';

interface RecorderMapProps {
  guide: (Track & { id: string }) | undefined;
  /** Shown over the map, under the status. */
  children?: ReactNode;
}

/** The live map with its top bar. */
export default function RecorderMap({ guide, children }: RecorderMapProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { Map } = useDevice().views;
  const top = useSafeAreaInsets().top + spacing.sm;
  const ride = useRecorder((state) => state.ride);
  const { reception, lastTrustedFix } = useLivePosition();
  // Banners must not cover the rider's position.
  const [overlayHeight, setOverlayHeight] = useState<number>(sizes.largeTouchTarget);

  const history = ride?.lineHistory;
  const guideSegments = useMemo(() => (guide ? splitSegments(guide) : []), [guide]);
  const { camera, followRider, handleViewportChange } = useRecorderCamera(
    guideSegments,
    lastTrustedFix,
  );
  const lines = useMemo<MapLine[]>(
    () => [
      { id: 'guide', kind: 'guide', segments: guideSegments },
      { id: 'track', kind: 'track', segments: history ?? [] },
    ],
    [guideSegments, history],
  );
  const start = history?.[0]?.[0] ?? ride?.lineTail[0] ?? guideSegments[0]?.[0];
  const hazardMarkers = useRouteHazardMarkers(guide?.id);
  const markers = useMemo<MapMarker[]>(
    () => (start ? [{ id: 'start', kind: 'start', ...toLatLng(start) }, ...hazardMarkers] : []),
    [hazardMarkers, start],
  );

  return (
    <>
      <Map
        camera={camera}
        insets={{ top: top + overlayHeight, bottom: radii.sheet }}
        lines={lines}
        trackTail={ride?.lineTail}
        markers={markers}
        userPosition={lastTrustedFix}
        accessibilityLabel={t('trips.recorder.map')}
        onMarkerPress={(reportId) =>
          hazardMarkers.some(({ id }) => id === reportId) &&
          navigation.navigate('HazardDetail', { reportId })
        }
        onViewportChange={handleViewportChange}
        style={styles.map}
      />
      <Row style={styles.shortcuts}>
        <IconButton
          isFloating
          isLarge
          icon="warning-outline"
          label={t('hazards.report')}
          onPress={() => navigation.navigate('ReportHazard')}
        />
        <SafetyShortcut />
      </Row>
      <View style={[styles.overlayBounds, { top }]}>
        <View
          onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
          style={styles.overlay}
        >
          <Row style={styles.bar}>
            <IconButton
              isFloating
              isLarge
              icon="chevron-down"
              label={t('trips.recorder.minimise')}
              onPress={navigation.goBack}
            />
            <StatusPill reception={reception} />
            <IconButton
              isFloating
              isLarge
              icon="locate-outline"
              label={t('trips.recorder.recentre')}
              onPress={followRider}
            />
          </Row>
          <ScrollView
            bounces={false}
            style={styles.banners}
            contentContainerStyle={styles.bannerList}
          >
            <RecorderNotices isGpsUnreliable={reception?.verdict === 'implausible'} />
            {children}
          </ScrollView>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // It extends under the rounded corners of the panel.
  map: { position: 'absolute', top: 0, start: 0, end: 0, bottom: -radii.sheet },
  // It ends above the shortcuts and the distress button; banners that do not fit scroll.
  overlayBounds: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: spacing.gutter + sizes.largeTouchTarget + spacing.xs,
    pointerEvents: 'box-none',
  },
  overlay: { flexShrink: 1, pointerEvents: 'box-none' },
  bar: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  banners: { flexGrow: 0 },
  bannerList: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  // Opposite the distress button.
  shortcuts: { position: 'absolute', bottom: spacing.gutter, start: spacing.gutter },
});
