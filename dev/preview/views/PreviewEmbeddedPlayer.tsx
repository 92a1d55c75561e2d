import Ionicons from '@react-native-vector-icons/ionicons/static';
import { Pressable, StyleSheet } from 'react-native';

import type { EmbeddedPlayerProps } from '../../../src/services/views';
import { colors } from '../../../src/theme';

/** Draws a player's idle state; the preview makes no request to the video site. */
export default function PreviewEmbeddedPlayer({ url, onLinkPress, style }: EmbeddedPlayerProps) {
  return (
    <Pressable
      testID="embedded-player"
      accessibilityLabel={url}
      onPress={() => onLinkPress(url)}
      style={[styles.player, style]}
    >
      <Ionicons name="play-circle" size={64} color={colors.onDark} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  player: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.dark },
});
