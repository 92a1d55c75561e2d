import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDirection } from '../../hooks/useDirection';
import { useRuntime } from '../../hooks/useRuntime';
import { isVideoUrl, resolveMediaUri } from '../../media/localMedia';
import { colors, sizes, spacing } from '../../theme';
import { isolateLtr } from '../../utils/format';
import IconButton from '../IconButton';
import Metadata from '../Metadata';
import Row from '../Row';
import Text from '../Text';
import FullScreenOverlay from './FullScreenOverlay';
import { useOverlay } from './OverlayHost';
import { useViewerGestures } from './useViewerGestures';

function MediaPage({ url, isCurrent }: { url: string; isCurrent: boolean }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const { Video } = runtime.device.views;
  const uri = resolveMediaUri(runtime, url, 'original');
  // Unmounting the player stops its sound.
  if (isVideoUrl(url)) return isCurrent && <Video uri={uri} style={styles.video} />;
  return (
    <View style={styles.photo}>
      {status === 'loading' && <ActivityIndicator color={colors.onDark} />}
      {status === 'failed' && (
        <Metadata icon="image-outline" label={t('common.gallery.failed')} color={colors.onDark} />
      )}
      <Image
        source={{ uri }}
        resizeMode="contain"
        accessibilityIgnoresInvertColors
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function MediaViewer({ urls, initialIndex }: { urls: readonly string[]; initialIndex: number }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const bottom = useSafeAreaInsets().bottom + spacing.gutter;
  const pageStep = useDirection() === 'rtl' ? -width : width;
  const [index, setIndex] = useState(initialIndex);
  const rowX = useSharedValue(-initialIndex * pageStep);
  const { gesture, dragX, zoomStyle, resetZoom } = useViewerGestures({
    isZoomable: !isVideoUrl(urls[index] ?? ''),
    onSwipe: (direction) => showPage(index - direction * Math.sign(pageStep)),
  });
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: rowX.get() + dragX.get() }],
  }));

  function showPage(nextIndex: number) {
    if (nextIndex < 0 || nextIndex >= urls.length) return;
    resetZoom();
    rowX.set(withTiming(-nextIndex * pageStep));
    setIndex(nextIndex);
  }

  const renderPage = (url: string, pageIndex: number) =>
    Math.abs(pageIndex - index) <= 1 && (
      <View key={url} style={[styles.page, { transform: [{ translateX: pageIndex * pageStep }] }]}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <MediaPage url={url} isCurrent={pageIndex === index} />
        </Animated.View>
      </View>
    );

  return (
    <>
      <StatusBar barStyle="light-content" />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, rowStyle]}>{urls.map(renderPage)}</Animated.View>
        </View>
      </GestureDetector>
      {urls.length > 1 && (
        <Row gap={spacing.section} style={[styles.controls, { bottom }]}>
          <IconButton
            isFloating
            icon="chevron-back"
            label={t('common.gallery.previous')}
            isDisabled={index === 0}
            onPress={() => showPage(index - 1)}
          />
          <Text variant="cardTitle" color={colors.onDark} aria-live="polite">
            {isolateLtr(`${index + 1} / ${urls.length}`)}
          </Text>
          <IconButton
            isFloating
            icon="chevron-forward"
            label={t('common.gallery.next')}
            isDisabled={index === urls.length - 1}
            onPress={() => showPage(index + 1)}
          />
        </Row>
      )}
    </>
  );
}

/** Opens photos and videos full screen, at `initialIndex`. */
export function useMediaViewer() {
  const showOverlay = useOverlay();
  return (urls: readonly string[], initialIndex = 0) =>
    showOverlay((close) => (
      <FullScreenOverlay onClose={close}>
        <MediaViewer urls={urls} initialIndex={initialIndex} />
      </FullScreenOverlay>
    ));
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
  photo: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Keeps the player's own controls clear of the viewer's.
  video: { flex: 1, marginVertical: sizes.header * 2 },
  controls: { position: 'absolute', alignSelf: 'center' },
});
