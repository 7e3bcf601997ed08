import { bookings } from '../../src/modules/bookings/table.js';
import { HOUR_MS } from '../../src/time/durations.js';
import { getLocalDate } from '../../src/time/time-zones.js';
import { insertClient } from './clients.js';
import { insertModel } from './models.js';

const DEFAULT_DURATION_MS = 10.5 * HOUR_MS;

export const SHOOT_DETAILS = {
  title: 'Festive campaign',
  locationName: 'Haveli courtyard',
  address: 'Amer Road, Jaipur 302002',
  lat: 26.9124,
  lng: 75.7873,
};

/**
 * Inserts a confirmed booking on 12 February 2027, 6:30 am to 5:00 pm in India. `callTime` and
 * `wrapTime` are instants (a `Date` or an ISO string). A missing model or client is created.
 */
export async function insertBooking(server, values = {}) {
  const timeZone = values.timeZone ?? 'Asia/Kolkata';
  const callTime = new Date(values.callTime ?? '2027-02-12T06:30+05:30');
  const [booking] = await server.database
    .insert(bookings)
    .values({
      ...SHOOT_DETAILS,
      status: 'confirmed',
      ...values,
      modelId: values.modelId ?? (await insertModel(server)).id,
      clientId: values.clientId ?? (await insertClient(server)).id,
      timeZone,
      callDate: getLocalDate(callTime, timeZone),
      callTime,
      wrapTime: new Date(values.wrapTime ?? callTime.getTime() + DEFAULT_DURATION_MS),
    })
    .returning();
  return booking;
}

/** Returns a valid body for `POST /bookings`. A missing model or client is created. */
export async function buildBookingInput(server, values = {}) {
  return {
    ...SHOOT_DETAILS,
    callTime: '2027-02-12T06:30',
    wrapTime: '2027-02-12T17:00',
    ...values,
    modelId: values.modelId ?? (await insertModel(server)).id,
    clientId: values.clientId ?? (await insertClient(server)).id,
  };
}
