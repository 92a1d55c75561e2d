import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Region } from '../api/generated/endpoints';
import { isVideoUrl } from '../media/localMedia';
import { colors, radii, spacing } from '../theme';
import { isolateLtr } from '../utils/format';
import { HERO_OVERLAP } from './HeroScreen';
import { useMediaViewer } from './overlays/MediaViewer';
import Photo from './Photo';
import Text from './Text';
import Touchable from './Touchable';

interface PhotoGalleryProps {
  /** Photos and videos, local or the server's. */
  urls: readonly string[];
  /** Fills the hero of a HeroScreen with a pager, instead of showing a strip of thumbnails. */
  isHero?: boolean;
  /** These choose the landscape of a hero without photos, and of a photo that cannot load. */
  region?: Region | null;
  seed?: string;
}

export default function PhotoGallery({ urls, isHero, region, seed }: PhotoGalleryProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const showViewer = useMediaViewer();
  if (urls.length === 0) {
    return isHero ? <Photo url={null} region={region} seed={seed} style={styles.fill} /> : null;
  }

  return (
    <ScrollView
      horizontal
      pagingEnabled={isHero}
      showsHorizontalScrollIndicator={false}
      style={isHero ? styles.fill : styles.strip}
      contentContainerStyle={!isHero && styles.stripContent}
    >
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={t(isVideoUrl(url) ? 'common.gallery.video' : 'common.gallery.photo', {
            position: index + 1,
            total: urls.length,
          })}
          onPress={() => showViewer(urls, index)}
          style={isHero ? [styles.page, { width }] : styles.thumbnail}
        >
          <Photo
            url={url}
            size={isHero ? 'original' : 'thumbnail'}
            region={region}
            seed={seed ?? url}
            style={styles.fill}
          />
          {isHero && urls.length > 1 && (
            <View style={styles.counter}>
              <Text variant="badge" color={colors.onDark}>
                {isolateLtr(`${index + 1} / ${urls.length}`)}
              </Text>
            </View>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { flexGrow: 0 },
  stripContent: { gap: spacing.sm },
  thumbnail: { width: 148, height: 112, overflow: 'hidden', borderRadius: radii.thumbnail },
  page: { height: '100%' },
  counter: {
    position: 'absolute',
    bottom: HERO_OVERLAP + spacing.md,
    end: spacing.gutter,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
});
