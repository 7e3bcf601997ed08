import { dirname } from 'node:path/posix';
import sharp from 'sharp';
import { processImage, storeImage } from '../../src/storage/image-processing.js';
import { createJpeg } from './media-files.js';
import { insertMedia } from './models.js';

export async function processSolidPhoto(background, size = { width: 90, height: 120 }) {
  return processImage(await createJpeg({ ...size, background }), 'file');
}

/** Inserts an approved photo's row and stores the files of `image`, a `processImage` result. */
export async function insertStoredPhoto(server, modelId, image, values = {}) {
  const { width, height, variantWidths } = image;
  const row = await insertMedia(server, modelId, { width, height, variantWidths, ...values });
  await storeImage(server.mediaStorage, dirname(row.storagePath), image);
  return row;
}

/** Returns the name of the strongest channel at the centre of an image. */
export async function getCenterColor(content) {
  const { data, info } = await sharp(content).raw().toBuffer({ resolveWithObject: true });
  const pixelIndex = Math.floor(info.height / 2) * info.width + Math.floor(info.width / 2);
  const channels = [...data.subarray(pixelIndex * info.channels).subarray(0, 3)];
  return ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
}
