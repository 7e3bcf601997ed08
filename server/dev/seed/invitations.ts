import type { Dependencies } from '../../src/dependencies.js';
import { INVITATION_LIFETIME_DAYS } from '../../src/modules/invitations/links.js';
import { invitations } from '../../src/modules/invitations/table.js';
import { DAY_MS } from '../../src/time/durations.js';
import { getSeededModelId } from './models.js';

/** Adds one open and one expired invitation. Resending one prints a working link. */
export async function seedInvitations({ database, clock }: Dependencies): Promise<void> {
  const getDates = (ageDays: number): { createdAt: Date; expiresAt: Date } => {
    const createdAtMs = clock.now().getTime() - ageDays * DAY_MS;
    return {
      createdAt: new Date(createdAtMs),
      expiresAt: new Date(createdAtMs + INVITATION_LIFETIME_DAYS * DAY_MS),
    };
  };
  const modelId = await getSeededModelId(database, 'Tara Pillai');

  await database.insert(invitations).values([
    { email: 'tara.pillai@example.com', role: 'talent', modelId, ...getDates(2) },
    { email: 'nikhil@chhavi.test', role: 'staff', ...getDates(10) },
  ]);
}
