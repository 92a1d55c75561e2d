import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ISRAEL_BOUNDS } from '../config/map';
import { useDevice } from '../hooks/useRuntime';
import type { MapLine, MapMarker, MapProps } from '../services/map';
import { colors, radii, shadows, sizes, spacing } from '../theme';
import { getBounds, splitSegments, toLatLng } from '../utils/geo';
import type { Track } from '../utils/geo';
import { HERO_OVERLAP } from './HeroScreen';
import Icon from './Icon';
import FullScreenOverlay from './overlays/FullScreenOverlay';
import { useOverlay } from './overlays/OverlayHost';

const START_MARKER_ID = 'start';

interface TrackMapProps {
  /** Null shows only the guide, or only the markers. */
  track: Track | null;
  /** Names the map for a screen reader. */
  title: string;
  /** Drawn dashed beneath the track. */
  guide?: Track | null;
  markers?: MapMarker[];
  /** Replaces the framing of the track and the markers. */
  camera?: MapProps['camera'];
  /** Called from the full-screen map, which closes first. */
  onMarkerPress?: (markerId: string) => void;
  /** Fills the hero of a HeroScreen and keeps the track clear of its bar and sheet. */
  isHero?: boolean;
  style?: StyleProp<ViewStyle>;
}

function useTrackLayers({ track, guide, markers }: TrackMapProps) {
  const { lines, linePositions } = useMemo(() => {
    const lines: MapLine[] = [];
    if (guide) lines.push({ id: 'guide', kind: 'guide', segments: splitSegments(guide) });
    if (track) lines.push({ id: 'track', kind: 'track', segments: splitSegments(track) });
    return { lines, linePositions: lines.flatMap(({ segments }) => segments.flat()) };
  }, [guide, track]);

  return useMemo<Pick<MapProps, 'camera' | 'lines' | 'markers'>>(() => {
    const start = track?.geometry?.coordinates[0];
    const allMarkers: MapMarker[] = [...(markers ?? [])];
    if (start) allMarkers.unshift({ id: START_MARKER_ID, kind: 'start', ...toLatLng(start) });
    const framed = lines.length > 0 ? linePositions : allMarkers.map(({ lat, lng }) => [lng, lat]);
    return { camera: { bounds: getBounds(framed) ?? ISRAEL_BOUNDS }, lines, markers: allMarkers };
  }, [linePositions, lines, markers, track]);
}

/** A still map that lets its screen scroll. A press opens an interactive one, full screen. */
export default function TrackMap(props: TrackMapProps) {
  const { title, onMarkerPress, isHero, style } = props;
  const { t } = useTranslation();
  const { Map } = useDevice().views;
  const showOverlay = useOverlay();
  const safeArea = useSafeAreaInsets();
  const trackLayers = useTrackLayers(props);
  const layers = { ...trackLayers, camera: props.camera ?? trackLayers.camera };
  const accessibilityLabel = t('common.track.map', { title });

  const handlePress = async () => {
    const markerId = await showOverlay<string>((close) => (
      <FullScreenOverlay onClose={close}>
        <Map
          {...layers}
          accessibilityLabel={accessibilityLabel}
          insets={{ top: safeArea.top + sizes.header, bottom: safeArea.bottom }}
          onMarkerPress={(id) => onMarkerPress && id !== START_MARKER_ID && close(id)}
          style={StyleSheet.absoluteFill}
        />
      </FullScreenOverlay>
    ));
    if (markerId) onMarkerPress?.(markerId);
  };

  return (
    <View style={[isHero ? styles.hero : styles.card, style]}>
      <Map
        {...layers}
        isInteractive={false}
        accessibilityLabel={accessibilityLabel}
        insets={isHero ? { top: safeArea.top + spacing.xl, bottom: HERO_OVERLAP } : undefined}
        style={StyleSheet.absoluteFill}
      />
      <Pressable
        role="button"
        aria-label={t('common.track.expand')}
        onPress={handlePress}
        style={[styles.cover, isHero && styles.heroCover]}
      >
        <View style={styles.expandMark}>
          <Icon name="expand-outline" size={18} />
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, backgroundColor: colors.mapLand },
  card: {
    height: 220,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mapLand,
  },
  cover: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end', padding: spacing.md },
  heroCover: { marginBottom: HERO_OVERLAP, paddingHorizontal: spacing.gutter + spacing.xs },
  expandMark: {
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
