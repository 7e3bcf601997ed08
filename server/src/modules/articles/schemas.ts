import { z } from 'zod';
import { booleanQuerySchema, createLineSchema, idSchema } from '../../http/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { imageSchema } from '../../storage/file-urls.js';
import { zonedTimeSchema } from '../../time/time-zones.js';
import { bodySchema } from './body-schema.js';

export const ARTICLE_CATEGORIES = ['news', 'editorial', 'feature'] as const;

const categorySchema = z.enum(ARTICLE_CATEGORIES).meta({ id: 'ArticleCategory' });

const articleFieldsSchema = z.object({
  title: createLineSchema(140),
  category: categorySchema,
  body: bodySchema.optional(),
  coverImageId: idSchema.nullable().optional(),
  published: z.boolean().optional(),
});

/** An article starts as a draft: publishing needs a cover, which is uploaded to an existing article. */
export const articleInputSchema = articleFieldsSchema
  .pick({ title: true, category: true, body: true })
  .extend({ id: idSchema.optional() })
  .meta({ id: 'ArticleInput' });

export const articleChangesSchema = articleFieldsSchema.partial().meta({ id: 'ArticleChanges' });

export const articleImageSchema = imageSchema
  .extend({
    id: z.string(),
    focalX: z.number().meta({
      description: 'The subject’s horizontal position, from 0 to 1, which a crop keeps in view.',
    }),
  })
  .meta({ id: 'ArticleImage' });

const articleSummarySchema = z
  .object({
    id: z.string(),
    title: z.string(),
    category: categorySchema,
    cover: articleImageSchema.nullable(),
    published: z.boolean(),
    publishedAt: zonedTimeSchema.nullable(),
    updatedAt: zonedTimeSchema,
  })
  .meta({ id: 'ArticleSummary' });

export const articleSchema = articleSummarySchema
  .extend({
    body: bodySchema,
    images: z
      .array(articleImageSchema)
      .meta({ description: 'The images in use. Staff also get uploads that are not in use.' }),
  })
  .meta({ id: 'Article' });

export const articleListQuerySchema = pageQuerySchema.extend({
  category: categorySchema.optional(),
  published: booleanQuerySchema.optional(),
});

export const articlePageSchema = createPageSchema(articleSummarySchema).meta({ id: 'ArticlePage' });

export type Article = z.infer<typeof articleSchema>;
export type ArticleImage = z.infer<typeof articleImageSchema>;
export type ArticleSummary = z.infer<typeof articleSummarySchema>;
export type ArticleInput = z.infer<typeof articleInputSchema>;
export type ArticleChanges = z.infer<typeof articleChangesSchema>;
export type ArticleListQuery = z.infer<typeof articleListQuerySchema>;
