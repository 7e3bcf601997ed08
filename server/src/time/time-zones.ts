import { DateTime, IANAZone } from 'luxon';
import { z } from 'zod';
import { createFieldError } from '../http/errors.js';

const MIN_YEAR = 2000;
const MAX_YEAR = 2100;

// ICU reports these zones under their former names.
const CURRENT_ZONE_NAMES: Record<string, string> = {
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

// Each locale abbreviates only its own region's zones and prints the others as "GMT+4".
const ABBREVIATION_LOCALES = ['en-IN', 'en-US', 'en-GB', 'en-AU'];
const abbreviationCache = new Map<string, string>();

function getCurrentZoneName(timeZone: string): string {
  return CURRENT_ZONE_NAMES[timeZone] ?? timeZone;
}

export const TIME_ZONES = Intl.supportedValuesOf('timeZone').map(getCurrentZoneName);

function hasSupportedYear(isoValue: string): boolean {
  const year = Number(isoValue.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

const YEAR_MESSAGE = `Choose a date between ${MIN_YEAR} and ${MAX_YEAR}`;

export const timeZoneSchema = z
  .string()
  .max(64)
  .overwrite(getCurrentZoneName)
  .refine((timeZone) => TIME_ZONES.includes(timeZone), 'Choose a time zone from the list');

/** A calendar date, `2027-02-12`. */
export const dateSchema = z.iso.date('Choose a valid date').refine(hasSupportedYear, YEAR_MESSAGE);

/** A wall-clock time without an offset, `2027-02-12T06:30`. */
export const localTimeSchema = z
  .string()
  .regex(/^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):\d{2}$/, 'Choose a valid date and time')
  .refine(
    (value) => DateTime.fromISO(value, { zone: 'utc' }).isValid,
    'Choose a valid date and time',
  )
  .refine(hasSupportedYear, YEAR_MESSAGE);

/** A response time with its zone's offset, `2027-02-12T06:30:00+05:30`. */
export const zonedTimeSchema = z.string().meta({ format: 'date-time' });

/** Formats `instant` as a `zonedTimeSchema` value. */
export function formatZonedTime(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ");
}

/** Formats `instant` as a `localTimeSchema` value. */
export function toLocalTime(instant: Date, timeZone: string): string {
  return formatZonedTime(instant, timeZone).slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

/**
 * Converts a `localTimeSchema` value to an instant. A time that a daylight-saving change skips is a 422
 * for `field`, because Luxon would move it by an hour.
 */
export function toExistingInstant(field: string, localTime: string, timeZone: string): Date {
  const instant = DateTime.fromISO(localTime, { zone: timeZone }).toJSDate();
  if (toLocalTime(instant, timeZone) !== localTime) {
    throw createFieldError(field, 'The clocks go forward that night and skip this time');
  }
  return instant;
}

/** Returns the calendar date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return formatZonedTime(instant, timeZone).slice(0, 10);
}

/** Returns a short label such as "IST", "EDT" or "GMT+9". */
export function getZoneAbbreviation(instant: Date, timeZone: string): string {
  const zone = IANAZone.create(timeZone);
  const cacheKey = `${timeZone}:${zone.offset(instant.getTime())}`;
  const cachedAbbreviation = abbreviationCache.get(cacheKey);
  if (cachedAbbreviation) return cachedAbbreviation;

  const names = ABBREVIATION_LOCALES.map((locale) =>
    zone.offsetName(instant.getTime(), { format: 'short', locale }),
  );
  const abbreviation = names.find((name) => name && !/[+-]/.test(name)) ?? names[0] ?? timeZone;
  abbreviationCache.set(cacheKey, abbreviation);
  return abbreviation;
}
