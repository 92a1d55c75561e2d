import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArticleCategory } from '../../api/generated/endpoints';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import Screen from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { RootScreenProps } from '../../navigation/types';
import { colors } from '../../theme';
import ArticleRow from './ArticleRow';
import LeadStory from './LeadStory';
import { getCategoryChoices } from './categoryChoices';

export default function MagazineScreen({ navigation }: RootScreenProps<'Magazine'>) {
  const { t } = useTranslation();
  const isEditor = useMe()?.isEditor;
  const [category, setCategory] = useState<ArticleCategory>();
  const source = usePagedQuery('listArticles', { category });

  const getEmptyAction = () => {
    if (category) return { label: t('magazine.seeAll'), onPress: () => setCategory(undefined) };
    if (!isEditor) {
      return { label: t('magazine.empty.action'), onPress: () => navigation.navigate('Events') };
    }
    return {
      label: t('magazine.editor.create'),
      onPress: () => navigation.navigate('ArticleForm'),
    };
  };

  return (
    <Screen
      title={t('magazine.title')}
      background={colors.card}
      actions={
        isEditor && (
          <IconButton
            icon="create-outline"
            label={t('magazine.editor.title')}
            onPress={() => navigation.navigate('EditorArticles')}
          />
        )
      }
    >
      <ChipRow>
        {[{ value: undefined, label: t('common.all') }, ...getCategoryChoices()].map((choice) => (
          <Chip
            key={choice.label}
            role="radio"
            label={choice.label}
            isSelected={choice.value === category}
            onPress={() => setCategory(choice.value)}
          />
        ))}
      </ChipRow>
      <List
        // A new category starts at the top.
        key={category}
        source={source}
        renderItem={(article, index) =>
          index === 0 ? <LeadStory article={article} /> : <ArticleRow article={article} />
        }
        empty={{
          icon: 'newspaper-outline',
          title: t(category ? 'magazine.empty.categoryTitle' : 'magazine.empty.title'),
          message: t('magazine.empty.message'),
          action: getEmptyAction(),
        }}
        skeleton="cards"
        gap={0}
        paddingTop={0}
      />
    </Screen>
  );
}
