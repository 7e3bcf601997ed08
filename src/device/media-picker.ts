const MAX_PHOTO_EDGE_PX = 2048;
export const JPEG_QUALITY = 0.8;

export interface PickedMedia {
  kind: 'photo' | 'video';
  uri: string;
  /** `null` for a photo, and for a video whose duration the picker could not read. */
  durationSec: number | null;
}

export interface MediaPicker {
  /** Opens the system picker. The result is empty when the user cancels. */
  pickMedia(options: { allowsVideos: boolean; selectionLimit: number }): Promise<PickedMedia[]>;
  /** Returns the URI of an upright JPEG copy within `MAX_PHOTO_EDGE_PX`. */
  resizePhoto(uri: string): Promise<string>;
  /** Returns the URI of a JPEG of the video's first frame. */
  createPoster(videoUri: string): Promise<string>;
}

/** Scales a size down to `MAX_PHOTO_EDGE_PX`; a smaller one is unchanged. */
export function fitPhotoSize(width: number, height: number): { width: number; height: number } {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  const scaleLength = (length: number): number => Math.max(1, Math.round(length * scale));
  return { width: scaleLength(width), height: scaleLength(height) };
}
