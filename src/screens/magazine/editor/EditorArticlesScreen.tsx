import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ArticleSummary } from '../../../api/generated/endpoints';
import Badge from '../../../components/Badge';
import IconButton from '../../../components/IconButton';
import List from '../../../components/List';
import DraftBadge from '../../../components/publishing/DraftBadge';
import Screen from '../../../components/Screen';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { RootScreenProps } from '../../../navigation/types';
import { colors, spacing } from '../../../theme';
import ArticleRow from '../ArticleRow';

function StatusBadge({ article }: { article: ArticleSummary }) {
  const { t } = useTranslation();
  if (!article.publishedAt) return <DraftBadge />;
  return article.isLead && <Badge tone="amber" icon="star" label={t('magazine.fields.isLead')} />;
}

function EditableArticleRow({ article }: { article: ArticleSummary }) {
  const navigation = useNavigation();
  return (
    <ArticleRow
      article={article}
      badges={<StatusBadge article={article} />}
      onPress={() => navigation.navigate('ArticleForm', { articleId: article.id })}
    />
  );
}

export default function EditorArticlesScreen({ navigation }: RootScreenProps<'EditorArticles'>) {
  const { t } = useTranslation();
  const source = usePagedQuery('listEditorArticles', {});
  const create = {
    icon: 'add',
    label: t('magazine.editor.create'),
    onPress: () => navigation.navigate('ArticleForm'),
  } as const;
  return (
    <Screen
      title={t('magazine.editor.title')}
      background={colors.card}
      actions={<IconButton {...create} />}
    >
      <List
        source={source}
        renderItem={(article) => <EditableArticleRow article={article} />}
        empty={{
          icon: 'newspaper-outline',
          title: t('magazine.empty.title'),
          message: t('magazine.editor.emptyMessage'),
          action: create,
        }}
        gap={0}
        paddingTop={spacing.sm}
      />
    </Screen>
  );
}
