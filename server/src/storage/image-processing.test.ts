import sharp from 'sharp';
import { thumbHashToApproximateAspectRatio } from 'thumbhash';
import { describe, expect, test } from 'vitest';
import { createJpeg, createPicture } from '../../test/factories/media-files.js';
import { processImage } from './image-processing.js';

async function processToFullSize(source) {
  const { files } = await processImage(source, 'file');
  return sharp(files.find(({ name }) => name === 'full.jpg').content);
}

describe('processImage', () => {
  test('limits the longest edge to 2048 px', async () => {
    const image = await processImage(await createJpeg({ width: 3000, height: 1500 }), 'file');

    expect(image).toMatchObject({ width: 2048, height: 1024 });
  });

  test('encodes WebP variants 160, 540 and 1080 px wide', async () => {
    const { files } = await processImage(await createJpeg({ width: 1200, height: 300 }), 'file');

    const variants = await Promise.all(
      files.slice(1).map((file) => sharp(file.content).metadata()),
    );
    expect(variants).toMatchObject([160, 540, 1080].map((width) => ({ format: 'webp', width })));
  });

  test('never enlarges a small photo', async () => {
    const image = await processImage(await createJpeg({ width: 300, height: 400 }), 'file');

    expect(image.variantWidths).toEqual([160, 300]);
  });

  test('applies the EXIF orientation', async () => {
    const source = createPicture({ width: 80, height: 60 }).withMetadata({ orientation: 6 });

    const image = await processImage(await source.jpeg().toBuffer(), 'file');

    expect(image).toMatchObject({ width: 60, height: 80 });
  });

  test('drops EXIF metadata, GPS included', async () => {
    const source = createPicture().withExif({ IFD3: { GPSLatitude: '19/1 4/1 0/1' } });

    const jpeg = await source.jpeg().toBuffer();

    const fullSize = await processToFullSize(jpeg);

    expect((await sharp(jpeg).metadata()).exif).toBeDefined();
    expect((await fullSize.metadata()).exif).toBeUndefined();
  });

  test.each(['cmyk', 'b-w'])('converts a %s photo to sRGB', async (colourSpace) => {
    const source = createPicture().toColourspace(colourSpace);

    const fullSize = await processToFullSize(await source.jpeg().toBuffer());

    expect((await fullSize.metadata()).space).toBe('srgb');
  });

  test('converts Display P3 values to sRGB', async () => {
    const source = createPicture({ background: '#ff0000' }).withIccProfile('p3');

    const fullSize = await processToFullSize(await source.png().toBuffer());

    const [red] = await fullSize.raw().toBuffer();
    expect(red).toBeGreaterThan(250);
  });

  test('flattens transparency onto white', async () => {
    const source = createPicture({ background: '#00000000' });

    const fullSize = await processToFullSize(await source.png().toBuffer());

    expect([...(await fullSize.raw().toBuffer()).subarray(0, 3)]).toEqual([255, 255, 255]);
  });

  test('computes a ThumbHash with the shape of the photo', async () => {
    const { thumbHash } = await processImage(await createJpeg({ width: 40, height: 80 }), 'file');

    // A ThumbHash stores the ratio in sevenths.
    expect(thumbHashToApproximateAspectRatio(Buffer.from(thumbHash, 'base64'))).toBe(4 / 7);
  });

  test.each([
    [9000, 2],
    [2, 9000],
  ])('accepts a %i × %i px strip', async (width, height) => {
    const image = await processImage(await createJpeg({ width, height }), 'file');

    expect(Math.max(image.width, image.height)).toBe(2048);
  });

  test('refuses SVG', async () => {
    const source = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

    await expect(processImage(source, 'file')).rejects.toThrow('isn’t a JPEG, PNG or WebP');
  });

  test('names HEIC when it refuses a HEIF container', async () => {
    const source = await createPicture().heif({ compression: 'av1', effort: 0 }).toBuffer();

    await expect(processImage(source, 'file')).rejects.toThrow('HEIC');
  });

  test('refuses a truncated photo', async () => {
    const source = await createPicture({ width: 900, height: 900 }).png().toBuffer();

    await expect(processImage(source.subarray(0, 2000), 'file')).rejects.toThrow('damaged');
  });

  test('refuses a photo over 64 megapixels', async () => {
    const source = await createPicture({ width: 8001, height: 8000 })
      .jpeg({ optimiseCoding: false })
      .toBuffer();

    await expect(processImage(source, 'file')).rejects.toThrow('over 64 megapixels');
  });
});
