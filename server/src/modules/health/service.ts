import { sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';

export async function checkHealth({ database }: Dependencies): Promise<{ status: 'ok' }> {
  await database.execute(sql`select 1`);
  return { status: 'ok' };
}
