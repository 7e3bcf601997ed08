import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { createFieldError } from '../http/errors.js';
import type { MediaStorage } from './media-storage.js';

const MAX_EDGE_PX = 2048;
const MAX_INPUT_PIXELS = 64_000_000;
const VARIANT_WIDTHS = [160, 540, 1080];
const JPEG_QUALITY = 80;
const WEBP_OPTIONS = { quality: 72, effort: 2 };
const THUMBHASH_EDGE_PX = 64;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

export const FULL_SIZE_IMAGE_NAME = 'full.jpg';

// Every input is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

// Bounds the decoded bitmaps in memory, and leaves two of libuv's four threads to serve files.
const limitConcurrency = pLimit(2);

export interface ImageProperties {
  width: number;
  height: number;
  variantWidths: number[];
  thumbHash: string;
}

export interface ProcessedImage extends ImageProperties {
  files: { name: string; content: Buffer }[];
}

export function getVariantName(width: number): string {
  return `w${width}.webp`;
}

async function validateImage(source: Buffer | string, field: string): Promise<void> {
  const metadata = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (metadata?.format === 'heif') {
    throw createFieldError(field, 'HEIC photos can’t be used. Export it as a JPEG and try again.');
  }
  if (!metadata || !ACCEPTED_FORMATS.includes(metadata.format)) {
    throw createFieldError(field, 'This file isn’t a JPEG, PNG or WebP photo.');
  }
  if (metadata.width * metadata.height > MAX_INPUT_PIXELS) {
    throw createFieldError(field, `This photo is over ${MAX_INPUT_PIXELS / 1e6} megapixels.`);
  }
}

async function computeThumbHash(image: Sharp): Promise<string> {
  const { data, info } = await image
    .resize(THUMBHASH_EDGE_PX, THUMBHASH_EDGE_PX, { fit: 'inside' })
    .ensureAlpha()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

async function convertImage(source: Buffer | string, field: string): Promise<ProcessedImage> {
  await validateImage(source, field);
  const { data, info } = await sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(MAX_EDGE_PX, MAX_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw createFieldError(field, 'This photo is damaged and can’t be opened.');
    });
  const { width, height, channels } = info;
  const openPixels = (): Sharp => sharp(data, { raw: { width, height, channels } });

  const variantWidths = [...new Set(VARIANT_WIDTHS.map((target) => Math.min(target, width)))];
  const fullSize = await openPixels().jpeg({ quality: JPEG_QUALITY }).toBuffer();
  const files = [{ name: FULL_SIZE_IMAGE_NAME, content: fullSize }];
  for (const variantWidth of variantWidths) {
    const content = await openPixels().resize(variantWidth).webp(WEBP_OPTIONS).toBuffer();
    files.push({ name: getVariantName(variantWidth), content });
  }
  return {
    width,
    height,
    variantWidths,
    files,
    thumbHash: await computeThumbHash(openPixels().raw()),
  };
}

/**
 * Orients an image, converts it to sRGB, drops its metadata and encodes every stored size.
 * `source` is a buffer or a file path; `field` names the request field in a refusal.
 */
export function processImage(source: Buffer | string, field: string): Promise<ProcessedImage> {
  return limitConcurrency(convertImage, source, field);
}

export async function storeImage(
  mediaStorage: MediaStorage,
  directory: string,
  image: ProcessedImage,
): Promise<void> {
  for (const { name, content } of image.files) {
    await mediaStorage.writeFile(`${directory}/${name}`, content);
  }
}
