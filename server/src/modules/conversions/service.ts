import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { Caller } from '../../http/caller.js';
import { ApiError, createFieldError, createNotFoundError } from '../../http/errors.js';
import { loadBookings } from '../bookings/load-bookings.js';
import { resolveDaySchedules } from '../bookings/schedule.js';
import type { Booking } from '../bookings/schemas.js';
import { bookings } from '../bookings/table.js';
import {
  assertClientExists,
  insertBookings,
  publishBookingChanges,
} from '../bookings/write-service.js';
import { createClient } from '../clients/service.js';
import { enquiries } from '../enquiries/table.js';
import { assertModelsExist } from '../models/assertions.js';
import type { Conversion } from './schemas.js';

/** The row lock makes a concurrent conversion wait, and then see the converted status. */
async function markEnquiryConverted(transaction: Transaction, enquiryId: string): Promise<void> {
  const isThisEnquiry = eq(enquiries.id, enquiryId);
  const [enquiry] = await transaction
    .select({ status: enquiries.status })
    .from(enquiries)
    .where(isThisEnquiry)
    .for('no key update');
  if (!enquiry) throw createNotFoundError('enquiry');
  if (enquiry.status === 'converted') {
    throw new ApiError(409, 'This enquiry has already been converted.');
  }
  await transaction.update(enquiries).set({ status: 'converted' }).where(isThisEnquiry);
}

async function resolveClientId(
  transaction: Transaction,
  { clientId, client }: Conversion,
): Promise<string> {
  if (client && !clientId) return (await createClient(transaction, client)).id;
  if (client || !clientId) throw createFieldError('clientId', 'Choose a client or add a new one');
  await assertClientExists(transaction, clientId);
  return clientId;
}

/** Creates one booking for each model on each day and marks the enquiry converted, atomically. */
export async function convertEnquiry(
  caller: Caller,
  dependencies: Dependencies,
  enquiryId: string,
  conversion: Conversion,
): Promise<{ items: Booking[] }> {
  const { modelIds, days, status = 'confirmed', ...details } = conversion;
  const timeZone = details.timeZone ?? dependencies.config.agencyTimeZone;
  const schedules = resolveDaySchedules(days, timeZone);

  const rows = await dependencies.database.transaction(async (transaction) => {
    await markEnquiryConverted(transaction, enquiryId);
    const clientId = await resolveClientId(transaction, conversion);
    await assertModelsExist(transaction, 'modelIds', modelIds);
    const sharedValues = { ...details, clientId, enquiryId, status };
    const values = schedules.flatMap((schedule) =>
      modelIds.map((modelId) => ({ ...sharedValues, ...schedule, modelId })),
    );
    return insertBookings(transaction, dependencies, values);
  });
  publishBookingChanges(dependencies, rows);

  const condition = eq(bookings.enquiryId, enquiryId);
  return { items: await loadBookings(caller, dependencies, { condition, limit: rows.length }) };
}
