import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetArticleQuery } from '../../api/generated/endpoints';
import HeroScreen from '../../components/HeroScreen';
import Photo from '../../components/Photo';
import PublicationActions from '../../components/publishing/PublicationActions';
import QueryScreen from '../../components/QueryScreen';
import { LINK_PREFIX } from '../../config/links';
import type { RootScreenProps } from '../../navigation/types';
import ArticleContent from './ArticleContent';

export default function ArticleDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ArticleDetail'>) {
  const { t } = useTranslation();
  const { articleId } = route.params;
  const query = useGetArticleQuery({ articleId });
  return (
    <QueryScreen query={query} title={t('magazine.title')}>
      {(article) => (
        <HeroScreen
          title={article.title}
          hero={
            <Photo
              url={article.coverUrl}
              size="original"
              seed={article.id}
              style={StyleSheet.absoluteFill}
            />
          }
          actions={
            <PublicationActions
              isPublished={!!article.publishedAt}
              shareLines={[article.title, `${LINK_PREFIX}articles/${articleId}`]}
              onEdit={() => navigation.navigate('ArticleForm', { articleId })}
            />
          }
          onRefresh={query.refetch}
        >
          <ArticleContent article={article} />
        </HeroScreen>
      )}
    </QueryScreen>
  );
}
