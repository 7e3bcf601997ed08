import {
  fitPhotoSize,
  JPEG_QUALITY,
  type MediaPicker,
  type PickedMedia,
} from '@/device/media-picker';
import { readBlob } from './blobs';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), { src: uri, muted: true });
    video.addEventListener('loadeddata', () => {
      video.currentTime = 0.01;
    });
    video.addEventListener('seeked', () => resolve(video));
    video.addEventListener('error', () => reject(new Error(`Cannot decode the video at ${uri}`)));
  });
}

async function toPickedMedia(file: File): Promise<PickedMedia> {
  const uri = URL.createObjectURL(file);
  if (!file.type.startsWith('video/')) return { kind: 'photo', uri, durationSec: null };
  const video = await loadVideo(uri).catch(() => null);
  return { kind: 'video', uri, durationSec: video?.duration ?? null };
}

async function saveResizedJpeg(source: ImageBitmapSource): Promise<string> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = fitPhotoSize(bitmap.width, bitmap.height);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
  );
}

export const browserMediaPicker: MediaPicker = {
  async pickMedia({ allowsVideos, selectionLimit }) {
    const files = await chooseFiles(
      allowsVideos ? 'image/*,video/*' : 'image/*',
      selectionLimit > 1,
    );
    return Promise.all(files.map(toPickedMedia));
  },
  resizePhoto: async (uri) => saveResizedJpeg(await readBlob(uri)),
  createPoster: async (videoUri) => saveResizedJpeg(await loadVideo(videoUri)),
};
