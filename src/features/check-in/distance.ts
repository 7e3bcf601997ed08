import type { Coordinates } from '@/device/location';

const EARTH_RADIUS_M = 6_371_008.8;

export const SITE_RADIUS_M = 300;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle (haversine) distance in whole metres, as the server computes it. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine))));
}

export function isOnSite(distanceM: number): boolean {
  return distanceM <= SITE_RADIUS_M;
}

/** Returns the approximate direction, in radians clockwise from north. */
export function getBearing(from: Coordinates, to: Coordinates): number {
  return Math.atan2((to.lng - from.lng) * Math.cos(toRadians(from.lat)), to.lat - from.lat);
}

/** "100 m", "1.4 km" or "1,150 km" */
export function formatDistance(distanceM: number): string {
  const metres = Math.round(distanceM);
  if (metres < 1000) return `${metres} m`;
  const maximumFractionDigits = metres < 10_000 ? 1 : 0;
  return `${(metres / 1000).toLocaleString('en-IN', { maximumFractionDigits })} km`;
}
