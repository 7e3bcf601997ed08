import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { Caller } from '../../http/caller.js';
import { createNotFoundError } from '../../http/errors.js';
import { toExistingInstant, toLocalTime } from '../../time/time-zones.js';
import { assertModelsExist } from '../models/assertions.js';
import { enqueueAuditionMails } from './mails.js';
import { getAudition } from './read-service.js';
import { lockAudition } from './rows.js';
import type { Audition, AuditionChanges, AuditionInput } from './schemas.js';
import { assignments, auditions, type AuditionRow } from './table.js';

/** A change of `timeZone` alone keeps the wall-clock time. */
function resolveStartsAt(audition: AuditionRow, changes: AuditionChanges): Date {
  if (!changes.startsAt && !changes.timeZone) return audition.startsAt;
  const localTime = changes.startsAt ?? toLocalTime(audition.startsAt, audition.timeZone);
  return toExistingInstant('startsAt', localTime, changes.timeZone ?? audition.timeZone);
}

export async function createAudition(
  caller: Caller,
  dependencies: Dependencies,
  { id = randomUUID(), modelIds = [], ...input }: AuditionInput,
): Promise<Audition> {
  const { database, config } = dependencies;
  const timeZone = input.timeZone ?? config.agencyTimeZone;
  const startsAt = toExistingInstant('startsAt', input.startsAt, timeZone);
  const distinctModelIds = [...new Set(modelIds)];

  await database.transaction(async (transaction) => {
    const [audition] = await transaction
      .insert(auditions)
      .values({ ...input, id, startsAt, timeZone, createdBy: caller.userId })
      .onConflictDoNothing({ target: auditions.id })
      .returning();
    if (!audition || distinctModelIds.length === 0) return;

    await assertModelsExist(transaction, 'modelIds', distinctModelIds);
    await transaction
      .insert(assignments)
      .values(distinctModelIds.map((modelId) => ({ auditionId: id, modelId })));
    await enqueueAuditionMails(transaction, dependencies, 'assigned', audition);
  });
  return getAudition(caller, dependencies, id);
}

/** Moving an audition to another future time resets every response to pending. */
export async function updateAudition(
  caller: Caller,
  dependencies: Dependencies,
  auditionId: string,
  changes: AuditionChanges,
): Promise<Audition> {
  const now = dependencies.clock.now();
  await dependencies.database.transaction(async (transaction) => {
    const previous = await lockAudition(transaction, auditionId);
    if (!previous) throw createNotFoundError('audition');
    const audition = getOnlyRow(
      await transaction
        .update(auditions)
        .set({ ...changes, startsAt: resolveStartsAt(previous, changes) })
        .where(eq(auditions.id, auditionId))
        .returning(),
    );

    const hasMoved = audition.startsAt.getTime() !== previous.startsAt.getTime();
    if (hasMoved && audition.startsAt > now) {
      await transaction
        .update(assignments)
        .set({ response: 'pending' })
        .where(eq(assignments.auditionId, auditionId));
      await enqueueAuditionMails(transaction, dependencies, 'rescheduled', audition);
    } else if (audition.place !== previous.place) {
      await enqueueAuditionMails(transaction, dependencies, 'relocated', audition);
    }
  });
  return getAudition(caller, dependencies, auditionId);
}

export async function deleteAudition(
  dependencies: Dependencies,
  auditionId: string,
): Promise<void> {
  await dependencies.database.transaction(async (transaction) => {
    const audition = await lockAudition(transaction, auditionId);
    if (!audition) return;
    await enqueueAuditionMails(transaction, dependencies, 'cancelled', audition);
    await transaction.delete(auditions).where(eq(auditions.id, auditionId));
  });
}
