import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { getOnlyRow, getViolatedConstraint, type Executor } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { canManageModel, type Caller } from '../../http/caller.js';
import { ApiError, createNotFoundError, createUnauthorizedError } from '../../http/errors.js';
import { createFileSizeError, MAX_PHOTO_BYTES, type UploadedFile } from '../../http/uploads.js';
import { withOrphanCleanup } from '../../storage/orphan-cleanup.js';
import { models } from '../models/table.js';
import { getMediaDirectory, ingestMedia, type IngestedMedia, type MediaSource } from './ingest.js';
import { deleteOrphanedMediaJob } from './jobs.js';
import { toMedia } from './mapping.js';
import { lockPortfolio } from './portfolio.js';
import { MAX_MEDIA_COUNT, type Media, type UploadFields } from './schemas.js';
import { media, type MediaRow } from './table.js';

const UPLOADER_CONSTRAINT = 'media_uploaded_by_users_id_fk';

export interface MediaUpload extends UploadFields {
  file: UploadedFile;
  poster?: UploadedFile;
  idempotencyKey?: string;
}

function toMediaSource({ kind, file, poster }: MediaUpload): MediaSource {
  const [imageField, image] = kind === 'photo' ? ['file', file] : ['poster', poster];
  if (image && image.size > MAX_PHOTO_BYTES) throw createFileSizeError(imageField, MAX_PHOTO_BYTES);
  return kind === 'photo'
    ? { kind, image: file.path }
    : { kind, path: file.path, poster: poster?.path };
}

/** Returns the row of an earlier upload with the same key, or the `order` for a new row. */
async function inspectPortfolio(
  executor: Executor,
  { modelId, idempotencyKey }: MediaUpload,
): Promise<{ replayedRow?: MediaRow; nextOrder: number }> {
  const rows = await executor.select().from(media).where(eq(media.modelId, modelId));
  const replayedRow = rows.find((row) => row.idempotencyKey === idempotencyKey);
  if (!replayedRow && rows.length >= MAX_MEDIA_COUNT) {
    throw new ApiError(
      409,
      `A portfolio holds ${MAX_MEDIA_COUNT} photos and videos. Delete one to make room.`,
    );
  }
  return { replayedRow, nextOrder: Math.max(-1, ...rows.map((row) => row.order)) + 1 };
}

function insertMediaRow(
  caller: Caller,
  { database, clock }: Dependencies,
  upload: MediaUpload,
  ingested: IngestedMedia,
): Promise<MediaRow> {
  return database.transaction(async (transaction) => {
    await lockPortfolio(transaction, upload.modelId);
    const { replayedRow, nextOrder } = await inspectPortfolio(transaction, upload);
    if (replayedRow) return replayedRow;
    return transaction
      .insert(media)
      .values({
        ...ingested,
        modelId: upload.modelId,
        order: nextOrder,
        uploadedBy: caller.userId,
        idempotencyKey: upload.idempotencyKey,
        createdAt: clock.now(),
      })
      .returning()
      .then(getOnlyRow);
  });
}

/** Stores the files before the row, so that no row ever points at a missing file. */
async function storeUpload(
  caller: Caller,
  dependencies: Dependencies,
  upload: MediaUpload,
): Promise<MediaRow> {
  const { mediaStorage, eventPublisher } = dependencies;
  const source = toMediaSource(upload);
  const mediaId = randomUUID();
  const row = await withOrphanCleanup(dependencies, deleteOrphanedMediaJob, mediaId, async () => {
    const ingested = await ingestMedia(mediaStorage, source, mediaId);
    return insertMediaRow(caller, dependencies, upload, ingested);
  }).catch((error: unknown) => {
    // The account was deleted while its upload was in progress.
    throw getViolatedConstraint(error) === UPLOADER_CONSTRAINT ? createUnauthorizedError() : error;
  });
  const isReplay = row.id !== mediaId;
  if (isReplay) await mediaStorage.deleteDirectory(getMediaDirectory(mediaId));
  else eventPublisher.publish({ name: 'media:pending', mediaId: row.id, modelId: row.modelId });
  return row;
}

export async function uploadMedia(
  caller: Caller,
  dependencies: Dependencies,
  upload: MediaUpload,
): Promise<Media> {
  const { database } = dependencies;
  const [model] = await database
    .select({ published: models.published })
    .from(models)
    .where(eq(models.id, upload.modelId));
  if (!model || !canManageModel(caller, upload.modelId)) throw createNotFoundError('model');

  // This unlocked check saves processing a replay or an excess item; the insert repeats it.
  const { replayedRow } = await inspectPortfolio(database, upload);
  const row = replayedRow ?? (await storeUpload(caller, dependencies, upload));
  return toMedia(dependencies, row, model.published);
}
