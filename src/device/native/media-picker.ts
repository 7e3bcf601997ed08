import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { fitPhotoSize, JPEG_QUALITY, type MediaPicker, type PickedMedia } from '../media-picker';

const VIDEO_LOAD_TIMEOUT_MS = 10_000;

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

function toPickedMedia({ type, mimeType, uri, duration }: ImagePickerAsset): PickedMedia {
  // Some Android providers report no `type`.
  const isVideo = type === 'video' || Boolean(mimeType?.startsWith('video/'));
  return {
    kind: isVideo ? 'video' : 'photo',
    uri,
    durationSec: isVideo && duration ? duration / 1000 : null,
  };
}

/** Measures the decoded image, because a picker's width and height may ignore the orientation. */
async function saveResizedJpeg(source: ImageSource): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  const nativeObjects: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const resized = await context
      .resize(fitPhotoSize(original.width, original.height))
      .renderAsync();
    nativeObjects.push(resized);
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    // Garbage collection would free these full-size bitmaps too late for a batch of photos.
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

/** iOS returns no thumbnail until the player has its item. */
function waitUntilReady(player: VideoPlayer): Promise<void> {
  if (player.status === 'readyToPlay') return Promise.resolve();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The video did not load within ${VIDEO_LOAD_TIMEOUT_MS} ms`)),
      VIDEO_LOAD_TIMEOUT_MS,
    );
    player.addListener('statusChange', ({ status, error }) => {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timer);
      if (status === 'error') reject(new Error(`The video did not load: ${error?.message}`));
      else resolve();
    });
  });
}

export const nativeMediaPicker: MediaPicker = {
  // The system picker needs no permission.
  async pickMedia({ allowsVideos, selectionLimit }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: allowsVideos ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    });
    return assets?.map(toPickedMedia) ?? [];
  },

  resizePhoto: saveResizedJpeg,

  async createPoster(videoUri) {
    const player = createVideoPlayer(videoUri);
    try {
      await waitUntilReady(player);
      const [thumbnail] = await player.generateThumbnailsAsync([0]);
      if (!thumbnail) throw new Error('generateThumbnailsAsync returned no thumbnail');
      return await saveResizedJpeg(thumbnail).finally(() => thumbnail.release());
    } finally {
      player.release();
    }
  },
};
