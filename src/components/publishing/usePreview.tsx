import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import FullScreenOverlay from '../overlays/FullScreenOverlay';
import { useOverlay } from '../overlays/OverlayHost';
import Photo from '../Photo';
import ScrollContent from '../ScrollContent';

/** Shows an unsaved article or event to its editor: a photo above the detail's sections. */
export function usePreview() {
  const showOverlay = useOverlay();
  return (photo: ComponentProps<typeof Photo>, content: ReactNode): void =>
    void showOverlay((close) => (
      <FullScreenOverlay onClose={close}>
        <ScrollContent isFlush style={styles.page}>
          <Photo {...photo} size="original" style={styles.photo} />
          <View style={styles.content}>{content}</View>
        </ScrollContent>
      </FullScreenOverlay>
    ));
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.card },
  photo: { height: 280 },
  content: { gap: spacing.gutter + spacing.xs, padding: spacing.gutter + spacing.xs },
});
