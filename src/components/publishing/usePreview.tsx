import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../../theme';
import FullScreenOverlay from '../overlays/FullScreenOverlay';
import { useOverlay } from '../overlays/OverlayHost';
import Photo from '../Photo';
import ScrollContent from '../ScrollContent';
import Text from '../Text';

const HEADER_HEIGHT = sizes.largeTouchTarget + spacing.gutter;

/** Keeps the content from scrolling under the status bar and the overlay's two buttons. */
function PreviewHeader() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, height: top + HEADER_HEIGHT }]}>
      <Text variant="header" role="heading" isCentered maxFontSizeMultiplier={1.2}>
        {t('publishing.preview')}
      </Text>
    </View>
  );
}

/** Shows an unsaved article or event to its editor: a photo above the detail's sections. */
export function usePreview() {
  const showOverlay = useOverlay();
  return (photo: ComponentProps<typeof Photo>, content: ReactNode): void =>
    void showOverlay((close) => (
      <FullScreenOverlay onClose={close}>
        <PreviewHeader />
        <ScrollContent isFlush style={styles.page}>
          <Photo {...photo} size="original" style={styles.photo} />
          <View style={styles.content}>{content}</View>
        </ScrollContent>
      </FullScreenOverlay>
    ));
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  page: { backgroundColor: colors.card },
  photo: { height: 220 },
  content: { gap: spacing.gutter + spacing.xs, padding: spacing.gutter + spacing.xs },
});
