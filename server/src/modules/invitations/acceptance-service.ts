import { and, eq, gt, type SQL } from 'drizzle-orm';
import { acquireLock, getOnlyRow } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import type { Clock } from '../../time/clock.js';
import { hashPassword } from '../auth/passwords.js';
import type { PasswordChoice } from '../auth/schemas.js';
import { hashSecretToken } from '../auth/secret-tokens.js';
import { showBookedModelDetails } from '../booked-models/service.js';
import { users, type UserRow } from '../users/table.js';
import { INVITATION_LOCK } from './service.js';
import { invitations, type InvitationRow } from './table.js';

function createInvalidLinkError(): ApiError {
  return new ApiError(
    410,
    'This invitation has expired, was replaced or was already used. Sign in if you’ve set a password, or ask the agency for a new one.',
  );
}

function buildValidTokenCondition(token: string, clock: Clock): SQL | undefined {
  return and(
    eq(invitations.tokenHash, hashSecretToken(token)),
    gt(invitations.expiresAt, clock.now()),
  );
}

export async function getInvitationByToken(
  { database, clock }: Dependencies,
  token: string,
): Promise<InvitationRow> {
  const [invitation] = await database
    .select()
    .from(invitations)
    .where(buildValidTokenCondition(token, clock));
  if (!invitation) throw createInvalidLinkError();
  return invitation;
}

export async function acceptInvitation(
  dependencies: Dependencies,
  { token, password }: PasswordChoice,
): Promise<UserRow> {
  const { database, clock } = dependencies;
  // An invalid token is refused before the costly hash.
  await getInvitationByToken(dependencies, token);
  const passwordHash = await hashPassword(password);
  return database.transaction(async (transaction) => {
    await acquireLock(transaction, INVITATION_LOCK);
    const [invitation] = await transaction
      .delete(invitations)
      .where(buildValidTokenCondition(token, clock))
      .returning();
    if (!invitation) throw createInvalidLinkError();
    const { email, role, modelId } = invitation;
    if (modelId) await showBookedModelDetails(transaction, modelId);
    return transaction
      .insert(users)
      .values({ email, role, modelId, passwordHash, createdAt: clock.now() })
      .returning()
      .then(getOnlyRow);
  });
}
