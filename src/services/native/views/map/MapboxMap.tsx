import {
  Camera,
  Images,
  MapView,
  ShapeSource,
  VectorSource,
  type CameraStop,
} from '@rnmapbox/maps';
import type { Feature, FeatureCollection } from 'geojson';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../../theme';
import type { MapProps } from '../../../map';
import {
  CAMERA_ANIMATION_MS,
  CLUSTER_ZOOM_STEP,
  expandToMinimumSpan,
  getCameraPadding,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../../mapCamera';
import {
  buildLineData,
  buildMarkerData,
  buildPositionData,
  buildTailData,
  CLUSTER_OPTIONS,
  MAP_LAYERS,
  parseRenderedMarker,
  SOURCE_IDS,
  type SourceName,
} from '../../../mapLayers';
import { initializeMapbox } from '../../mapbox';
import { BASEMAP_SOURCE_ID, createBasemapLayers, GROUND_STYLE_JSON, TILESET_URL } from './basemap';
import { MARKER_IMAGES } from './markerImages';
import { renderLayer } from './renderLayer';
import { useViewportReporter } from './useViewportReporter';

/* eslint-disable no-restricted-syntax -- Mapbox's padding and ornaments take physical edges. */
function createCameraStop({ camera, insets }: MapProps): CameraStop {
  const { top, bottom, horizontal } = getCameraPadding(insets);
  const padding = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: horizontal,
    paddingRight: horizontal,
  };
  if ('center' in camera) {
    const { center, zoom } = camera;
    return { centerCoordinate: [center.lng, center.lat], zoomLevel: zoom, padding };
  }
  const { west, south, east, north } = expandToMinimumSpan(camera.bounds);
  return { bounds: { ne: [east, north], sw: [west, south] }, padding };
}

/** Mapbox's terms require its logo and attribution to stay visible. */
function getOrnamentPositions({ insets }: MapProps) {
  const bottom = (insets?.bottom ?? 0) + spacing.xs;
  return { logoPosition: { bottom, left: 88 }, attributionPosition: { bottom, left: 180 } };
}
/* eslint-enable no-restricted-syntax */

interface SourceProps {
  name: SourceName;
  data: FeatureCollection;
  isClustered?: boolean;
  onPress?: (event: { features: Feature[] }) => void;
}

// Memoised, because each render serialises `data`, which can be a ride of many hours.
const Source = memo(function Source({ name, data, isClustered = false, onPress }: SourceProps) {
  return (
    <ShapeSource
      id={SOURCE_IDS[name]}
      shape={data}
      cluster={isClustered}
      clusterRadius={CLUSTER_OPTIONS.clusterRadius}
      clusterMaxZoomLevel={CLUSTER_OPTIONS.clusterMaxZoom}
      clusterProperties={isClustered ? CLUSTER_OPTIONS.clusterProperties : undefined}
      onPress={onPress}
    >
      {MAP_LAYERS.filter((layer) => layer.source === SOURCE_IDS[name]).map(renderLayer)}
    </ShapeSource>
  );
});

const Basemap = memo(function Basemap() {
  const { language } = useTranslation().i18n;
  return (
    <VectorSource id={BASEMAP_SOURCE_ID} url={TILESET_URL}>
      {createBasemapLayers(language).map(renderLayer)}
    </VectorSource>
  );
});

export default function MapboxMap(props: MapProps & { accessToken: string }) {
  const { accessToken, lines, markers, selectedMarkerId, userPosition } = props;
  const { isInteractive = true } = props;
  const mapRef = useRef<MapView>(null);
  const cameraRef = useRef<Camera>(null);
  const viewportReporter = useViewportReporter(props.onViewportChange);

  const [isInitialized, setIsInitialized] = useState(false);
  useEffect(() => {
    void initializeMapbox(accessToken).then(() => setIsInitialized(true));
  }, [accessToken]);

  const lineData = useMemo(() => buildLineData(lines), [lines]);
  const markerData = useMemo(
    () => buildMarkerData(markers, selectedMarkerId),
    [markers, selectedMarkerId],
  );
  const cameraStop = createCameraStop(props);
  const [initialCameraStop] = useState(cameraStop);

  async function handleMarkerPress({ features: [feature] }: { features: Feature[] }) {
    if (!feature || !mapRef.current) return;
    const { markerId, lat, lng } = parseRenderedMarker(feature);
    if (markerId !== null) return props.onMarkerPress?.(markerId);
    const zoom = await mapRef.current.getZoom();
    viewportReporter.markUserGesture();
    cameraRef.current?.setCamera({
      centerCoordinate: [lng, lat],
      zoomLevel: zoom + CLUSTER_ZOOM_STEP,
      animationDuration: CAMERA_ANIMATION_MS,
    });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={props.accessibilityLabel}
      // A static map lets touches through to the list or the button around it.
      pointerEvents={isInteractive || props.onMarkerPress ? 'auto' : 'none'}
      style={[styles.container, props.style]}
    >
      {isInitialized && (
        <MapView
          ref={mapRef}
          styleJSON={GROUND_STYLE_JSON}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          scaleBarEnabled={false}
          // On Android, only a texture view is clipped by rounded corners and moves with a screen.
          surfaceView={false}
          requestDisallowInterceptTouchEvent={isInteractive}
          onCameraChanged={viewportReporter.handleCameraChange}
          onMapIdle={viewportReporter.handleIdle}
          style={styles.map}
          {...getOrnamentPositions(props)}
        >
          <Camera
            ref={cameraRef}
            defaultSettings={initialCameraStop}
            minZoomLevel={MIN_ZOOM}
            maxZoomLevel={MAX_ZOOM}
            animationMode="easeTo"
            animationDuration={CAMERA_ANIMATION_MS}
            {...cameraStop}
          />
          <Images images={MARKER_IMAGES} />
          <Basemap />
          <Source name="lines" data={lineData} />
          <Source name="tail" data={buildTailData(props.trackTail)} />
          <Source name="endpoints" data={markerData.endpoints} />
          <Source name="hazards" data={markerData.hazards} onPress={handleMarkerPress} />
          <Source
            name="markers"
            data={markerData.markers}
            isClustered={props.clustersMarkers}
            onPress={handleMarkerPress}
          />
          <Source name="selection" data={markerData.selection} onPress={handleMarkerPress} />
          <Source name="position" data={buildPositionData(userPosition)} />
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: colors.mapLand },
  map: { flex: 1 },
});
