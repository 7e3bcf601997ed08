import { basename, dirname } from 'node:path/posix';
import type { Dependencies } from '../../dependencies.js';
import { createSignedQuery, toImage, type Image } from '../../storage/file-urls.js';
import type { Media } from './schemas.js';
import type { MediaRow } from './table.js';

export type MediaImageRow = Pick<
  MediaRow,
  'storagePath' | 'width' | 'height' | 'variantWidths' | 'thumbHash'
>;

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
  row: MediaRow,
  isModelPublished: boolean,
): Media {
  return {
    ...toMediaImage(dependencies, row, isModelPublished && row.status === 'approved'),
    id: row.id,
    modelId: row.modelId,
    kind: row.kind,
    durationSec: row.durationSec,
    order: row.order,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
  };
}
