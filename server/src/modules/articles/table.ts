import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  real,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, INSTANT } from '../../db/columns.js';
import type { ArticleBlock } from './body-schema.js';
import { ARTICLE_CATEGORIES } from './schemas.js';

export const articleCategoryEnum = pgEnum('article_category', ARTICLE_CATEGORIES);

export const articles = pgTable(
  'articles',
  {
    ...idColumn,
    title: text().notNull(),
    category: articleCategoryEnum().notNull(),
    body: jsonb().$type<ArticleBlock[]>().notNull(),
    /** Has no foreign key, as images reference articles; an image in use is never deleted. */
    coverImageId: uuid(),
    published: boolean().notNull().default(false),
    /** The time of first publication. */
    publishedAt: timestamp(INSTANT),
    updatedAt: timestamp(INSTANT).notNull(),
    ...createdAtColumn,
  },
  (table) => [
    index('articles_published_index')
      .on(table.publishedAt, table.id)
      .where(sql`${table.published}`),
    index('articles_draft_index')
      .on(table.updatedAt, table.id)
      .where(sql`not ${table.published}`),
  ],
);

/** Stored under `articles/{id}/`. */
export const articleImages = pgTable(
  'article_images',
  {
    ...idColumn,
    articleId: uuid()
      .notNull()
      .references(() => articles.id, { onDelete: 'cascade' }),
    width: integer().notNull(),
    height: integer().notNull(),
    variantWidths: integer().array().notNull(),
    thumbHash: text().notNull(),
    focalX: real().notNull(),
    /** `null` while the saved article uses the image as its cover or in its body. */
    unusedSince: timestamp(INSTANT),
    ...createdAtColumn,
  },
  (table) => [index().on(table.articleId)],
);

export type ArticleRow = typeof articles.$inferSelect;
export type ArticleImageRow = typeof articleImages.$inferSelect;
