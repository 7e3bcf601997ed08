import * as z from 'zod';
import type { Coordinates } from '@/device/location';

const MAX_TEXT_LENGTH = 2000;
// Six decimals locate a point to about 10 cm.
const DECIMAL_COUNT = 6;
const POLAR_CIRCLE_LATITUDE = 66.56;

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
const PAIR = String.raw`${DECIMAL},[\s+]*${DECIMAL}`;
const SEXAGESIMAL = String.raw`([0-5]?\d(?:\.\d+)?)`;
const ANGLE = String.raw`(\d{1,3}(?:\.\d+)?)\s*°?\s*(?:${SEXAGESIMAL}['′’]\s*)?(?:${SEXAGESIMAL}["″”]\s*)?`;

// Whole degrees are up to 110 km apart, so a number without decimals was cut short or mistyped.
const TYPED_PAIR_PATTERN = new RegExp(String.raw`^\(?${DECIMAL}°?[\s,]+${DECIMAL}°?\)?$`);
const COMPASS_PAIR_PATTERN = new RegExp(String.raw`^${ANGLE}([NS])[\s,]*${ANGLE}([EW])$`, 'i');
const SHORT_LINK_PATTERN = /goo\.gl\/|share\.google\/|maps\.apple\/p\/|osm\.org\/go\//i;

/** A link can hold both its pin and the centre of its view, so the pin's forms come first. */
const LINK_PATTERNS = [
  `.*!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `/(?:place|search)/${PAIR}`,
  `(?:[?&]ll=|^geo:)${PAIR}`,
  // In directions, the centre of the view is midway along the route.
  `^(?![^]*/dir/)[^]*/@${PAIR}`,
  String.raw`#map=\d+/${DECIMAL}/${DECIMAL}`,
].map((source) => new RegExp(source));

/** `parts` holds degrees, minutes, seconds and the compass letter. */
function toDecimalDegrees(parts: (string | undefined)[]): number {
  const [degrees, minutes = 0, seconds = 0, direction = ''] = parts;
  const angle = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SW]/i.test(direction) ? -angle : angle;
}

function normalizeText(text: string): string {
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/%2C/gi, ',')
    .replace(/%20/g, ' ')
    .replace(/[−–]/g, '-')
    .trim();
}

/** Returns the pair of angles in `rawText`, without checking their range. */
function findCoordinates(rawText: string): Coordinates | null {
  const text = normalizeText(rawText);
  const compassMatch = COMPASS_PAIR_PATTERN.exec(text);
  if (compassMatch) {
    return {
      lat: toDecimalDegrees(compassMatch.slice(1, 5)),
      lng: toDecimalDegrees(compassMatch.slice(5, 9)),
    };
  }
  const match = [TYPED_PAIR_PATTERN, ...LINK_PATTERNS]
    .map((pattern) => pattern.exec(text))
    .find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

function isInRange({ lat, lng }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

export function swapCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: lng, lng: lat };
}

/**
 * Whether the point is inside a polar circle and would be outside with `lat` and `lng` swapped.
 * India lies east of 68° E, so this covers all of it. It is also true of real locations such as
 * Tromsø, so it must not fail validation.
 */
export function isProbablySwapped({ lat, lng }: Coordinates): boolean {
  return Math.abs(lat) > POLAR_CIRCLE_LATITUDE && Math.abs(lng) < POLAR_CIRCLE_LATITUDE;
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(DECIMAL_COUNT));
}

/** Reads decimal or compass coordinates, or those inside a map link. Makes no request. */
export function parseCoordinates(text: string): Coordinates | null {
  const coordinates = findCoordinates(text);
  if (!coordinates || !isInRange(coordinates)) return null;
  return { lat: roundDegrees(coordinates.lat), lng: roundDegrees(coordinates.lng) };
}

/** Keeps at least one decimal, which `parseCoordinates` requires. */
function formatDegrees(degrees: number): string {
  return degrees.toFixed(DECIMAL_COUNT).replace(/(\.\d+?)0+$/, '$1');
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lng)}`;
}

function describeInvalidText(text: string): string {
  const coordinates = findCoordinates(text);
  if (coordinates && isInRange(swapCoordinates(coordinates))) {
    return `Latitude comes first. Did you mean ${formatCoordinates(swapCoordinates(coordinates))}?`;
  }
  if (SHORT_LINK_PATTERN.test(text)) {
    return 'A short link has no coordinates in it. In Maps, hold the spot and copy its numbers';
  }
  return /https?:/i.test(text)
    ? 'This link has no coordinates in it. In Maps, hold the spot and copy its numbers'
    : 'Paste coordinates like 26.9124, 75.7873, or a map link';
}

export const coordinatesSchema = z.string().transform((text, context) => {
  const coordinates = parseCoordinates(text);
  if (coordinates) return coordinates;
  context.addIssue({ code: 'custom', message: describeInvalidText(text) });
  return z.NEVER;
});
