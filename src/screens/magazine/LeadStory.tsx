import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { ArticleSummary } from '../../api/generated/endpoints';
import Badge from '../../components/Badge';
import Photo from '../../components/Photo';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme';
import { describeArticle } from './presentation';

const SCRIM_ID = 'leadStoryScrim';

export default function LeadStory({ article }: { article: ArticleSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('ArticleDetail', { articleId: article.id })}
      style={styles.story}
    >
      <Photo url={article.coverUrl} seed={article.id} style={StyleSheet.absoluteFill} />
      {/* The scrim is as tall as the text, so a long title stays legible on any photo. */}
      <View>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={SCRIM_ID} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.dark} stopOpacity={0} />
              <Stop offset="0.4" stopColor={colors.dark} stopOpacity={0.65} />
              <Stop offset="1" stopColor={colors.dark} stopOpacity={0.9} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${SCRIM_ID})`} />
        </Svg>
        <View style={styles.texts}>
          <Badge tone="amber" label={t(`magazine.categories.${article.category}`)} />
          <Text variant="title" color={colors.onDark}>
            {article.title}
          </Text>
          <Text variant="metadata" color={colors.secondaryOnDark}>
            {describeArticle(article)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  story: {
    minHeight: 260,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  texts: { gap: spacing.xs, padding: spacing.gutter, paddingTop: 40 },
});
