import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCreateArticleMutation,
  useDeleteArticleMutation,
  useGetArticleSourceQuery,
  usePreviewArticleMutation,
  useUpdateArticleMutation,
} from '../../../api/generated/endpoints';
import type { ArticleBlock, ArticleSource } from '../../../api/generated/endpoints';
import ChoiceField from '../../../components/form/ChoiceField';
import MediaField from '../../../components/form/MediaField';
import SwitchField from '../../../components/form/SwitchField';
import TextField from '../../../components/form/TextField';
import PublicationFormScreen from '../../../components/publishing/PublicationFormScreen';
import { usePreview } from '../../../components/publishing/usePreview';
import { usePublicationForm } from '../../../components/publishing/usePublicationForm';
import QueryScreen from '../../../components/QueryScreen';
import Section from '../../../components/Section';
import { useMediaUpload } from '../../../media/useMediaUpload';
import type { RootScreenProps } from '../../../navigation/types';
import ArticleContent from '../ArticleContent';
import { getCategoryChoices } from '../categoryChoices';
import {
  articleSchema,
  createArticleValues,
  MAX_SUMMARY_LENGTH,
  toArticleValues,
} from './articleValues';
import BlocksField from './BlocksField';

function ArticleForm({ article }: { article?: ArticleSource }) {
  const { t } = useTranslation();
  const uploadMedia = useMediaUpload();
  const showPreview = usePreview();
  const [createArticle] = useCreateArticleMutation();
  const [updateArticle] = useUpdateArticleMutation();
  const [deleteArticle] = useDeleteArticleMutation();
  const [previewArticle] = usePreviewArticleMutation();
  const [defaultValues] = useState(() =>
    article ? toArticleValues(article) : createArticleValues(),
  );

  const uploadImages = async (blocks: ArticleBlock[]) => {
    const uploadedBlocks: ArticleBlock[] = [];
    for (const { kind, text, imageUrl } of blocks) {
      uploadedBlocks.push({ kind, text, imageUrl: await uploadMedia(imageUrl) });
    }
    return uploadedBlocks;
  };

  const form = usePublicationForm({
    schema: articleSchema,
    defaultValues,
    draftKey: `article:${article?.id ?? 'new'}`,
    onSave: async (values) => {
      const coverUrl = await uploadMedia(values.coverUrl);
      const body = { ...values, coverUrl, blocks: await uploadImages(values.blocks) };
      const request = article
        ? updateArticle({ articleId: article.id, articleUpdate: body })
        : createArticle({ articleCreate: body });
      await request.unwrap();
    },
  });
  const { control } = form;

  const handlePreview = form.handleSubmit(async (values) => {
    const articleContent = {
      blocks: await uploadImages(values.blocks),
      videoLink: values.videoLink,
    };
    const rendered = await previewArticle({ articleContent }).unwrap();
    const publishedAt = article?.publishedAt ?? null;
    showPreview(
      { url: values.coverUrl, seed: values.id },
      <ArticleContent article={{ ...values, ...rendered, publishedAt }} />,
    );
  });

  return (
    <PublicationFormScreen
      title={t(article ? 'magazine.editor.edit' : 'magazine.editor.create')}
      form={form}
      stored={article}
      onPreview={handlePreview}
      onDelete={(articleId) => deleteArticle({ articleId }).unwrap()}
      options={
        <SwitchField
          control={control}
          name="isLead"
          label={t('magazine.fields.isLead')}
          hint={t('magazine.editor.isLeadHint')}
        />
      }
    >
      <Section title={t('magazine.editor.opening')}>
        <TextField control={control} name="title" label={t('magazine.fields.title')} />
        <ChoiceField
          control={control}
          name="category"
          label={t('magazine.fields.category')}
          choices={getCategoryChoices()}
        />
        <TextField
          control={control}
          name="summary"
          label={t('magazine.fields.summary')}
          isOptional
          multiline
          counterLimit={MAX_SUMMARY_LENGTH}
        />
        <MediaField
          control={control}
          name="coverUrls"
          label={t('magazine.fields.cover')}
          isOptional
          maxCount={1}
        />
      </Section>
      <Section title={t('magazine.editor.body')}>
        <BlocksField control={control} />
        <TextField
          control={control}
          name="videoLink"
          label={t('magazine.fields.video')}
          isOptional
          isLtr
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
        />
      </Section>
    </PublicationFormScreen>
  );
}

export default function ArticleFormScreen({ route }: RootScreenProps<'ArticleForm'>) {
  const { t } = useTranslation();
  const query = useGetArticleSourceQuery(route.params ?? skipToken);
  if (!route.params) return <ArticleForm />;
  return (
    <QueryScreen query={query} title={t('magazine.editor.edit')} skeleton="rows">
      {/* The key replaces cached values with the server's; typed ones return from the draft. */}
      {(article) => <ArticleForm key={JSON.stringify(article)} article={article} />}
    </QueryScreen>
  );
}
