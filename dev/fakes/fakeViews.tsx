// Stand-ins for component tests. Each root has a testID, and `fireEvent` on it reaches the
// handlers that the app passed: fireEvent(getByTestId('date-picker'), 'change', new Date(...)).
import { useImperativeHandle, useRef } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { MapProps } from '../../src/services/map';
import type {
  CameraProps,
  DeviceViews,
  EmbeddedPlayerProps,
  RichTextProps,
  VideoProps,
} from '../../src/services/views';
import { createPhoto, createVideo } from './FakeMediaService';

/** Labels each marker `<kind> marker <id>`. */
export function FakeMap({ accessibilityLabel, markers = [], onMarkerPress }: MapProps) {
  return (
    <View testID="map" accessibilityLabel={accessibilityLabel}>
      {markers.map(({ id, kind }) => (
        <Pressable
          key={id}
          accessibilityRole="button"
          accessibilityLabel={`${kind} marker ${id}`}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
}

export function FakeCamera({ ref }: CameraProps) {
  const finishVideo = useRef(() => {});
  useImperativeHandle(ref, () => ({
    takePhoto: async () => createPhoto(),
    recordVideo: (maxDurationS) =>
      new Promise((resolve) => {
        const timer = setTimeout(
          () => resolve(createVideo({ durationS: maxDurationS })),
          maxDurationS * 1000,
        );
        finishVideo.current = () => {
          clearTimeout(timer);
          resolve(createVideo());
        };
      }),
    stopVideo: () => finishVideo.current(),
  }));
  return <View testID="camera" />;
}

function FakeDatePicker() {
  return <View testID="date-picker" />;
}

function FakeRichText({ html }: RichTextProps) {
  return <Text testID="rich-text">{html}</Text>;
}

function FakeEmbeddedPlayer({ url }: EmbeddedPlayerProps) {
  return <Text testID="embedded-player">{url}</Text>;
}

function FakeVideo({ uri }: VideoProps) {
  return <Text testID="video">{uri}</Text>;
}

export const fakeViews: DeviceViews = {
  Map: FakeMap,
  Camera: FakeCamera,
  DatePicker: FakeDatePicker,
  RichText: FakeRichText,
  EmbeddedPlayer: FakeEmbeddedPlayer,
  Video: FakeVideo,
};
