import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { isStaff, type Caller } from '../../http/caller.js';
import { ApiError, createFieldError, createNotFoundError } from '../../http/errors.js';
import { idSchema } from '../../http/field-schemas.js';
import { decodeCursor, toPage, type Page } from '../../http/pagination.js';
import { assertModelsExist } from '../models/assertions.js';
import { loadModelSummaries } from '../models/summaries.js';
import { enqueueAuditionMails } from './mails.js';
import { buildAssignmentAccessCondition, lockAudition } from './rows.js';
import {
  ASSIGNMENT_LIMIT_MESSAGE,
  MAX_ASSIGNMENT_COUNT,
  type Assignment,
  type AssignmentInput,
  type AssignmentListQuery,
  type AuditionResponse,
} from './schemas.js';
import { assignments, type AssignmentRow } from './table.js';

const sortKeySchema = z.tuple([idSchema]);

async function toAssignment(dependencies: Dependencies, row: AssignmentRow): Promise<Assignment> {
  const getModelSummary = await loadModelSummaries(dependencies, [row.modelId]);
  return { ...row, model: getModelSummary(row.modelId) };
}

async function findAssignmentRow(
  caller: Caller,
  executor: Executor,
  assignmentId: string,
): Promise<AssignmentRow | undefined> {
  const [row] = await executor
    .select()
    .from(assignments)
    .where(and(eq(assignments.id, assignmentId), buildAssignmentAccessCondition(caller)));
  return row;
}

export async function listAssignments(
  caller: Caller,
  dependencies: Dependencies,
  { auditionId, modelId, cursor, limit }: AssignmentListQuery,
): Promise<Page<Assignment>> {
  const rows = await dependencies.database
    .select()
    .from(assignments)
    .where(
      and(
        buildAssignmentAccessCondition(caller),
        auditionId ? eq(assignments.auditionId, auditionId) : undefined,
        modelId ? eq(assignments.modelId, modelId) : undefined,
        cursor ? gt(assignments.id, decodeCursor(cursor, sortKeySchema)[0]) : undefined,
      ),
    )
    .orderBy(assignments.id)
    .limit(limit + 1);
  const modelIds = rows.map((row) => row.modelId);
  const getModelSummary = await loadModelSummaries(dependencies, modelIds);
  return toPage(
    rows,
    limit,
    (row) => [row.id],
    (row) => ({ ...row, model: getModelSummary(row.modelId) }),
  );
}

/** Assigning a model again returns the first assignment and sends no mail. */
export async function createAssignment(
  dependencies: Dependencies,
  input: AssignmentInput,
): Promise<Assignment> {
  const row = await dependencies.database.transaction(async (transaction) => {
    const audition = await lockAudition(transaction, input.auditionId);
    if (!audition) throw createFieldError('auditionId', 'This audition has been deleted.');
    await assertModelsExist(transaction, 'modelId', [input.modelId]);

    const existingRows = await transaction
      .select()
      .from(assignments)
      .where(eq(assignments.auditionId, audition.id));
    const existingRow = existingRows.find(({ modelId }) => modelId === input.modelId);
    if (existingRow) return existingRow;
    if (existingRows.length >= MAX_ASSIGNMENT_COUNT) {
      throw createFieldError('modelId', ASSIGNMENT_LIMIT_MESSAGE);
    }

    const [createdRow] = await transaction
      .insert(assignments)
      .values(input)
      .onConflictDoNothing()
      .returning();
    if (!createdRow) throw new ApiError(409, 'That assignment belongs to someone else.');
    const isCreatedRow = eq(assignments.id, createdRow.id);
    await enqueueAuditionMails(transaction, dependencies, 'assigned', audition, isCreatedRow);
    return createdRow;
  });
  return toAssignment(dependencies, row);
}

/** Talent answer until the audition starts. Staff can record any response at any time. */
export async function updateAssignment(
  caller: Caller,
  dependencies: Dependencies,
  assignmentId: string,
  response: AuditionResponse,
): Promise<Assignment> {
  if (!isStaff(caller) && response === 'pending') {
    throw createFieldError('response', 'Choose attending or declined.');
  }
  const updatedRow = await dependencies.database.transaction(async (transaction) => {
    const row = await findAssignmentRow(caller, transaction, assignmentId);
    const audition = row && (await lockAudition(transaction, row.auditionId));
    if (!row || !audition) throw createNotFoundError('audition');

    const hasStarted = audition.startsAt <= dependencies.clock.now();
    if (hasStarted && !isStaff(caller) && response !== row.response) {
      throw new ApiError(409, 'This audition has started, so answers are closed.');
    }
    await transaction.update(assignments).set({ response }).where(eq(assignments.id, row.id));
    return { ...row, response };
  });
  return toAssignment(dependencies, updatedRow);
}

export async function deleteAssignment(
  caller: Caller,
  dependencies: Dependencies,
  assignmentId: string,
): Promise<void> {
  await dependencies.database.transaction(async (transaction) => {
    const row = await findAssignmentRow(caller, transaction, assignmentId);
    const audition = row && (await lockAudition(transaction, row.auditionId));
    if (!audition) return;

    const isDeletedRow = eq(assignments.id, assignmentId);
    await enqueueAuditionMails(transaction, dependencies, 'cancelled', audition, isDeletedRow);
    await transaction.delete(assignments).where(isDeletedRow);
  });
}
