import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

export const ARTWORK_DIRECTORY = fileURLToPath(new URL('../artwork', import.meta.url));

const PICTURE_PATTERN = /\.(svg|jpe?g|png|webp)$/i;
const RASTER_EDGE_PX = 1440;

/** Uploads never accept SVG, so an illustration is rasterised first. */
function readPicture(path: string): Promise<Buffer> {
  if (!path.toLowerCase().endsWith('.svg')) return readFile(path);
  return sharp(path)
    .resize(RASTER_EDGE_PX, RASTER_EDGE_PX, { fit: 'inside' })
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
}

/** Lists the pictures of `directoryName` in `SEED_MEDIA_DIRECTORY` or the artwork, by file name. */
async function listPicturePaths(directoryName: string): Promise<string[]> {
  const directory = join(process.env.SEED_MEDIA_DIRECTORY || ARTWORK_DIRECTORY, directoryName);
  const fileNames = (await readdir(directory)).filter((name) => PICTURE_PATTERN.test(name));
  if (fileNames.length === 0) throw new Error(`Seed directory "${directory}" has no pictures`);
  return fileNames.sort().map((name) => join(directory, name));
}

/** Returns every picture of `directoryName` in a format that `processImage` accepts. */
export async function readSeedPictures(directoryName: string): Promise<Buffer[]> {
  return Promise.all((await listPicturePaths(directoryName)).map(readPicture));
}

/** Returns one picture of `directoryName`. `index` wraps around, as directories differ in size. */
export async function readSeedPicture(directoryName: string, index: number): Promise<Buffer> {
  const paths = await listPicturePaths(directoryName);
  return readPicture(paths[index % paths.length] as string);
}
