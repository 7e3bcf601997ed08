import type { Image } from '../../storage/file-urls.js';
import type { MediaStorage } from '../../storage/media-storage.js';
import type { Media } from '../media/schemas.js';
import type { Model } from './schemas.js';

/** The portfolio's photos, cover first. */
export function listPhotos(model: Model): Media[] {
  const isCover = (photo: Media): boolean => photo.url === model.cover?.url;
  const photos = model.media.filter((item) => item.kind === 'photo');
  return [...photos.filter(isCover), ...photos.filter((photo) => !isCover(photo))];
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
