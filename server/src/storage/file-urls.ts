import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { FULL_SIZE_IMAGE_NAME, getVariantName, type ImageProperties } from './image-processing.js';

const HOUR_SECONDS = 3600;
const SIGNATURE_LIFETIME_HOURS = 2;

type SigningDependencies = Pick<Dependencies, 'clock' | 'config'>;

export const imageSchema = z
  .object({
    url: z.string(),
    width: z.int(),
    height: z.int(),
    thumbHash: z.string().nullable(),
    variants: z.array(z.object({ width: z.int(), url: z.string() })),
  })
  .meta({ id: 'Image' });

export type Image = z.infer<typeof imageSchema>;

function computeSignature(secret: string, directory: string, expires: number): string {
  return createHmac('sha256', secret).update(`file:${directory}:${expires}`).digest('base64url');
}

/**
 * Returns the query string that grants access to a non-public `directory`. The expiry is rounded to
 * the hour so that repeated responses carry the same URLs.
 */
export function createSignedQuery(
  { clock, config }: SigningDependencies,
  directory: string,
): string {
  const currentHour = Math.floor(clock.now().getTime() / 1000 / HOUR_SECONDS);
  const expires = (currentHour + SIGNATURE_LIFETIME_HOURS) * HOUR_SECONDS;
  return `?expires=${expires}&signature=${computeSignature(config.jwtSecret, directory, expires)}`;
}

export function isSignatureValid(
  { clock, config }: SigningDependencies,
  directory: string,
  { expires, signature }: { expires?: number; signature?: string },
): boolean {
  if (!expires || !signature || expires * 1000 <= clock.now().getTime()) return false;
  const expected = Buffer.from(computeSignature(config.jwtSecret, directory, expires));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/** Describes the image stored in `directory`. `signedQuery` is empty for a public image. */
export function toImage(
  directory: string,
  image: Omit<ImageProperties, 'thumbHash'> & { thumbHash: string | null },
  signedQuery: string,
  fileName: string = FULL_SIZE_IMAGE_NAME,
): Image {
  return {
    url: `/files/${directory}/${fileName}${signedQuery}`,
    width: image.width,
    height: image.height,
    thumbHash: image.thumbHash,
    variants: image.variantWidths.map((width) => ({
      width,
      url: `/files/${directory}/${getVariantName(width)}${signedQuery}`,
    })),
  };
}
