import { and, eq, getTableColumns, gt, inArray, like, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import type { Caller } from '../../http/caller.js';
import { createUnauthorizedError } from '../../http/errors.js';
import { emailSchema } from '../../http/field-schemas.js';
import { decodeCursor, toPage, type Page } from '../../http/pagination.js';
import { toContainsPattern } from '../../text/search.js';
import { models } from '../models/table.js';
import { loadLinkedModels, toUser } from './mapping.js';
import type { TeamMember, User, UserListQuery, UserSettingsChanges } from './schemas.js';
import { users } from './table.js';

export function decodeEmailCursor(cursor: string): string {
  return decodeCursor(cursor, z.tuple([emailSchema]))[0];
}

export async function getCurrentUser(caller: Caller, { database }: Dependencies): Promise<User> {
  const [row] = await database.select().from(users).where(eq(users.id, caller.userId));
  if (!row) throw createUnauthorizedError();
  return toUser(row);
}

export async function updateCurrentUser(
  caller: Caller,
  dependencies: Dependencies,
  changes: UserSettingsChanges,
): Promise<User> {
  if (Object.keys(changes).length > 0) {
    await dependencies.database.update(users).set(changes).where(eq(users.id, caller.userId));
  }
  return getCurrentUser(caller, dependencies);
}

export async function listUsers(
  dependencies: Dependencies,
  { roles, search, cursor, limit }: UserListQuery,
): Promise<Page<TeamMember>> {
  const selectMatches = (searchCondition?: SQL) =>
    dependencies.database
      .select(getTableColumns(users))
      .from(users)
      .leftJoin(models, eq(models.id, users.modelId))
      .where(
        and(
          roles && inArray(users.role, roles),
          searchCondition,
          cursor ? gt(users.email, decodeEmailCursor(cursor)) : undefined,
        ),
      )
      .orderBy(users.email)
      .limit(limit + 1);
  const pattern = search && toContainsPattern(search);
  // A union lets each table use its own search index, which an `or` across the join would not.
  const rows = await (pattern
    ? union(
        selectMatches(like(users.email, pattern)),
        selectMatches(like(models.searchName, pattern)),
      )
        .orderBy(users.email)
        .limit(limit + 1)
    : selectMatches());
  const getLinkedModel = await loadLinkedModels(dependencies, rows);
  return toPage(
    rows,
    limit,
    (row) => [row.email],
    (row) => ({ ...toUser(row), model: getLinkedModel(row) }),
  );
}
