import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ArticleDetail } from '../../api/generated/endpoints';
import Badge from '../../components/Badge';
import Metadata from '../../components/Metadata';
import { useToast } from '../../components/overlays/ToastHost';
import DraftBadge from '../../components/publishing/DraftBadge';
import Row from '../../components/Row';
import Text, { MAX_FONT_SCALE } from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { colors, spacing } from '../../theme';
import { BODY_FONT_SIZE, buildArticleDocument } from './articleDocument';
import ArticleVideo from './ArticleVideo';
import { describeArticle } from './presentation';

/** The sections under the cover, in the detail and in the editor's preview. */
export default function ArticleContent({ article }: { article: ArticleDetail }) {
  const { t } = useTranslation();
  const { apiUrl, device } = useRuntime();
  const toast = useToast();
  const { RichText } = device.views;
  const { fontScale } = useWindowDimensions();
  // Android's web view applies the system's font scale itself.
  const bodyScale = Platform.OS === 'android' ? 1 : Math.min(fontScale, MAX_FONT_SCALE);

  const handleLinkPress = async (url: string) => {
    const isOpened = await device.links.openUrl(url);
    if (!isOpened) toast.show(t('magazine.linkFailed'), 'error');
  };

  return (
    <>
      <View style={styles.heading}>
        <Row wraps>
          <Badge tone="amber" label={t(`magazine.categories.${article.category}`)} />
          {!article.publishedAt && <DraftBadge />}
        </Row>
        <Text variant="title" role="heading" isAuthored>
          {article.title}
        </Text>
        {!!article.summary && (
          <Text color={colors.heading} isAuthored style={styles.summary}>
            {article.summary}
          </Text>
        )}
        <Metadata icon="time-outline" label={describeArticle(article)} />
      </View>
      <RichText
        html={buildArticleDocument(article.bodyHtml, bodyScale)}
        baseUrl={apiUrl}
        onLinkPress={handleLinkPress}
      />
      {!!article.videoId && (
        <ArticleVideo videoId={article.videoId} onLinkPress={handleLinkPress} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.sm,
    paddingBottom: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  summary: { fontSize: BODY_FONT_SIZE, lineHeight: 26 },
});
