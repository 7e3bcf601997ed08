import {
  boolean,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, INSTANT } from '../../db/columns.js';

export const articleCategoryEnum = pgEnum('article_category', ['news', 'editorial', 'feature']);

export const articles = pgTable('articles', {
  ...idColumn,
  title: text().notNull(),
  category: articleCategoryEnum().notNull(),
  body: jsonb().notNull(),
  coverImageId: uuid(),
  published: boolean().notNull().default(false),
  publishedAt: timestamp(INSTANT),
  ...createdAtColumn,
});

/** Stored under `articles/{id}/`. */
export const articleImages = pgTable('article_images', {
  ...idColumn,
  articleId: uuid()
    .notNull()
    .references(() => articles.id, { onDelete: 'cascade' }),
  width: integer().notNull(),
  height: integer().notNull(),
  variantWidths: integer().array().notNull(),
  thumbHash: text().notNull(),
  ...createdAtColumn,
});
