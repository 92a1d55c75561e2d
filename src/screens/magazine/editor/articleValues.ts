import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { ArticleBlock, ArticleSource } from '../../../api/generated/endpoints';
import { zArticleBlock, zArticleCreate } from '../../../api/generated/schemas/zod.gen';
import { i18n } from '../../../i18n';

// The server's limit; zod does not expose that of a generated array.
const MAX_BLOCK_COUNT = 100;

const { shape } = zArticleCreate;
const summarySchema = shape.summary.unwrap().unwrap();
export const MAX_SUMMARY_LENGTH = summarySchema.maxLength;

// `key` identifies a block while the editor reorders it. `imageUrl` may be local.
const blockSchema = zArticleBlock.extend({ key: z.string(), imageUrl: z.string().nullable() });
export type Block = z.infer<typeof blockSchema>;

export const articleSchema = zArticleCreate
  .pick({ id: true, title: true, isLead: true, isPublished: true })
  .extend({
    // Null, not undefined, while unchosen: resetting a form to undefined leaves the field as it is.
    category: shape.category.nullable().pipe(shape.category),
    summary: summarySchema,
    coverUrls: z.array(z.string()),
    blocks: z.array(blockSchema).max(MAX_BLOCK_COUNT),
    videoLink: z.string().refine((link) => !link || shape.videoLink.safeParse(link).success, {
      error: () => i18n.t('magazine.editor.invalidVideo'),
    }),
  })
  .transform(({ coverUrls, videoLink, ...fields }) => ({
    ...fields,
    coverUrl: coverUrls[0] ?? null,
    videoLink: videoLink || null,
  }));

export type ArticleValues = z.input<typeof articleSchema>;
export type ArticleOutput = z.output<typeof articleSchema>;

export function createBlock(kind: ArticleBlock['kind'], imageUrl: string | null = null): Block {
  return { key: createUuid(), kind, text: '', imageUrl };
}

export function createArticleValues(): ArticleValues {
  return {
    id: createUuid(),
    title: '',
    category: null,
    summary: '',
    coverUrls: [],
    blocks: [createBlock('paragraph')],
    videoLink: '',
    isLead: false,
    isPublished: false,
  };
}

export function toArticleValues(article: ArticleSource): ArticleValues {
  const { id, title, category, summary, isLead, coverUrl, videoId } = article;
  return {
    ...{ id, title, category, summary, isLead },
    coverUrls: coverUrl ? [coverUrl] : [],
    blocks: article.blocks.map((block) => ({ ...block, key: createUuid() })),
    videoLink: videoId ? `https://youtu.be/${videoId}` : '',
    isPublished: article.publishedAt !== null,
  };
}
