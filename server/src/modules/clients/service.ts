import { randomUUID } from 'node:crypto';
import { and, eq, like } from 'drizzle-orm';
import { z } from 'zod';
import { getOnlyRow, type Executor } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../http/errors.js';
import { createTextSchema, idSchema } from '../../http/field-schemas.js';
import { buildCursorCondition, toPage, type Page, type SortKey } from '../../http/pagination.js';
import { normalizeSearchText, toContainsPattern } from '../../text/search.js';
import type { Client, ClientChanges, ClientListQuery, ClientInput } from './schemas.js';
import { clients, type ClientRow } from './table.js';

const SORT_KEY: SortKey = {
  columns: [clients.searchText, clients.id],
  schema: z.tuple([createTextSchema(1000), idSchema]),
};

function toClient({ id, company, contactName, email, phone, gstin, notes }: ClientRow): Client {
  return { id, company, contactName, email, phone, gstin, notes };
}

function buildSearchText(client: Pick<Client, 'company' | 'contactName' | 'email'>): string {
  return normalizeSearchText(`${client.company} ${client.contactName} ${client.email}`);
}

export async function listClients(
  { database }: Dependencies,
  { search, cursor, limit }: ClientListQuery,
): Promise<Page<Client>> {
  const searchCondition = search ? like(clients.searchText, toContainsPattern(search)) : undefined;
  const rows = await database
    .select()
    .from(clients)
    .where(and(searchCondition, buildCursorCondition(cursor, SORT_KEY, 'asc')))
    .orderBy(clients.searchText, clients.id)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.searchText, row.id], toClient);
}

export async function getClient(executor: Executor, clientId: string): Promise<Client> {
  const [row] = await executor.select().from(clients).where(eq(clients.id, clientId));
  if (!row) throw createNotFoundError('client');
  return toClient(row);
}

/** A replay with the same `id` returns the first record. `executor` may be a caller's transaction. */
export async function createClient(
  executor: Executor,
  { id = randomUUID(), ...fields }: ClientInput,
): Promise<Client> {
  await executor
    .insert(clients)
    .values({ ...fields, id, searchText: buildSearchText(fields) })
    .onConflictDoNothing({ target: clients.id });
  return getClient(executor, id);
}

export function updateClient(
  { database }: Dependencies,
  clientId: string,
  changes: ClientChanges,
): Promise<Client> {
  return database.transaction(async (transaction) => {
    // The row lock keeps `searchText` consistent with concurrent edits to other fields.
    const [row] = await transaction
      .select()
      .from(clients)
      .where(eq(clients.id, clientId))
      .for('no key update');
    if (!row) throw createNotFoundError('client');
    const updatedRows = await transaction
      .update(clients)
      .set({ ...changes, searchText: buildSearchText({ ...row, ...changes }) })
      .where(eq(clients.id, clientId))
      .returning();
    return toClient(getOnlyRow(updatedRows));
  });
}
