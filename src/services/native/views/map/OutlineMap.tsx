import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Image, Path } from 'react-native-svg';

import { colors } from '../../../../theme';
import type { MapLine, MapMarker, MapProps } from '../../../map';
import { getMarkerImageName } from '../../../mapLayers';
import { MARKER_IMAGES } from './markerImages';
import type { Projection, Size } from './projection';
import { useOutlineCamera } from './useOutlineCamera';

const MARKER_SIZE = 36;
const SELECTED_MARKER_SIZE = 46;

function buildPath(lines: MapLine[], kind: MapLine['kind'], { project }: Projection): string {
  return lines
    .filter((line) => line.kind === kind)
    .flatMap((line) => line.segments)
    .flatMap((segment) =>
      segment.map(([lng = 0, lat = 0], index) => {
        const { x, y } = project({ lat, lng });
        return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
      }),
    )
    .join('');
}

function MarkerShape({ marker, isSelected }: { marker: MapMarker; isSelected: boolean }) {
  if (marker.kind === 'start') {
    return <Circle r={7.5} fill={colors.trackStart} stroke={colors.card} strokeWidth={3} />;
  }
  if (marker.kind === 'end') {
    return <Circle r={6} fill={colors.card} stroke={colors.heading} strokeWidth={4} />;
  }
  const size = isSelected ? SELECTED_MARKER_SIZE : MARKER_SIZE;
  const image = MARKER_IMAGES[getMarkerImageName(marker)];
  return <Image href={image} x={-size / 2} y={-size / 2} width={size} height={size} />;
}

function Drawing({ size, ...props }: MapProps & { size: Size }) {
  const { lines = [], trackTail = [], markers = [], userPosition } = props;
  const { projection, viewport, gesture, zoomInOn } = useOutlineCamera(props, size);
  const tailLine: MapLine = { id: 'tail', kind: 'track', segments: [trackTail] };
  const trackPath = buildPath([...lines, tailLine], 'track', projection);

  const reportViewport = useEffectEvent(() => {
    if (viewport) props.onViewportChange?.(viewport);
  });
  const viewportKey = JSON.stringify(viewport);
  useEffect(() => reportViewport(), [viewportKey]);

  function handleMarkerPress({ id, lat, lng, count = 1 }: MapMarker) {
    if (count === 1) props.onMarkerPress?.(id);
    else zoomInOn({ lat, lng });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Svg {...size}>
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path
              d={buildPath(lines, 'guide', projection)}
              stroke={colors.secondary}
              strokeWidth={4}
              strokeDasharray="3 8"
            />
            <Path d={trackPath} stroke={colors.heading} strokeWidth={7.5} />
            <Path testID="map-track" d={trackPath} stroke={colors.accent} strokeWidth={4.5} />
          </G>
          {markers.map((marker) => (
            <G
              key={marker.id}
              testID={`map-marker-${marker.id}`}
              onPress={() => handleMarkerPress(marker)}
              {...projection.project(marker)}
            >
              <MarkerShape marker={marker} isSelected={marker.id === props.selectedMarkerId} />
            </G>
          ))}
          {userPosition && (
            <G {...projection.project(userPosition)}>
              <Circle r={22} fill={colors.position} opacity={0.2} />
              <Circle r={8.5} fill={colors.position} stroke={colors.card} strokeWidth={3} />
            </G>
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}

/** The map of a build without a Mapbox token: lines and markers on a plain ground. */
export default function OutlineMap(props: MapProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      accessible
      role="img"
      aria-label={props.accessibilityLabel}
      // A static map lets touches through to the list or the button around it.
      pointerEvents={props.isInteractive !== false || props.onMarkerPress ? 'auto' : 'none'}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={[styles.container, props.style]}
    >
      {size && <Drawing {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: colors.mapLand },
});
