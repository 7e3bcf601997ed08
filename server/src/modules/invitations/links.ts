import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import type { Clock } from '../../time/clock.js';
import { DAY_MS } from '../../time/durations.js';
import { generateSecretToken, hashSecretToken } from '../auth/secret-tokens.js';
import { invitations, type InvitationRow } from './table.js';

export const INVITATION_PAGE_PATH = '/accept-invitation';
export const INVITATION_LIFETIME_DAYS = 7;

export type LinkDependencies = Pick<Dependencies, 'database' | 'clock' | 'config'>;

export function getInvitationExpiry(clock: Clock): Date {
  return new Date(clock.now().getTime() + INVITATION_LIFETIME_DAYS * DAY_MS);
}

/** Replaces the invitation's link. Returns `undefined` if it was accepted or revoked. */
export async function issueInvitationLink(
  { database, clock, config }: LinkDependencies,
  invitationId: string,
): Promise<{ invitation: InvitationRow; url: string } | undefined> {
  const token = generateSecretToken();
  const [invitation] = await database
    .update(invitations)
    .set({ tokenHash: hashSecretToken(token), expiresAt: getInvitationExpiry(clock) })
    .where(eq(invitations.id, invitationId))
    .returning();
  return (
    invitation && { invitation, url: `${config.publicUrl}${INVITATION_PAGE_PATH}?token=${token}` }
  );
}
