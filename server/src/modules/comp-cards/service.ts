import type { Dependencies } from '../../dependencies.js';
import { listFeaturedPhotos } from '../models/photos.js';
import { getModel } from '../models/read-service.js';
import { renderCompCard } from './document.js';
import { COVER_FRAME, getBackFrames, MAX_BACK_PHOTO_COUNT } from './layout.js';
import { preparePrintPhoto, type PrintPhoto } from './print-photo.js';

interface CompCard {
  fileName: string;
  pdf: Buffer;
}

function createFileName(displayName: string): string {
  const words = displayName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words, 'comp', 'card'].join('-')}.pdf`;
}

/** A card is passed on to clients, so it holds only what a visitor sees, whoever requests it. */
export async function createCompCard(
  dependencies: Dependencies,
  modelId: string,
): Promise<CompCard> {
  const model = await getModel(null, dependencies, modelId);
  const photos = listFeaturedPhotos(model);
  const backPhotoCount = Math.min(photos.slice(1).length, MAX_BACK_PHOTO_COUNT);

  // One photo at a time bounds the memory and threads that a request takes.
  const printPhotos: PrintPhoto[] = [];
  for (const [index, frame] of [COVER_FRAME, ...getBackFrames(backPhotoCount)].entries()) {
    const photo = photos[index];
    if (photo) printPhotos.push(await preparePrintPhoto(dependencies.mediaStorage, photo, frame));
  }

  const [cover, ...backPhotos] = printPhotos;
  const pdf = await renderCompCard({ model, cover, backPhotos, agency: dependencies.config });
  return { fileName: createFileName(model.displayName), pdf };
}
