import { DateTime } from 'luxon';
import { createFieldError } from '../../http/errors.js';
import { toExistingInstant } from '../../time/time-zones.js';
import type { LocalPeriod } from './schemas.js';
import type { BookingRow } from './table.js';

export type Schedule = Pick<BookingRow, 'callDate' | 'callTime' | 'wrapTime' | 'timeZone'>;

/** Converts local times to columns. `fieldPrefix` locates the period in the request, for errors. */
export function resolveSchedule(period: LocalPeriod, timeZone: string, fieldPrefix = ''): Schedule {
  const wrapField = `${fieldPrefix}wrapTime`;
  const callTime = toExistingInstant(`${fieldPrefix}callTime`, period.callTime, timeZone);
  const wrapTime = toExistingInstant(wrapField, period.wrapTime, timeZone);
  if (wrapTime <= callTime) throw createFieldError(wrapField, 'Wrap must be after call time');

  const callDay = DateTime.fromJSDate(callTime, { zone: timeZone });
  if (wrapTime > callDay.plus({ days: 1 }).endOf('day').toJSDate()) {
    throw createFieldError(wrapField, 'Wrap by the next day, and book each further day separately');
  }
  return { callDate: callDay.toFormat('yyyy-MM-dd'), callTime, wrapTime, timeZone };
}

export function resolveDaySchedules(days: LocalPeriod[], timeZone: string): Schedule[] {
  return days.map((day, index) => resolveSchedule(day, timeZone, `days.${index}.`));
}
