import { formatZonedTime } from '../../time/time-zones.js';
import { getReviewReasons } from './rules.js';
import type { CheckInSummary } from './schemas.js';
import type { CheckInRow } from './table.js';

/** `timeZone` is the booking's. */
export function toCheckInSummary(row: CheckInRow, timeZone: string): CheckInSummary {
  return {
    id: row.id,
    at: row.at.toISOString(),
    localTime: formatZonedTime(row.at, timeZone),
    distanceM: row.distanceM,
    flag: row.flag,
    reviewStatus: row.reviewStatus,
    reviewReasons: getReviewReasons(row),
  };
}
