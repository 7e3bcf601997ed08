import { z } from 'zod';
import { createFieldError } from './errors.js';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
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

/** Decodes the sort key that `toPage` encoded. */
export function decodeCursor<Key extends z.ZodType>(cursor: string, keySchema: Key): z.output<Key> {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'This list has changed. Pull down to refresh it.');
  }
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
