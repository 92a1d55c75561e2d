import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, type GeoJSONSource } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapProps } from '../../../src/services/map';
import {
  CAMERA_ANIMATION_MS,
  CLUSTER_ZOOM_STEP,
  expandToMinimumSpan,
  getCameraPadding,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../../src/services/mapCamera';
import {
  buildLineData,
  buildMarkerData,
  buildPositionData,
  buildTailData,
  CLUSTER_OPTIONS,
  MAP_LAYERS,
  SOURCE_IDS,
  type RenderedMarker,
  type SourceName,
} from '../../../src/services/mapLayers';
import { colors } from '../../../src/theme';
import { addBasemap } from './map/basemap';
import { addMarkerImages } from './map/markerImages';
import MarkerButtons from './map/MarkerButtons';

function addSharedLayers(map: MapLibreMap, clustersMarkers: boolean) {
  for (const sourceId of Object.values(SOURCE_IDS)) {
    const isClustered = clustersMarkers && sourceId === SOURCE_IDS.markers;
    map.addSource(sourceId, {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      ...(isClustered && { cluster: true, ...CLUSTER_OPTIONS }),
    });
  }
  MAP_LAYERS.forEach((layer) => map.addLayer(layer));
}

function setSourceData(map: MapLibreMap | null, name: SourceName, data: GeoJSON.GeoJSON) {
  map?.getSource<GeoJSONSource>(SOURCE_IDS[name])?.setData(data);
}

/** Stands in for the Mapbox view. It draws the same layers, and requests nothing from the internet. */
export default function PreviewMap(props: MapProps) {
  const { lines, trackTail, markers, selectedMarkerId, userPosition } = props;
  const { clustersMarkers = false, isInteractive = true } = props;
  const { language } = useTranslation().i18n;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const moveCamera = useEffectEvent((target: MapLibreMap, duration: number) => {
    const { top, bottom, horizontal } = getCameraPadding(props.insets);
    const padding = { top, bottom, left: horizontal, right: horizontal };
    // As in Mapbox, the padding persists and the centre is that of the padded area.
    const current = target.getPadding();
    if (current.top !== top || current.bottom !== bottom) target.setPadding(padding);
    if ('bounds' in props.camera) {
      const { west, south, east, north } = expandToMinimumSpan(props.camera.bounds);
      target.fitBounds([west, south, east, north], { duration, linear: true });
    } else {
      target.easeTo({ ...props.camera, duration });
    }
  });

  const reportViewport = useEffectEvent((target: MapLibreMap, isUserGesture: boolean) => {
    const { lat, lng } = target.getCenter();
    const [[west, south], [east, north]] = target.getBounds().toArray();
    props.onViewportChange?.({
      center: { lat, lng },
      bounds: { west, south, east, north },
      zoom: target.getZoom(),
      isUserGesture,
    });
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const created = new MapLibreMap({
      container: containerRef.current,
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
    });
    const controller = new AbortController();
    created.setStyle({ version: 8, sources: {}, layers: [] });
    moveCamera(created, 0);
    created.once('style.load', async () => {
      await Promise.all([
        addBasemap(created, language, controller.signal),
        addMarkerImages(created, controller.signal),
      ]);
      if (controller.signal.aborted) return;
      addSharedLayers(created, clustersMarkers);
      moveCamera(created, 0);
      reportViewport(created, false);
      created.on('moveend', (event) => reportViewport(created, Boolean(event.originalEvent)));
      // Screenshots wait for this attribute.
      created.on('render', () => created.getContainer().removeAttribute('data-idle'));
      created.on('idle', () => created.getContainer().setAttribute('data-idle', ''));
      setMap(created);
    });
    return () => {
      controller.abort();
      setMap(null);
      created.remove();
    };
  }, [clustersMarkers, isInteractive, language]);

  const cameraKey = JSON.stringify([props.camera, props.insets]);
  useEffect(() => {
    if (map) moveCamera(map, CAMERA_ANIMATION_MS);
  }, [map, cameraKey]);

  useEffect(() => setSourceData(map, 'lines', buildLineData(lines)), [map, lines]);
  useEffect(() => setSourceData(map, 'tail', buildTailData(trackTail)), [map, trackTail]);
  useEffect(
    () => setSourceData(map, 'position', buildPositionData(userPosition)),
    [map, userPosition],
  );
  useEffect(() => {
    const data = buildMarkerData(markers, selectedMarkerId);
    setSourceData(map, 'endpoints', data.endpoints);
    setSourceData(map, 'hazards', data.hazards);
    setSourceData(map, 'markers', data.markers);
    setSourceData(map, 'selection', data.selection);
  }, [map, markers, selectedMarkerId]);

  function handleMarkerPress({ markerId, lat, lng }: RenderedMarker, originalEvent: Event) {
    if (markerId !== null) props.onMarkerPress?.(markerId);
    else {
      const zoom = (map?.getZoom() ?? 0) + CLUSTER_ZOOM_STEP;
      map?.easeTo({ center: { lat, lng }, zoom, duration: CAMERA_ANIMATION_MS }, { originalEvent });
    }
  }

  return (
    <View
      role="region"
      aria-label={props.accessibilityLabel}
      aria-busy={!map}
      style={[styles.container, props.style]}
    >
      <div ref={containerRef} dir="ltr" style={{ position: 'absolute', inset: 0 }} />
      {map && <MarkerButtons map={map} onPress={handleMarkerPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: colors.mapLand },
});
