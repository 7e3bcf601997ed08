import { DATE_FORMAT, getToday, parseWallClock } from './dates';

/** A month is written `2027-02`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return parseWallClock(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

export function getLastDate(month: string): string {
  return parseWallClock(`${month}-01`).endOf('month').format(DATE_FORMAT);
}

/** "February", or "Feb 2028" outside the current year. */
export function formatMonth(month: string): string {
  const isCurrentYear = month.slice(0, 4) === getToday().slice(0, 4);
  return parseWallClock(`${month}-01`).format(isCurrentYear ? 'MMMM' : 'MMM YYYY');
}
