import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, real, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../db/columns.js';
import { models } from '../models/table.js';
import { users } from '../users/table.js';
import { MEDIA_KINDS, MEDIA_STATUSES } from './schemas.js';

export const mediaKindEnum = pgEnum('media_kind', MEDIA_KINDS);
export const mediaStatusEnum = pgEnum('media_status', MEDIA_STATUSES);

export const media = pgTable(
  'media',
  {
    ...idColumn,
    modelId: uuid()
      .notNull()
      .references(() => models.id),
    kind: mediaKindEnum().notNull(),
    /** The full-size photo or the video: `media/{id}/{fileName}`. */
    storagePath: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationSec: real(),
    /** For a video these two describe its poster, and are empty without one. */
    variantWidths: integer().array().notNull(),
    thumbHash: text(),
    order: integer().notNull(),
    status: mediaStatusEnum().notNull().default('pending'),
    uploadedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    idempotencyKey: text(),
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.modelId, table.order),
    index().on(table.createdAt, table.id),
    index().on(table.uploadedBy),
    index('media_pending_index')
      .on(table.createdAt, table.id)
      .where(sql`${table.status} = 'pending'`),
    unique('media_idempotency_key_unique').on(table.modelId, table.idempotencyKey),
  ],
);

export type MediaRow = typeof media.$inferSelect;
