import { randomUUID } from 'node:crypto';
import { desc, eq, getTableColumns, sql, type Placeholder } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../db/database.js';
import { prepareOnce } from '../../db/prepare-once.js';
import type { Dependencies } from '../../dependencies.js';
import { createFieldError, createRateLimitError } from '../../http/errors.js';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rate-limit.js';
import { buildEnqueueExpression } from '../../jobs/job.js';
import { models } from '../models/table.js';
import { mailEnquiryJob } from './jobs.js';
import { toEnquiry, buildSearchText } from './mapping.js';
import { generateRefCode } from './ref-code.js';
import type { Enquiry, EnquiryInput } from './schemas.js';
import { enquiries, type EnquiryRow } from './table.js';

const MAX_ENQUIRIES_PER_DEVICE = 5;
const RATE_LIMIT_WINDOW_SECONDS = 60 * 60;

export interface EnquiryOrigin {
  deviceId: string;
  idempotencyKey: string | undefined;
  clientNetwork: string;
}

interface SubmissionState {
  /** The enquiry that this device already sent with this idempotency key. */
  replayedId: string | null;
  knownModelCount: number;
  lastSequence: number;
  /** The time until the device may send again; zero or less when it may now. */
  retryAfterMs: number;
}

function buildStateQuery(database: Database) {
  const isFromDevice = eq(enquiries.deviceId, sql.placeholder('deviceId'));
  const latestEnquiries = database
    .select({ deviceSequence: enquiries.deviceSequence, createdAt: enquiries.createdAt })
    .from(enquiries)
    .where(isFromDevice)
    .orderBy(desc(enquiries.deviceSequence))
    .limit(MAX_ENQUIRIES_PER_DEVICE)
    .as('latest_enquiries');
  return database
    .select({
      replayedId: sql<string | null>`(select id from ${enquiries}
        where ${isFromDevice} and idempotency_key = ${sql.placeholder('idempotencyKey')})`,
      knownModelCount: database.$count(
        models,
        sql`${models.id} = any(${sql.placeholder('modelIds')})`,
      ),
      lastSequence: sql<number>`coalesce(max(device_sequence), 0)`,
      retryAfterMs: sql<number>`case when count(*) < ${MAX_ENQUIRIES_PER_DEVICE} then 0
        else extract(epoch from min(created_at) - ${sql.placeholder('windowStart')})::float8 * 1000 end`,
    })
    .from(latestEnquiries);
}

/** Reads everything that decides a submission from one snapshot, in one round trip. */
async function loadSubmissionState(
  { database, clock }: Dependencies,
  { deviceId, idempotencyKey }: EnquiryOrigin,
  modelIds: string[],
): Promise<SubmissionState> {
  const windowStart = new Date(clock.now().getTime() - RATE_LIMIT_WINDOW_SECONDS * 1000);
  const query = prepareOnce(database, 'load_submission_state', () => buildStateQuery(database));
  return getOnlyRow(await query.execute({ deviceId, idempotencyKey, modelIds, windowStart }));
}

function assertAcceptable(state: SubmissionState, modelIds: string[]): void {
  // Unpublished models count as known: a queued enquiry can name one that has since left the roster.
  if (state.knownModelCount < modelIds.length) {
    const subject = modelIds.length === 1 ? 'this model' : 'one of these models';
    throw createFieldError('modelIds', `We couldn’t find ${subject} on our roster.`);
  }
  if (state.retryAfterMs > 0) {
    throw createRateLimitError(
      `You can send ${MAX_ENQUIRIES_PER_DEVICE} enquiries an hour.`,
      state.retryAfterMs,
    );
  }
}

function getIpRateLimit({ config }: Dependencies): RateLimit {
  return {
    name: 'enquiry',
    maxRequests: config.enquiriesPerIpPerHour,
    windowSeconds: RATE_LIMIT_WINDOW_SECONDS,
    reason: 'We’ve had a lot of enquiries from your network.',
  };
}

function buildRow(
  input: EnquiryInput,
  origin: EnquiryOrigin,
  deviceSequence: number,
  createdAt: Date,
): EnquiryRow {
  const refCode = generateRefCode();
  const company = input.company || null;
  return {
    ...input,
    id: randomUUID(),
    refCode,
    company,
    budgetNote: input.budgetNote || null,
    status: 'new',
    searchText: buildSearchText({ refCode, name: input.name, company }),
    deviceId: origin.deviceId,
    deviceSequence,
    idempotencyKey: origin.idempotencyKey ?? null,
    createdAt,
  };
}

const ROW_PLACEHOLDERS = Object.fromEntries(
  Object.keys(getTableColumns(enquiries)).map((key) => [key, sql.placeholder(key)]),
) as Record<keyof EnquiryRow, Placeholder>;

/** Inserts `row` and its mail job in one atomic statement. Returns false on a unique conflict. */
async function insertWithMailJob(database: Database, row: EnquiryRow): Promise<boolean> {
  const insertedRows = await prepareOnce(database, 'insert_enquiry', () =>
    database
      .insert(enquiries)
      .values(ROW_PLACEHOLDERS)
      .onConflictDoNothing()
      .returning({ jobId: buildEnqueueExpression(mailEnquiryJob, sql.placeholder('jobPayload')) }),
  ).execute({ jobPayload: { enquiryId: row.id }, ...row });
  return insertedRows.length > 0;
}

async function loadEnquiry(database: Database, id: string): Promise<Enquiry> {
  return toEnquiry(getOnlyRow(await database.select().from(enquiries).where(eq(enquiries.id, id))));
}

/**
 * Uses optimistic concurrency, so it needs no transaction or lock. Of the requests that read the same
 * `lastSequence`, one inserts; the others read again and find a replay, the limit or the next sequence.
 */
export async function submitEnquiry(
  dependencies: Dependencies,
  origin: EnquiryOrigin,
  input: EnquiryInput,
): Promise<Enquiry> {
  const { database, clock, eventPublisher } = dependencies;
  const ipRateLimit = getIpRateLimit(dependencies);
  while (true) {
    const state = await loadSubmissionState(dependencies, origin, input.modelIds);
    if (state.replayedId) return loadEnquiry(database, state.replayedId);
    assertAcceptable(state, input.modelIds);
    await consumeRateLimit(database, ipRateLimit, origin.clientNetwork);

    const row = buildRow(input, origin, state.lastSequence + 1, clock.now());
    if (await insertWithMailJob(database, row)) {
      eventPublisher.publish({ name: 'enquiry:new', enquiryId: row.id });
      return toEnquiry(row);
    }
    await refundRateLimit(database, ipRateLimit, origin.clientNetwork);
  }
}
