import * as z from 'zod';
import type { Body } from '@/services/api/types';
import { addDays } from '@/utils/dates';
import { createTextSchema } from '@/utils/field-schemas';
import { coordinatesSchema } from './coordinates';
import type { Booking } from './queries';
import { rateSchema } from './rate';

export type ClientChoice = Booking['client'];
export type LocalPeriod = Pick<Body<'post', '/bookings'>, 'callTime' | 'wrapTime'>;

/** Times of day, `06:30`; empty until chosen. */
export interface ShootTimes {
  callTime: string;
  wrapTime: string;
  wrapsNextDay: boolean;
}

export function isWrapAfterCall({ callTime, wrapTime, wrapsNextDay }: ShootTimes): boolean {
  return wrapsNextDay || wrapTime > callTime;
}

export function toLocalPeriod(date: string, times: ShootTimes): LocalPeriod {
  return {
    callTime: `${date}T${times.callTime}`,
    wrapTime: `${addDays(date, times.wrapsNextDay ? 1 : 0)}T${times.wrapTime}`,
  };
}

/** A picker's value, which is `null` until something is chosen. */
export function createChoiceSchema<Value extends object>(
  message: string,
): z.ZodType<Value, Value | null> {
  return z.custom<Value | null>().refine((value): value is Value => value !== null, message);
}

/** The fields that the booking form and the conversion form share. */
export const shootFormSchema = z
  .object({
    title: createTextSchema(120).min(1, 'Enter a title'),
    status: z.enum(['option', 'confirmed']),
    callTime: z.string().min(1, 'Choose the call time'),
    wrapTime: z.string().min(1, 'Choose the wrap time'),
    wrapsNextDay: z.boolean(),
    timeZone: z.string(),
    locationName: createTextSchema(120).min(1, 'Enter the location’s name'),
    address: createTextSchema(300).min(1, 'Enter the address'),
    coordinates: coordinatesSchema,
    rate: rateSchema,
    contactRole: createTextSchema(120),
    wardrobe: createTextSchema(1000),
    notes: createTextSchema(2000),
  })
  .refine(isWrapAfterCall, {
    path: ['wrapTime'],
    error: 'Wrap must be after call time',
    // Without `when`, an error in any other field would hide this one.
    when: () => true,
  });

export type ShootFormValues = z.input<typeof shootFormSchema>;
type ShootFormOutput = z.output<typeof shootFormSchema>;
type ShootDetails = Omit<Body<'post', '/bookings'>, 'modelId' | 'clientId' | keyof LocalPeriod>;

export function createShootFormValues(timeZone: string): ShootFormValues {
  return {
    title: '',
    status: 'option',
    callTime: '',
    wrapTime: '',
    wrapsNextDay: false,
    timeZone,
    locationName: '',
    address: '',
    coordinates: '',
    rate: '',
    contactRole: '',
    wardrobe: '',
    notes: '',
  };
}

export function toShootDetails(output: ShootFormOutput): ShootDetails {
  const { title, status, timeZone, locationName, address, rate, contactRole, wardrobe, notes } =
    output;
  return {
    title,
    status,
    timeZone,
    locationName,
    address,
    ...output.coordinates,
    rate,
    contactRole,
    wardrobe,
    notes,
  };
}
