import { useState } from 'react';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Region } from '../api/generated/endpoints';
import { useRuntime } from '../hooks/useRuntime';
import { isLocalUrl, isVideoUrl, resolveMediaUri } from '../media/localMedia';
import { colors, radii, spacing } from '../theme';
import Icon from './Icon';
import Landscape from './Landscape';

interface PhotoProps {
  /** The original's URL, local or the server's. A video shows its first frame. */
  url: string | null | undefined;
  size?: 'thumbnail' | 'original';
  /** These choose the landscape that shows without a photo, or when it cannot load. */
  region?: Region | null;
  seed?: string;
  /** Replaces the landscape. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export default function Photo({
  url,
  size = 'thumbnail',
  region,
  seed,
  fallback,
  style,
}: PhotoProps) {
  const runtime = useRuntime();
  const [failedUri, setFailedUri] = useState<string>();
  const isVideo = !!url && isVideoUrl(url);
  // Only the server extracts a frame from a video.
  const hasImage = !!url && !(isVideo && isLocalUrl(url));
  const uri = hasImage ? resolveMediaUri(runtime, url, isVideo ? 'thumbnail' : size) : undefined;
  return (
    <View style={[styles.frame, style]}>
      {uri && uri !== failedUri ? (
        <Image
          // A recycled row would show its previous photo until this one loads.
          key={uri}
          source={{ uri }}
          accessibilityIgnoresInvertColors
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (fallback ?? <Landscape region={region} seed={seed} style={StyleSheet.absoluteFill} />)
      )}
      {isVideo && (
        <View style={styles.playMark}>
          <Icon name="play" size={18} color={colors.onDark} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentTintStrong,
  },
  playMark: { padding: spacing.sm, borderRadius: radii.round, backgroundColor: colors.scrim },
});
