import { basename, dirname } from 'node:path/posix';
import type { Dependencies } from '../../dependencies.js';
import { createSignedQuery, toImage, type Image } from '../../storage/file-urls.js';
import type { Media } from './schemas.js';
import { media, type MediaRow } from './table.js';

/** The columns that `toMediaImage` reads. */
export const mediaImageColumns = {
  storagePath: media.storagePath,
  width: media.width,
  height: media.height,
  variantWidths: media.variantWidths,
  thumbHash: media.thumbHash,
};

/** The columns that `toMedia` reads. */
export const mediaColumns = {
  ...mediaImageColumns,
  id: media.id,
  modelId: media.modelId,
  kind: media.kind,
  durationSec: media.durationSec,
  order: media.order,
  status: media.status,
  createdAt: media.createdAt,
};

export type MediaImageRow = Pick<MediaRow, keyof typeof mediaImageColumns>;

/** `createdAt` is a string in a row that was selected as JSON. */
export interface MediaItemRow extends Omit<Pick<MediaRow, keyof typeof mediaColumns>, 'createdAt'> {
  createdAt: Date | string;
}

/** URLs of media that is not public are signed, so check the caller's access first. */
export function toMediaImage(
  dependencies: Dependencies,
  row: MediaImageRow,
  isPublic: boolean,
): Image {
  const directory = dirname(row.storagePath);
  const signedQuery = isPublic ? '' : createSignedQuery(dependencies, directory);
  return toImage(directory, row, signedQuery, basename(row.storagePath));
}

export function toMedia(
  dependencies: Dependencies,
  row: MediaItemRow,
  isModelPublished: boolean,
): Media {
  const image = toMediaImage(dependencies, row, isModelPublished && row.status === 'approved');
  // The spread comes last: V8 is many times slower at adding properties after one.
  return {
    id: row.id,
    modelId: row.modelId,
    kind: row.kind,
    durationSec: row.durationSec,
    order: row.order,
    status: row.status,
    createdAt: new Date(row.createdAt).toISOString(),
    ...image,
  };
}
