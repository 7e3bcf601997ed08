import { createFakeDevice } from '@test/fakes/device';
import { buildPickedPhoto, buildPickedVideo } from '@test/fakes/media-picker';
import openApiDocument from '../../../../server/openapi.json';
import { prepareMedia, UPLOAD_LIMITS } from '../prepare-media';

let device;

beforeEach(() => {
  device = createFakeDevice();
});

test('the limits are those of the API contract', () => {
  expect(UPLOAD_LIMITS).toEqual(openApiDocument.components.schemas.MediaUpload['x-limits']);
});

test('a photo’s size is measured after resizing', async () => {
  device.draftFiles.getSize.mockImplementation(async (uri) =>
    uri.endsWith('-resized') ? 900_000 : 40_000_000,
  );

  const { uri } = await prepareMedia(device, buildPickedPhoto());

  expect(uri).toBe('file:///cache/photo-resized');
});

test.each([
  [buildPickedPhoto(), UPLOAD_LIMITS.maxPhotoBytes, 'This photo is 11 MB. The limit is 10 MB.'],
  [buildPickedVideo(), UPLOAD_LIMITS.maxVideoBytes, 'This video is 101 MB. The limit is 100 MB.'],
])('a $kind one byte over its limit is refused', async (picked, maxBytes, message) => {
  device.draftFiles.getSize.mockResolvedValue(maxBytes + 1);

  await expect(prepareMedia(device, picked)).rejects.toThrow(message);
});

test('an unreadable photo is refused with advice to save it as a JPEG', async () => {
  device.mediaPicker.resizePhoto.mockRejectedValue(new Error('Cannot decode'));

  await expect(prepareMedia(device, buildPickedPhoto())).rejects.toThrow('Save it as a JPEG');
});

test('a video trimmed to a minute is accepted with its poster', async () => {
  const { posterUri } = await prepareMedia(device, buildPickedVideo(60.03));

  expect(posterUri).toBe('file:///cache/video-poster');
});

test('a 61-second video is refused', async () => {
  await expect(prepareMedia(device, buildPickedVideo(61))).rejects.toThrow('61 seconds long');
});

test('a video whose poster fails is still accepted', async () => {
  device.mediaPicker.createPoster.mockRejectedValue(new Error('No thumbnail'));

  expect(await prepareMedia(device, buildPickedVideo())).toMatchObject({ posterUri: null });
});
