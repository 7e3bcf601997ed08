import { and, asc, desc, eq, gt, inArray, lte, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { isStaff, type Caller } from '../../http/caller.js';
import { createNotFoundError } from '../../http/errors.js';
import {
  buildCursorCondition,
  createInstantSortKey,
  toPage,
  type Page,
} from '../../http/pagination.js';
import { formatZonedTime, getZoneAbbreviation } from '../../time/time-zones.js';
import { loadModelSummaries } from '../models/summaries.js';
import { buildAssignmentAccessCondition } from './rows.js';
import type { Audition, AuditionListQuery } from './schemas.js';
import { assignments, auditions, type AuditionRow } from './table.js';

const SORT_KEY = createInstantSortKey(auditions.startsAt, auditions.id);

function buildAccessCondition(caller: Caller, { database }: Dependencies): SQL | undefined {
  if (isStaff(caller)) return undefined;
  const assignedAuditionIds = database
    .select({ id: assignments.auditionId })
    .from(assignments)
    .where(buildAssignmentAccessCondition(caller));
  return inArray(auditions.id, assignedAuditionIds);
}

function buildPeriodCondition({ period }: AuditionListQuery, now: Date): SQL | undefined {
  if (!period) return undefined;
  return period === 'upcoming' ? gt(auditions.startsAt, now) : lte(auditions.startsAt, now);
}

/** Loads the assignments of `rows` that the caller may read and returns a row mapper. */
async function loadAuditionMapper(
  caller: Caller,
  dependencies: Dependencies,
  rows: AuditionRow[],
): Promise<(row: AuditionRow) => Audition> {
  const auditionIds = rows.map((row) => row.id);
  const assignmentRows = await dependencies.database
    .select()
    .from(assignments)
    .where(
      and(inArray(assignments.auditionId, auditionIds), buildAssignmentAccessCondition(caller)),
    );
  const modelIds = assignmentRows.map((row) => row.modelId);
  const getModelSummary = await loadModelSummaries(dependencies, modelIds);
  const items = assignmentRows
    .map((row) => ({ ...row, model: getModelSummary(row.modelId) }))
    .sort((first, second) => first.model.displayName.localeCompare(second.model.displayName));

  return (row) => ({
    ...row,
    startsAt: formatZonedTime(row.startsAt, row.timeZone),
    timeZoneAbbreviation: getZoneAbbreviation(row.startsAt, row.timeZone),
    assignments: items.filter((item) => item.auditionId === row.id),
  });
}

/** Upcoming auditions are ordered soonest first; otherwise the latest comes first. */
export async function listAuditions(
  caller: Caller,
  dependencies: Dependencies,
  query: AuditionListQuery,
): Promise<Page<Audition>> {
  const direction = query.period === 'upcoming' ? 'asc' : 'desc';
  const rows = await dependencies.database
    .select()
    .from(auditions)
    .where(
      and(
        buildAccessCondition(caller, dependencies),
        buildPeriodCondition(query, dependencies.clock.now()),
        buildCursorCondition(query.cursor, SORT_KEY, direction),
      ),
    )
    .orderBy(...SORT_KEY.columns.map(direction === 'asc' ? asc : desc))
    .limit(query.limit + 1);
  const toAudition = await loadAuditionMapper(caller, dependencies, rows);
  return toPage(rows, query.limit, (row) => [row.startsAt, row.id], toAudition);
}

export async function getAudition(
  caller: Caller,
  dependencies: Dependencies,
  auditionId: string,
): Promise<Audition> {
  const [row] = await dependencies.database
    .select()
    .from(auditions)
    .where(and(eq(auditions.id, auditionId), buildAccessCondition(caller, dependencies)));
  if (!row) throw createNotFoundError('audition');
  const toAudition = await loadAuditionMapper(caller, dependencies, [row]);
  return toAudition(row);
}
