import type { ResizeOptions } from 'sharp';
import { brandColors } from '../../brand.js';
import type { Image } from '../../storage/file-urls.js';
import type { MediaStorage } from '../../storage/media-storage.js';
import type { Media } from '../media/schemas.js';
import type { Model } from './schemas.js';

const LANDSCAPE_MIN_ASPECT_RATIO = 1.05;

export function isLandscape({ width, height }: Image): boolean {
  return width / height > LANDSCAPE_MIN_ASPECT_RATIO;
}

/** A portrait is cropped from the top. A landscape stays whole, as a crop can exclude the model. */
export function getResizeOptions(photo: Image): ResizeOptions {
  return isLandscape(photo)
    ? { fit: 'contain', background: brandColors.surface }
    : { position: 'top' };
}

/** The photos for portrait frames, cover first. Landscape photos after the first are omitted. */
export function listFeaturedPhotos(model: Model): Media[] {
  const isCover = (photo: Media): boolean => photo.url === model.cover?.url;
  const photos = model.media.filter((item) => item.kind === 'photo');
  return [...photos.filter(isCover), ...photos.filter((photo) => !isCover(photo))].filter(
    (photo, index) => index === 0 || !isLandscape(photo),
  );
}

/** Reads the smallest stored size of a public photo that is at least `minWidth` pixels wide. */
export function readPhoto(
  mediaStorage: MediaStorage,
  photo: Image,
  minWidth: number,
): Promise<Buffer> {
  const { url } = photo.variants.find((variant) => variant.width >= minWidth) ?? photo;
  return mediaStorage.readFile(url.replace('/files/', ''));
}
