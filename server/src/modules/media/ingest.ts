import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { FULL_SIZE_IMAGE_NAME, processImage, storeImage } from '../../storage/image-processing.js';
import type { MediaStorage } from '../../storage/media-storage.js';
import { withTemporaryDirectory } from '../../storage/temporary-directory.js';
import { processVideo } from '../../storage/video-processing.js';
import type { MediaRow } from './table.js';

const VIDEO_NAME = 'video.mp4';

/** An image is a buffer or a file path. */
export type MediaSource =
  | { kind: 'photo'; image: Buffer | string }
  | { kind: 'video'; path: string; poster?: Buffer | string };

type FileColumns = Pick<
  MediaRow,
  'storagePath' | 'width' | 'height' | 'durationSec' | 'variantWidths' | 'thumbHash'
>;

export type IngestedMedia = FileColumns & Pick<MediaRow, 'id' | 'kind'>;

export function getMediaDirectory(mediaId: string): string {
  return `media/${mediaId}`;
}

async function storePhoto(
  mediaStorage: MediaStorage,
  directory: string,
  source: Buffer | string,
): Promise<FileColumns> {
  const image = await processImage(source, 'file');
  await storeImage(mediaStorage, directory, image);
  return {
    storagePath: `${directory}/${FULL_SIZE_IMAGE_NAME}`,
    width: image.width,
    height: image.height,
    durationSec: null,
    variantWidths: image.variantWidths,
    thumbHash: image.thumbHash,
  };
}

function storeVideo(
  mediaStorage: MediaStorage,
  directory: string,
  source: { path: string; poster?: Buffer | string },
): Promise<FileColumns> {
  return withTemporaryDirectory(async (temporaryDirectory) => {
    const outputPath = join(temporaryDirectory, VIDEO_NAME);
    const video = await processVideo(source.path, outputPath, 'file');
    const poster = source.poster ? await processImage(source.poster, 'poster') : undefined;
    const storagePath = `${directory}/${VIDEO_NAME}`;
    await mediaStorage.importFile(storagePath, outputPath);
    if (poster) await storeImage(mediaStorage, directory, poster);
    return {
      ...video,
      storagePath,
      variantWidths: poster?.variantWidths ?? [],
      thumbHash: poster?.thumbHash ?? null,
    };
  });
}

/**
 * Validates, processes and stores a photo or video under `id`, and returns the values for its row.
 * A failure can leave files behind; `withOrphanCleanup` removes them.
 */
export async function ingestMedia(
  mediaStorage: MediaStorage,
  source: MediaSource,
  id: string = randomUUID(),
): Promise<IngestedMedia> {
  const directory = getMediaDirectory(id);
  const columns =
    source.kind === 'photo'
      ? await storePhoto(mediaStorage, directory, source.image)
      : await storeVideo(mediaStorage, directory, source);
  return { ...columns, id, kind: source.kind };
}
