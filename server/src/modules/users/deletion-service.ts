import { and, eq, ne } from 'drizzle-orm';
import { acquireLock, type Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { Caller } from '../../http/caller.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import { deleteDirectoriesJob } from '../../storage/jobs.js';
import { CREDENTIALS_MISMATCH_MESSAGE, verifyCredentials } from '../auth/credentials.js';
import type { Credentials } from '../auth/schemas.js';
import { hideBookedModelDetails } from '../booked-models/service.js';
import { checkIns } from '../checkins/table.js';
import { getMediaDirectory } from '../media/ingest.js';
import { media } from '../media/table.js';
import { models } from '../models/table.js';
import { getCurrentUser } from './service.js';
import { users, type UserRow } from './table.js';

/** The deletion cascades to sessions and reset links. Records that the user created are kept. */
async function deleteUserRow(transaction: Transaction, userId: string): Promise<void> {
  // Without the lock, two admins removing each other would each see the other remain.
  await acquireLock(transaction, 'user-deletion');
  const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
  if (user?.role === 'admin' && (await transaction.$count(users, eq(users.role, 'admin'))) === 0) {
    throw new ApiError(
      409,
      'This is the agency’s only admin account. Invite another admin, and try again once they have joined.',
    );
  }
}

async function erasePersonalData(
  transaction: Transaction,
  modelId: string,
  now: Date,
): Promise<void> {
  await transaction
    .update(models)
    .set({
      published: false,
      bio: '',
      instagram: null,
      bustCm: null,
      waistCm: null,
      hipsCm: null,
      shoeEu: null,
      updatedAt: now,
    })
    .where(eq(models.id, modelId));
  await hideBookedModelDetails(transaction, modelId);
  await transaction
    .update(checkIns)
    .set({ lat: null, lng: null, accuracyM: null })
    .where(eq(checkIns.modelId, modelId));
  const deletedMedia = await transaction
    .delete(media)
    .where(and(eq(media.modelId, modelId), ne(media.status, 'approved')))
    .returning({ id: media.id });
  await enqueueJob(transaction, deleteDirectoriesJob, {
    directories: deletedMedia.map(({ id }) => getMediaDirectory(id)),
  });
}

async function deleteAccount(
  { database, clock, eventPublisher }: Dependencies,
  user: UserRow,
): Promise<void> {
  await database.transaction(async (transaction) => {
    // An upload locks the model before it references the user; the same order avoids a deadlock.
    if (user.modelId) await erasePersonalData(transaction, user.modelId, clock.now());
    await deleteUserRow(transaction, user.id);
  });
  eventPublisher.disconnectUser(user.id);
}

export async function deleteCurrentUser(
  caller: Caller,
  dependencies: Dependencies,
  password: string,
  clientNetwork: string,
): Promise<void> {
  const { email } = await getCurrentUser(caller, dependencies);
  const user = await verifyCredentials(dependencies, { email, password }, clientNetwork);
  // Not a 401, which the app reads as an ended session.
  if (!user) throw createFieldError('password', 'That isn’t your password');
  await deleteAccount(dependencies, user);
}

export async function deleteAccountByCredentials(
  dependencies: Dependencies,
  credentials: Credentials,
  clientNetwork: string,
): Promise<void> {
  const user = await verifyCredentials(dependencies, credentials, clientNetwork);
  if (!user) throw createFieldError('password', CREDENTIALS_MISMATCH_MESSAGE);
  await deleteAccount(dependencies, user);
}

/** Ends a user's access. Unlike `deleteAccount`, it leaves a linked model as it is. */
export async function removeUser(
  { database, eventPublisher }: Dependencies,
  userId: string,
): Promise<void> {
  await database.transaction((transaction) => deleteUserRow(transaction, userId));
  eventPublisher.disconnectUser(userId);
}
