import dayjs, { type Dayjs } from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import utc from 'dayjs/plugin/utc';

dayjs.extend(relativeTime);
dayjs.extend(utc);

export const DATE_FORMAT = 'YYYY-MM-DD';

/**
 * Reads the date and time exactly as written in a date (`2027-02-12`), a local time or a zoned time
 * (`2027-02-12T06:30:00+05:30`). Plain `dayjs(value)` would shift them to the phone's zone.
 */
export function parseWallClock(value: string): Dayjs {
  return dayjs.utc(value.slice(0, 19));
}

/** Converts a UTC instant, such as `createdAt`, to the phone's local time. */
export function toDeviceTime(instant: string | number): string {
  return dayjs(instant).format();
}

export function getToday(): string {
  return dayjs().format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return parseWallClock(date).add(dayCount, 'day').format(DATE_FORMAT);
}

function formatYearSuffix(date: Dayjs): string {
  return date.year() === dayjs().year() ? '' : ` ${date.year()}`;
}

/** "Fri 12 Feb", with the year when it is not the current one. */
export function formatDay(value: string): string {
  const date = parseWallClock(value);
  return date.format('ddd D MMM') + formatYearSuffix(date);
}

/** "Friday 12 February", with the year when it is not the current one. */
export function formatLongDay(value: string): string {
  const date = parseWallClock(value);
  return date.format('dddd D MMMM') + formatYearSuffix(date);
}

/** "6:30 am" */
export function formatTime(value: string): string {
  return parseWallClock(value).format('h:mm a');
}

/** "12 Feb", "12–14 Feb" or "28 Feb – 2 Mar". */
export function formatDateRange(dateFrom: string, dateTo: string): string {
  const [first, last] = [parseWallClock(dateFrom), parseWallClock(dateTo)];
  const lastText = last.format('D MMM') + formatYearSuffix(last);
  if (first.isSame(last, 'day')) return lastText;
  if (first.isSame(last, 'month')) return `${first.date()}–${lastText}`;
  return `${first.format('D MMM')} – ${lastText}`;
}

/** "2 hours ago" */
export function formatTimeAgo(instant: string | number): string {
  return dayjs().diff(instant, 'minute') < 1 ? 'just now' : dayjs(instant).fromNow();
}

const NEAR_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** "tomorrow" or "in 2 days". It counts the phone's calendar days, not elapsed hours. */
export function formatRelativeDay(zonedTime: string, now: number): string {
  const day = dayjs(zonedTime).startOf('day');
  const today = dayjs(now).startOf('day');
  return NEAR_DAY_NAMES[day.diff(today, 'day')] ?? day.from(today);
}

/** Whether the phone's clock reads differently from `zonedTime` at that instant. */
export function isInOtherTimeZone(zonedTime: string): boolean {
  return dayjs(zonedTime).format('Z') !== zonedTime.slice(-6);
}

/** "6:30 am", followed by the zone when the phone's clock reads differently. */
export function formatShootTime(zonedTime: string, zoneAbbreviation: string): string {
  const time = formatTime(zonedTime);
  return isInOtherTimeZone(zonedTime) ? `${time} ${zoneAbbreviation}` : time;
}

/** "0:24" */
export function formatDuration(durationSec: number): string {
  return dayjs.utc(Math.round(durationSec) * 1000).format('m:ss');
}
