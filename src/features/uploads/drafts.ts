import { randomUUID } from 'expo-crypto';
import type { DraftFiles } from '@/device/draft-files';
import type { FilePart } from '@/device/uploader';
import { MediaFileError, type PreparedMedia } from './prepare-media';

/** A photo or video that the server does not have yet. */
export interface Draft {
  /** Also the idempotency key. */
  id: string;
  /** The account that added it. No other account sees or sends it. */
  ownerId: string;
  modelId: string;
  kind: PreparedMedia['kind'];
  /** Why the last attempt failed. A refusal is not retried automatically. */
  failure?: { message: string; isRefusal: boolean };
}

type DraftIdentity = Pick<Draft, 'id' | 'kind'>;

/** The photo, or the video's poster. */
export function getImageFileName({ id }: DraftIdentity): string {
  return `${id}.jpg`;
}

function getVideoFileName({ id }: DraftIdentity): string {
  return `${id}.mp4`;
}

export function listDraftFileNames(draft: DraftIdentity): string[] {
  return [getImageFileName(draft), getVideoFileName(draft)];
}

export async function deleteDraftFiles(draftFiles: DraftFiles, draft: Draft): Promise<void> {
  for (const fileName of listDraftFileNames(draft)) await draftFiles.deleteFile(fileName);
}

/** Moves the prepared files into the drafts directory. */
export async function createDraft(
  draftFiles: DraftFiles,
  target: Pick<Draft, 'ownerId' | 'modelId'>,
  { kind, uri, posterUri }: PreparedMedia,
): Promise<Draft> {
  const draft = { ...target, id: randomUUID(), kind };
  const imageUri = kind === 'photo' ? uri : posterUri;
  try {
    if (imageUri) await draftFiles.saveFile(getImageFileName(draft), imageUri);
    if (kind === 'video') await draftFiles.saveFile(getVideoFileName(draft), uri);
  } catch {
    throw new MediaFileError(`This ${kind} couldn’t be saved. Free some space on your phone.`);
  }
  return draft;
}

export async function getFileParts(draftFiles: DraftFiles, draft: Draft): Promise<FilePart[]> {
  const imageUri = await draftFiles.findUri(getImageFileName(draft));
  if (draft.kind === 'photo' && imageUri) {
    return [{ field: 'file', uri: imageUri, mimeType: 'image/jpeg' }];
  }
  const videoUri = await draftFiles.findUri(getVideoFileName(draft));
  if (!videoUri) {
    throw new MediaFileError(`This ${draft.kind} is no longer on the phone. Add it again.`);
  }
  const video = { field: 'file', uri: videoUri, mimeType: 'video/mp4' };
  return imageUri ? [video, { field: 'poster', uri: imageUri, mimeType: 'image/jpeg' }] : [video];
}
