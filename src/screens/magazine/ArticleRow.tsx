import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ArticleSummary } from '../../api/generated/endpoints';
import Photo from '../../components/Photo';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme';
import { describeArticle } from './presentation';

interface ArticleRowProps {
  article: ArticleSummary;
  badges?: ReactNode;
  hasDivider?: boolean;
  /** Opens the article by default. */
  onPress?: () => void;
}

export default function ArticleRow({
  article,
  badges,
  hasDivider = true,
  onPress,
}: ArticleRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={onPress ?? (() => navigation.navigate('ArticleDetail', { articleId: article.id }))}
      style={[styles.row, hasDivider && styles.divider]}
    >
      <View style={styles.texts}>
        <Row wraps>
          <Text variant="badge" color={colors.accentText}>
            {t(`magazine.categories.${article.category}`)}
          </Text>
          {badges}
        </Row>
        <Text variant="cardTitle" numberOfLines={3}>
          {article.title}
        </Text>
        <Text variant="metadata">{describeArticle(article)}</Text>
      </View>
      <Photo url={article.coverUrl} seed={article.id} style={styles.photo} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  texts: { flex: 1, gap: 2 },
  photo: { width: 88, height: 76, borderRadius: radii.thumbnail },
});
