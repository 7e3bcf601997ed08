import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { createFieldError } from './errors.js';
import { idSchema } from './field-schemas.js';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The columns that order a list, and the schema of their values in a cursor. */
export interface SortKey {
  columns: PgColumn[];
  schema: z.ZodType<unknown[]>;
}

export const pageQuerySchema = z.object({
  cursor: z.base64url().max(4000).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(24),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** A cursor key that holds an instant. PostgreSQL refuses year 0 and very long fractions. */
export const instantKeySchema = z.iso.datetime({ precision: 3 }).regex(/^[12]/);

export function createInstantSortKey(instantColumn: PgColumn, idColumn: PgColumn): SortKey {
  return { columns: [instantColumn, idColumn], schema: z.tuple([instantKeySchema, idSchema]) };
}

/** Decodes the sort key that `toPage` encoded. */
export function decodeCursor<Key extends z.ZodType>(cursor: string, keySchema: Key): z.output<Key> {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'This list has changed. Pull down to refresh it.');
  }
}

/** Matches the rows after `cursor` in a list that is ordered by `columns`, all in one direction. */
export function buildCursorCondition(
  cursor: string | undefined,
  { columns, schema }: SortKey,
  direction: 'asc' | 'desc',
): SQL | undefined {
  if (!cursor) return undefined;
  const values = decodeCursor(cursor, schema);
  // Drizzle renders an array as a parenthesised list, which makes this a row comparison.
  return direction === 'asc' ? sql`${columns} > ${values}` : sql`${columns} < ${values}`;
}

/** Builds a page from up to `limit + 1` rows; the extra row shows that another page exists. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[],
  toItem: (row: Row) => Item,
): Page<Item> {
  const pageRows = rows.slice(0, limit);
  const lastRow = rows.length > limit ? pageRows.at(-1) : undefined;
  return {
    items: pageRows.map(toItem),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}
