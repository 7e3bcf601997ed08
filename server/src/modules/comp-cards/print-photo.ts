import sharp from 'sharp';
import type { Image } from '../../storage/file-urls.js';
import type { MediaStorage } from '../../storage/media-storage.js';
import { getResizeOptions, readPhoto } from '../models/photos.js';
import type { Frame } from './layout.js';

const PIXELS_PER_POINT = 240 / 72;
const JPEG_QUALITY = 80;
/** The frames total 355,000 square points, so a card's photos stay under 890 KB. */
const MAX_BYTES_PER_SQUARE_POINT = 2.5;
const DOWNSCALE_STEP = 0.8;

export interface PrintPhoto {
  frame: Frame;
  jpeg: Buffer;
}

/** Fits a photo to its frame, lowering the resolution until it meets its byte budget. */
export async function preparePrintPhoto(
  mediaStorage: MediaStorage,
  photo: Image,
  frame: Frame,
): Promise<PrintPhoto> {
  const minWidth = Math.max(frame.width, (frame.height * photo.width) / photo.height);
  const source = await readPhoto(mediaStorage, photo, minWidth * PIXELS_PER_POINT);
  const maxBytes = frame.width * frame.height * MAX_BYTES_PER_SQUARE_POINT;
  for (let scale = PIXELS_PER_POINT; ; scale *= DOWNSCALE_STEP) {
    const jpeg = await sharp(source)
      .resize(
        Math.round(frame.width * scale),
        Math.round(frame.height * scale),
        getResizeOptions(photo),
      )
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
    if (jpeg.length <= maxBytes) return { frame, jpeg };
  }
}
