import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/database.js';
import type { Dependencies } from '../../src/dependencies.js';
import { INVITATION_LIFETIME_DAYS } from '../../src/modules/invitations/links.js';
import { invitations } from '../../src/modules/invitations/table.js';
import { models } from '../../src/modules/models/table.js';
import { DAY_MS } from '../../src/time/durations.js';

/** Adds one open and one expired invitation. Resending one prints a working link. */
export async function seedInvitations({ database, clock }: Dependencies): Promise<void> {
  const getDates = (ageDays: number): { createdAt: Date; expiresAt: Date } => {
    const createdAtMs = clock.now().getTime() - ageDays * DAY_MS;
    return {
      createdAt: new Date(createdAtMs),
      expiresAt: new Date(createdAtMs + INVITATION_LIFETIME_DAYS * DAY_MS),
    };
  };
  const model = await database
    .select({ id: models.id })
    .from(models)
    .where(eq(models.displayName, 'Tara Pillai'))
    .then(getOnlyRow);

  await database.insert(invitations).values([
    { email: 'tara.pillai@example.com', role: 'talent', modelId: model.id, ...getDates(2) },
    { email: 'nikhil@chhavi.test', role: 'staff', ...getDates(10) },
  ]);
}
