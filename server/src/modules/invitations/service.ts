import { eq, gt } from 'drizzle-orm';
import type { z } from 'zod';
import { acquireLock, getOnlyRow, type Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { createFieldError, createNotFoundError } from '../../http/errors.js';
import { toPage, type Page, type pageQuerySchema } from '../../http/pagination.js';
import { enqueueJob } from '../../jobs/job.js';
import type { Clock } from '../../time/clock.js';
import type { ModelSummary } from '../models/schemas.js';
import { models } from '../models/table.js';
import { loadLinkedModels, toUser } from '../users/mapping.js';
import { decodeEmailCursor } from '../users/service.js';
import { users } from '../users/table.js';
import { sendInvitationJob } from './jobs.js';
import { getInvitationExpiry, issueInvitationLink, type LinkDependencies } from './links.js';
import type { Invitation, InvitationInput, ModelAccount } from './schemas.js';
import { invitations, type InvitationRow } from './table.js';

/** Held while inviting and accepting: an email or model is unique across users and invitations. */
export const INVITATION_LOCK = 'invitations';

function toInvitation(row: InvitationRow, model: ModelSummary | null, clock: Clock): Invitation {
  return {
    id: row.id,
    email: row.email,
    role: row.role,
    modelId: row.modelId,
    model,
    expiresAt: row.expiresAt.toISOString(),
    expired: row.expiresAt <= clock.now(),
    createdAt: row.createdAt.toISOString(),
  };
}

async function loadInvitation(dependencies: Dependencies, row: InvitationRow): Promise<Invitation> {
  const getLinkedModel = await loadLinkedModels(dependencies, [row]);
  return toInvitation(row, getLinkedModel(row), dependencies.clock);
}

async function assertEmailAvailable(transaction: Transaction, email: string): Promise<void> {
  if (await transaction.$count(users, eq(users.email, email))) {
    throw createFieldError('email', 'This email already has an account');
  }
  if (await transaction.$count(invitations, eq(invitations.email, email))) {
    throw createFieldError(
      'email',
      'This email already has an invitation. Resend or revoke that one.',
    );
  }
}

async function assertModelAvailable(transaction: Transaction, modelId: string): Promise<void> {
  if (!(await transaction.$count(models, eq(models.id, modelId)))) {
    throw createFieldError('modelId', 'We couldn’t find that model');
  }
  if (await transaction.$count(users, eq(users.modelId, modelId))) {
    throw createFieldError('modelId', 'This model already has an account');
  }
  if (await transaction.$count(invitations, eq(invitations.modelId, modelId))) {
    throw createFieldError(
      'modelId',
      'This model already has an invitation. Resend or revoke that one.',
    );
  }
}

async function insertInvitation(
  transaction: Transaction,
  clock: Clock,
  input: InvitationInput,
): Promise<InvitationRow> {
  await acquireLock(transaction, INVITATION_LOCK);
  await assertEmailAvailable(transaction, input.email);
  if (input.modelId) await assertModelAvailable(transaction, input.modelId);
  return transaction
    .insert(invitations)
    .values({ ...input, expiresAt: getInvitationExpiry(clock), createdAt: clock.now() })
    .returning()
    .then(getOnlyRow);
}

export async function createInvitation(
  dependencies: Dependencies,
  input: InvitationInput,
): Promise<Invitation> {
  const row = await dependencies.database.transaction(async (transaction) => {
    const invitation = await insertInvitation(transaction, dependencies.clock, input);
    await enqueueJob(transaction, sendInvitationJob, { invitationId: invitation.id });
    return invitation;
  });
  return loadInvitation(dependencies, row);
}

/** Invites an admin without mail, replacing any invitation for `email`, and returns the link. */
export async function createAdminInvitationLink(
  dependencies: LinkDependencies,
  email: string,
): Promise<string> {
  const { id } = await dependencies.database.transaction(async (transaction) => {
    await transaction.delete(invitations).where(eq(invitations.email, email));
    return insertInvitation(transaction, dependencies.clock, { email, role: 'admin' });
  });
  const link = await issueInvitationLink(dependencies, id);
  if (!link) throw createNotFoundError('invitation');
  return link.url;
}

export async function listInvitations(
  dependencies: Dependencies,
  { cursor, limit }: z.infer<typeof pageQuerySchema>,
): Promise<Page<Invitation>> {
  const rows = await dependencies.database
    .select()
    .from(invitations)
    .where(cursor ? gt(invitations.email, decodeEmailCursor(cursor)) : undefined)
    .orderBy(invitations.email)
    .limit(limit + 1);
  const getLinkedModel = await loadLinkedModels(dependencies, rows);
  return toPage(
    rows,
    limit,
    (row) => [row.email],
    (row) => toInvitation(row, getLinkedModel(row), dependencies.clock),
  );
}

/** Mails a new link. The earlier one stops working at once. */
export async function resendInvitation(
  dependencies: Dependencies,
  id: string,
): Promise<Invitation> {
  const row = await dependencies.database.transaction(async (transaction) => {
    const [invitation] = await transaction
      .update(invitations)
      .set({ tokenHash: null, expiresAt: getInvitationExpiry(dependencies.clock) })
      .where(eq(invitations.id, id))
      .returning();
    if (!invitation) throw createNotFoundError('invitation');
    await enqueueJob(transaction, sendInvitationJob, { invitationId: id });
    return invitation;
  });
  return loadInvitation(dependencies, row);
}

export async function revokeInvitation({ database }: Dependencies, id: string): Promise<void> {
  await database.delete(invitations).where(eq(invitations.id, id));
}

export async function getModelAccount(
  dependencies: Dependencies,
  modelId: string,
): Promise<ModelAccount> {
  const [row] = await dependencies.database
    .select({ user: users, invitation: invitations })
    .from(models)
    .leftJoin(users, eq(users.modelId, models.id))
    .leftJoin(invitations, eq(invitations.modelId, models.id))
    .where(eq(models.id, modelId));
  if (!row) throw createNotFoundError('model');
  return {
    user: row.user && toUser(row.user),
    invitation: row.invitation && (await loadInvitation(dependencies, row.invitation)),
  };
}
