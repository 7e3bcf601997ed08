import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { Caller } from '../../http/caller.js';
import { ApiError, createFieldError, createNotFoundError } from '../../http/errors.js';
import { bookings, type BookingRow } from '../bookings/table.js';
import { lockTalentAccount } from '../users/account-lock.js';
import { getCheckIn } from './read-service.js';
import {
  getDistanceM,
  getFlag,
  getReviewReasons,
  MAX_CLOCK_SKEW_MS,
  WINDOW_LEAD_MS,
} from './rules.js';
import type { CheckIn, CheckInInput } from './schemas.js';
import { checkIns } from './table.js';

const STATUS_REFUSALS = {
  option: 'This booking is still an option. You can check in once the agency confirms it.',
  completed: 'This booking is already marked as completed, so it needs no check-in.',
  cancelled: 'This booking was cancelled, so you can’t check in.',
};

function assertCheckInIsOpen(booking: BookingRow, at: Date, receivedAt: Date): void {
  if (booking.status !== 'confirmed') throw new ApiError(409, STATUS_REFUSALS[booking.status]);
  if (at.getTime() > receivedAt.getTime() + MAX_CLOCK_SKEW_MS) {
    throw createFieldError(
      'at',
      'Your phone’s clock is ahead. Set its date and time to automatic, then check in again.',
    );
  }
  if (at.getTime() < booking.callTime.getTime() - WINDOW_LEAD_MS) {
    throw createFieldError('at', 'Check-in opens 60 minutes before call time.');
  }
  if (at > booking.wrapTime) throw createFieldError('at', 'Check-in closed at wrap time.');
}

/** Derives the distance, flag and review status; the client's own values are never read. */
export function buildCheckInRow(
  booking: BookingRow,
  { id, lat, lng, accuracyM, mocked = false }: Omit<CheckInInput, 'bookingId' | 'at'>,
  times: { at: Date; receivedAt: Date },
): typeof checkIns.$inferInsert {
  const position = typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
  const distanceM = position && getDistanceM(position, booking);
  const reviewInput = { ...times, mocked, flag: getFlag(distanceM) };
  return {
    ...reviewInput,
    ...position,
    id,
    bookingId: booking.id,
    modelId: booking.modelId,
    accuracyM: position && accuracyM,
    distanceM,
    reviewStatus: getReviewReasons(reviewInput).length > 0 ? 'pending' : 'accepted',
  };
}

async function insertCheckIn(
  caller: Caller,
  transaction: Transaction,
  input: CheckInInput,
  receivedAt: Date,
): Promise<{ id: string; modelId: string; isReplay: boolean }> {
  await lockTalentAccount(transaction, caller);
  // The row lock serialises concurrent check-ins with each other and with edits to the booking.
  const [booking] = await transaction
    .select()
    .from(bookings)
    .where(eq(bookings.id, input.bookingId))
    .for('no key update');
  if (booking?.modelId !== caller.modelId) throw createNotFoundError('booking');

  const columns = { id: checkIns.id, modelId: checkIns.modelId };
  const [existing] = await transaction
    .select(columns)
    .from(checkIns)
    .where(eq(checkIns.bookingId, booking.id));
  if (existing && existing.id === input.id) return { ...existing, isReplay: true };
  if (existing) throw new ApiError(409, 'You’ve already checked in for this booking.');

  const at = input.at ? new Date(input.at) : receivedAt;
  assertCheckInIsOpen(booking, at, receivedAt);
  const [inserted] = await transaction
    .insert(checkIns)
    .values(buildCheckInRow(booking, input, { at, receivedAt }))
    .onConflictDoNothing({ target: checkIns.id })
    .returning(columns);
  if (!inserted) throw new ApiError(409, 'We couldn’t save this check-in. Please check in again.');
  return { ...inserted, isReplay: false };
}

export async function createCheckIn(
  caller: Caller,
  dependencies: Dependencies,
  input: CheckInInput,
): Promise<CheckIn> {
  const { database, clock, eventPublisher } = dependencies;
  const receivedAt = clock.now();
  const { id, modelId, isReplay } = await database.transaction((transaction) =>
    insertCheckIn(caller, transaction, input, receivedAt),
  );
  if (!isReplay) {
    eventPublisher.publish({ name: 'booking:changed', bookingId: input.bookingId, modelId });
  }
  return getCheckIn(caller, dependencies, id);
}
