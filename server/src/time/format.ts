import { DateTime } from 'luxon';
import { getZoneAbbreviation } from './time-zones.js';

function formatInZone(instant: Date, timeZone: string, format: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).setLocale('en-US').toFormat(format);
}

/** "Fri 12 Feb" */
export function formatDay(instant: Date, timeZone: string): string {
  return formatInZone(instant, timeZone, 'ccc d LLL');
}

/** "Fri 12 Feb, 6:30 am IST" */
export function formatDayAndTime(instant: Date, timeZone: string): string {
  const time = formatInZone(instant, timeZone, 'h:mm a').toLowerCase();
  return `${formatDay(instant, timeZone)}, ${time} ${getZoneAbbreviation(instant, timeZone)}`;
}
