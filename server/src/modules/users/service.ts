import { and, eq, getTableColumns, gt, inArray, like, or } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import type { Caller } from '../../http/caller.js';
import { createUnauthorizedError } from '../../http/errors.js';
import { emailSchema } from '../../http/field-schemas.js';
import { decodeCursor, toPage, type Page } from '../../http/pagination.js';
import { toContainsPattern } from '../../text/search.js';
import { models } from '../models/table.js';
import { loadLinkedModels, toUser } from './mapping.js';
import type { TeamMember, User, UserListQuery, UserSettingsUpdate } from './schemas.js';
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
  changes: UserSettingsUpdate,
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
  const pattern = search && toContainsPattern(search);
  const rows = await dependencies.database
    .select(getTableColumns(users))
    .from(users)
    .leftJoin(models, eq(models.id, users.modelId))
    .where(
      and(
        roles && inArray(users.role, roles),
        pattern ? or(like(users.email, pattern), like(models.searchName, pattern)) : undefined,
        cursor ? gt(users.email, decodeEmailCursor(cursor)) : undefined,
      ),
    )
    .orderBy(users.email)
    .limit(limit + 1);
  const getModel = await loadLinkedModels(dependencies, rows);
  return toPage(
    rows,
    limit,
    (row) => [row.email],
    (row) => ({ ...toUser(row), model: getModel(row) }),
  );
}
