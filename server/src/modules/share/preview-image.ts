import sharp, { type OverlayOptions } from 'sharp';
import { brandColors, logoMark } from '../../brand.js';
import type { Image } from '../../storage/file-urls.js';
import type { MediaStorage } from '../../storage/media-storage.js';
import { FONT_FILES } from '../fonts/font-files.js';
import { openFont } from '../fonts/open-font.js';
import { getResizeOptions, readPhoto } from '../models/photos.js';

export const PREVIEW_SIZE = { width: 1200, height: 630 };

const TILE = { width: 354, height: 472, top: 44, gap: 20, radius: 20 };
const MAX_TILE_COUNT = 3;
const JPEG_QUALITY = 80;
/** The logo mark and wordmark together, in the logo mark's units. */
const LOGO = { width: 288, height: 80, wordmarkLeft: 82, wordmarkBaseline: 68, fontSize: 68 };

/** Draws the wordmark as outlines, so that rendering needs no system font. */
function renderWordmark(): string {
  const font = openFont(FONT_FILES['serif.ttf']);
  const scale = LOGO.fontSize / font.unitsPerEm;
  let x = LOGO.wordmarkLeft;
  return font
    .glyphsForString('Chhavi')
    .map((glyph) => {
      const path = glyph.path.transform(scale, 0, 0, -scale, x, LOGO.wordmarkBaseline);
      x += glyph.advanceWidth * scale;
      return path.toSVG();
    })
    .join('');
}

function createLogoLayer(scale: number, centerY: number): OverlayOptions {
  const width = Math.round(LOGO.width * scale);
  const height = Math.round(LOGO.height * scale);
  const svg = `<svg width="${width}" height="${height}" viewBox="0 0 ${LOGO.width} ${LOGO.height}">
    <path d="${logoMark.archPath}" fill="none" stroke="${brandColors.accent}" stroke-width="4" stroke-linejoin="round"/>
    <path d="${logoMark.figurePath}" fill="${brandColors.accent}"/>
    <path d="${renderWordmark()}" fill="${brandColors.textPrimary}"/>
  </svg>`;
  return {
    input: Buffer.from(svg),
    left: Math.round((PREVIEW_SIZE.width - width) / 2),
    top: Math.round(centerY - height / 2),
  };
}

async function createTileLayer(
  mediaStorage: MediaStorage,
  photo: Image,
  left: number,
): Promise<OverlayOptions> {
  const { width, height, top, radius } = TILE;
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}"/></svg>`;
  const { data, info } = await sharp(await readPhoto(mediaStorage, photo, width))
    .resize(width, height, getResizeOptions(photo))
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { input: data, raw: { width, height, channels: info.channels }, left, top };
}

function createTileLayers(mediaStorage: MediaStorage, photos: Image[]): Promise<OverlayOptions[]> {
  const tileStride = TILE.width + TILE.gap;
  const rowLeft = (PREVIEW_SIZE.width - photos.length * tileStride + TILE.gap) / 2;
  // A chat's small preview is the centre square, so the first of three photos takes the middle.
  const columnIndexes = photos.length === MAX_TILE_COUNT ? [1, 0, 2] : [0, 1];
  return Promise.all(
    photos.map((photo, index) =>
      createTileLayer(mediaStorage, photo, rowLeft + (columnIndexes[index] ?? 0) * tileStride),
    ),
  );
}

/** Renders the Open Graph image: up to three photos above the logo, as a JPEG. */
export async function renderPreviewImage(
  mediaStorage: MediaStorage,
  photos: Image[],
): Promise<Buffer> {
  const tiles = await createTileLayers(mediaStorage, photos.slice(0, MAX_TILE_COUNT));
  const logo =
    tiles.length > 0
      ? createLogoLayer(0.65, (TILE.top + TILE.height + PREVIEW_SIZE.height) / 2)
      : createLogoLayer(1.75, PREVIEW_SIZE.height / 2);
  return sharp({ create: { ...PREVIEW_SIZE, channels: 3, background: brandColors.canvas } })
    .composite([...tiles, logo])
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
