import type { DeviceServices } from '@/device/device-services';
import type { PickedMedia } from '@/device/media-picker';
import { getErrorMessage } from '@/services/api/errors';

const MEGABYTE = 1024 * 1024;
// A recording trimmed to 60 s ends on a frame boundary, slightly later.
const DURATION_TOLERANCE_SEC = 0.5;

export const UPLOAD_LIMITS = {
  maxPhotoBytes: 10 * MEGABYTE,
  maxVideoBytes: 100 * MEGABYTE,
  maxVideoDurationSec: 60,
  maxMediaCount: 60,
};

type MediaDevice = Pick<DeviceServices, 'mediaPicker' | 'draftFiles'>;

/** A file that the device refuses or cannot read. `message` is worded for users. */
export class MediaFileError extends Error {}

export interface PreparedMedia {
  kind: PickedMedia['kind'];
  uri: string;
  posterUri: string | null;
}

/** Like `getErrorMessage`, but also returns the message of a `MediaFileError`. */
export function getUploadErrorMessage(error: unknown): string {
  return error instanceof MediaFileError ? error.message : getErrorMessage(error);
}

async function validateSize(
  { draftFiles }: MediaDevice,
  { kind, uri }: Pick<PickedMedia, 'kind' | 'uri'>,
  maxBytes: number,
): Promise<void> {
  const size = await draftFiles.getSize(uri);
  if (size <= maxBytes) return;
  throw new MediaFileError(
    `This ${kind} is ${Math.ceil(size / MEGABYTE)} MB. The limit is ${maxBytes / MEGABYTE} MB.`,
  );
}

/** Opens the system picker. The result is empty when the user cancels. */
export function pickMedia(
  { mediaPicker }: MediaDevice,
  options: { allowsVideos: boolean; selectionLimit: number },
): Promise<PickedMedia[]> {
  return mediaPicker.pickMedia(options).catch(() => {
    throw new MediaFileError(
      'We couldn’t open what you chose. If it’s stored in the cloud, check your connection.',
    );
  });
}

/** Returns the URI of a resized JPEG that is within the size limit. */
export async function preparePhoto(device: MediaDevice, sourceUri: string): Promise<string> {
  const uri = await device.mediaPicker.resizePhoto(sourceUri).catch(() => {
    throw new MediaFileError('This photo can’t be opened. Save it as a JPEG and try again.');
  });
  await validateSize(device, { kind: 'photo', uri }, UPLOAD_LIMITS.maxPhotoBytes);
  return uri;
}

async function prepareVideo(device: MediaDevice, video: PickedMedia): Promise<PreparedMedia> {
  const { maxVideoDurationSec, maxVideoBytes } = UPLOAD_LIMITS;
  const durationSec = video.durationSec ?? 0;
  if (durationSec > maxVideoDurationSec + DURATION_TOLERANCE_SEC) {
    throw new MediaFileError(
      `This video is ${Math.round(durationSec)} seconds long. Trim it to ${maxVideoDurationSec} seconds or less.`,
    );
  }
  await validateSize(device, video, maxVideoBytes);
  // The poster is optional, and the server decides whether the video itself is usable.
  const posterUri = await device.mediaPicker.createPoster(video.uri).catch(() => null);
  return { kind: 'video', uri: video.uri, posterUri };
}

export async function prepareMedia(
  device: MediaDevice,
  picked: PickedMedia,
): Promise<PreparedMedia> {
  if (picked.kind === 'video') return prepareVideo(device, picked);
  return { kind: 'photo', uri: await preparePhoto(device, picked.uri), posterUri: null };
}
