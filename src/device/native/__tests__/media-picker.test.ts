import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { nativeMediaPicker } from '../media-picker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const PICK_OPTIONS = { allowsVideos: true, selectionLimit: 5 };

function mockManipulator(size = { width: 4000, height: 3000 }) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///saved.jpg' })),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

function mockLoadingPlayer() {
  const player = {
    status: 'loading',
    addListener: (_name, listener) => (player.emitStatus = listener),
    generateThumbnailsAsync: jest.fn(async () => [{ release: jest.fn() }]),
    release: jest.fn(),
  };
  createVideoPlayer.mockReturnValue(player);
  return player;
}

describe('pickMedia', () => {
  test('converts a video’s duration from milliseconds', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ type: 'video', uri: 'file:///a.mov', duration: 12_500 }],
    });

    expect(await nativeMediaPicker.pickMedia(PICK_OPTIONS)).toEqual([
      { kind: 'video', uri: 'file:///a.mov', durationSec: 12.5 },
    ]);
  });

  test('returns nothing when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeMediaPicker.pickMedia(PICK_OPTIONS)).toEqual([]);
  });
});

describe('resizePhoto', () => {
  test.each([
    [4000, 3000, 2048, 1536],
    [3000, 4000, 1536, 2048],
    [800, 600, 800, 600],
  ])('resizes %i × %i px to %i × %i px', async (width, height, expectedWidth, expectedHeight) => {
    const { context } = mockManipulator({ width, height });

    await nativeMediaPicker.resizePhoto('file:///a.heic');

    expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth, height: expectedHeight });
  });

  test('saves a JPEG at quality 0.8', async () => {
    const { image } = mockManipulator();

    await nativeMediaPicker.resizePhoto('file:///a.heic');

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });
});

describe('createPoster', () => {
  test('asks for a thumbnail only once the player is ready', async () => {
    mockManipulator();
    const player = mockLoadingPlayer();
    const poster = nativeMediaPicker.createPoster('file:///a.mov');
    await new Promise(setImmediate);
    expect(player.generateThumbnailsAsync).not.toHaveBeenCalled();

    player.emitStatus({ status: 'readyToPlay' });

    expect(await poster).toBe('file:///saved.jpg');
  });

  test('releases the player when the video does not load', async () => {
    const player = mockLoadingPlayer();
    const poster = nativeMediaPicker.createPoster('file:///a.mov');

    player.emitStatus({ status: 'error', error: { message: 'Unsupported' } });

    await expect(poster).rejects.toThrow('Unsupported');
    expect(player.release).toHaveBeenCalled();
  });
});
