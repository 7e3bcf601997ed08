import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { Caller } from '../../http/caller.js';
import { ApiError, createFieldError, createNotFoundError } from '../../http/errors.js';
import { toLocalTime } from '../../time/time-zones.js';
import { checkIns } from '../checkins/table.js';
import { clients } from '../clients/table.js';
import { assertModelsExist } from '../models/assertions.js';
import { enqueueBookingMails } from './mails.js';
import { getChangeNotices, getCreationNotices } from './notices.js';
import { getBooking } from './read-service.js';
import { resolveSchedule } from './schedule.js';
import type { Booking, BookingChanges, BookingStatus, BookingInput } from './schemas.js';
import { bookings, type BookingRow, type NewBookingRow } from './table.js';

const STATUS_TRANSITIONS: Record<BookingStatus, BookingStatus[]> = {
  option: ['confirmed', 'cancelled'],
  confirmed: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
};

function assertStatusTransition(from: BookingStatus, to: BookingStatus): void {
  if (from === to || STATUS_TRANSITIONS[from].includes(to)) return;
  throw new ApiError(
    409,
    from === 'option'
      ? 'Confirm this option before marking it completed.'
      : `This booking is already ${from}, so it can’t be ${to === 'option' ? 'an option' : to}.`,
  );
}

export async function assertClientExists(transaction: Transaction, id: string): Promise<void> {
  const clientCount = await transaction.$count(clients, eq(clients.id, id));
  if (clientCount === 0) throw createFieldError('clientId', 'Choose a client from the list');
}

async function assertReassignable(transaction: Transaction, bookingId: string): Promise<void> {
  const checkInCount = await transaction.$count(checkIns, eq(checkIns.bookingId, bookingId));
  if (checkInCount > 0) {
    throw createFieldError('modelId', 'The model has checked in, so this booking stays theirs');
  }
}

/** Inserts the rows whose ids are new, enqueues their mail and returns them. */
export async function insertBookings(
  transaction: Transaction,
  dependencies: Dependencies,
  values: NewBookingRow[],
): Promise<BookingRow[]> {
  const rows = await transaction.insert(bookings).values(values).onConflictDoNothing().returning();
  await enqueueBookingMails(transaction, dependencies, rows.flatMap(getCreationNotices));
  return rows;
}

export function publishBookingChanges({ eventPublisher }: Dependencies, rows: BookingRow[]): void {
  for (const { id, modelId } of rows) {
    eventPublisher.publish({ name: 'booking:changed', bookingId: id, modelId });
  }
}

export async function createBooking(
  caller: Caller,
  dependencies: Dependencies,
  { id = randomUUID(), status = 'option', ...fields }: BookingInput,
): Promise<Booking> {
  const schedule = resolveSchedule(fields, fields.timeZone ?? dependencies.config.agencyTimeZone);
  const rows = await dependencies.database.transaction(async (transaction) => {
    await assertModelsExist(transaction, 'modelId', [fields.modelId]);
    await assertClientExists(transaction, fields.clientId);
    return insertBookings(transaction, dependencies, [{ ...fields, ...schedule, id, status }]);
  });
  publishBookingChanges(dependencies, rows);
  return getBooking(caller, dependencies, id);
}

/** A time that `changes` omits keeps its wall-clock value, also when the time zone changes. */
function applyChanges(row: BookingRow, changes: BookingChanges): BookingRow {
  const {
    callTime = toLocalTime(row.callTime, row.timeZone),
    wrapTime = toLocalTime(row.wrapTime, row.timeZone),
    timeZone = row.timeZone,
    ...fields
  } = changes;
  const isRescheduled = Boolean(changes.callTime ?? changes.wrapTime ?? changes.timeZone);
  const schedule = isRescheduled ? resolveSchedule({ callTime, wrapTime }, timeZone) : {};
  return { ...row, ...fields, ...schedule };
}

export async function updateBooking(
  caller: Caller,
  dependencies: Dependencies,
  bookingId: string,
  changes: BookingChanges,
): Promise<Booking> {
  const changedRows = await dependencies.database.transaction(async (transaction) => {
    const isThisBooking = eq(bookings.id, bookingId);
    const [previous] = await transaction.select().from(bookings).where(isThisBooking).for('update');
    if (!previous) throw createNotFoundError('booking');
    const edited = applyChanges(previous, changes);
    if (isDeepStrictEqual(edited, previous)) return [];

    const isReassigned = edited.modelId !== previous.modelId;
    assertStatusTransition(previous.status, edited.status);
    await assertClientExists(transaction, edited.clientId);
    if (isReassigned) {
      await assertModelsExist(transaction, 'modelId', [edited.modelId]);
      await assertReassignable(transaction, bookingId);
    }

    const values = { ...edited, revision: previous.revision + 1 };
    const current = getOnlyRow(
      await transaction.update(bookings).set(values).where(isThisBooking).returning(),
    );
    await enqueueBookingMails(transaction, dependencies, getChangeNotices(previous, current));
    return isReassigned ? [previous, current] : [current];
  });
  publishBookingChanges(dependencies, changedRows);
  return getBooking(caller, dependencies, bookingId);
}
