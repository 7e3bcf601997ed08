import { MINUTE_MS } from '../../time/durations.js';
import type { CheckInFlag, ReviewReason } from './schemas.js';

const EARTH_RADIUS_M = 6_371_008.8;

const SITE_RADIUS_M = 300;
export const WINDOW_LEAD_MS = 60 * MINUTE_MS;
const MAX_DELIVERY_DELAY_MS = 15 * MINUTE_MS;
/** How far a device's clock may run ahead of the server's before `at` counts as the future. */
export const MAX_CLOCK_SKEW_MS = MINUTE_MS / 2;

interface Coordinates {
  lat: number;
  lng: number;
}

interface ReviewInput {
  flag: CheckInFlag;
  mocked: boolean;
  at: Date;
  receivedAt: Date;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle (haversine) distance in whole metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding can push antipodal points past 1, where `asin` is NaN.
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine))));
}

export function getFlag(distanceM: number | null): CheckInFlag {
  if (distanceM === null) return 'no_location';
  return distanceM <= SITE_RADIUS_M ? 'ok' : 'far';
}

/** A check-in with no review reason is accepted automatically. */
export function getReviewReasons({ flag, mocked, at, receivedAt }: ReviewInput): ReviewReason[] {
  const reasons: ReviewReason[] = [];
  if (flag !== 'ok') reasons.push(flag);
  if (mocked) reasons.push('mocked');
  if (receivedAt.getTime() - at.getTime() > MAX_DELIVERY_DELAY_MS) reasons.push('delayed');
  return reasons;
}
