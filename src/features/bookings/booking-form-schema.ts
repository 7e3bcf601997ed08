import * as z from 'zod';
import type { Body } from '@/services/api/types';
import { parseWallClock } from '@/utils/dates';
import { wrapsNextDay } from './booking-times';
import { formatCoordinates } from './coordinates';
import type { Booking } from './queries';
import { formatAmount } from './rate';
import {
  createChoiceSchema,
  shootFormSchema,
  toLocalPeriod,
  toShootDetails,
  type ClientChoice,
} from './shoot-form-schema';

export const bookingFormSchema = shootFormSchema.safeExtend({
  model: createChoiceSchema<Booking['model']>('Choose a model'),
  client: createChoiceSchema<ClientChoice>('Choose a client'),
  date: z.string().min(1, 'Choose the day'),
});

export type BookingFormValues = z.input<typeof bookingFormSchema>;
export type BookingFormOutput = z.output<typeof bookingFormSchema>;

export function toBookingInput(output: BookingFormOutput): Body<'post', '/bookings'> {
  return {
    ...toLocalPeriod(output.date, output),
    ...toShootDetails(output),
    modelId: output.model.id,
    clientId: output.client.id,
  };
}

export function toBookingFormValues(booking: Booking): BookingFormValues {
  return {
    title: booking.title,
    status: booking.status === 'confirmed' ? 'confirmed' : 'option',
    model: booking.model,
    client: booking.client,
    date: booking.callDate,
    callTime: parseWallClock(booking.callTime).format('HH:mm'),
    wrapTime: parseWallClock(booking.wrapTime).format('HH:mm'),
    wrapsNextDay: wrapsNextDay(booking),
    timeZone: booking.timeZone,
    locationName: booking.locationName,
    address: booking.address,
    coordinates: formatCoordinates(booking),
    rate: typeof booking.rate === 'number' ? formatAmount(booking.rate) : '',
    contactRole: booking.contactRole,
    wardrobe: booking.wardrobe,
    notes: booking.notes,
  };
}
