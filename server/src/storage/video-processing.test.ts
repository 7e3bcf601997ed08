import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { createJpeg, createVideo, openVideo } from '../../test/factories/media-files.js';
import { createTestDirectory } from '../../test/support/temporary-directory.js';
import { processVideo } from './video-processing.js';

async function processContent(content) {
  const directory = await createTestDirectory();
  const [sourcePath, outputPath] = [join(directory, 'source'), join(directory, 'output')];
  await writeFile(sourcePath, content);
  const properties = await processVideo(sourcePath, outputPath, 'file');
  return { ...properties, output: await readFile(outputPath) };
}

describe('processVideo', () => {
  test('accepts a video of exactly 60 seconds', async () => {
    const video = await processContent(await createVideo({ durationSec: 60 }));

    expect(video.durationSec).toBe(60);
  });

  test('refuses a 61-second video and says how long it is', async () => {
    const content = await createVideo({ durationSec: 61 });

    await expect(processContent(content)).rejects.toThrow('This video is 61 seconds long');
  });

  test('reports the displayed size of a rotated video', async () => {
    const upright = await processContent(await createVideo());

    const rotated = await processContent(await createVideo({ rotation: 90 }));

    expect(rotated).toMatchObject({ width: upright.height, height: upright.width });
  });

  test('keeps the rotation in the stored file', async () => {
    const { output } = await processContent(await createVideo({ rotation: 90 }));

    const track = await openVideo(output).getPrimaryVideoTrack();
    expect(await track.getRotation()).toBe(90);
  });

  test('drops GPS tags', async () => {
    const coordinates = '+19.0760+072.8777/';
    const content = await createVideo({ tags: { raw: { '©xyz': coordinates } } });

    const { output } = await processContent(content);

    expect([content.includes(coordinates), output.includes(coordinates)]).toEqual([true, false]);
  });

  test('puts the index before the samples, so that playback can start early', async () => {
    const { output } = await processContent(await createVideo());

    expect(output.toString('latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
  });

  test('refuses a file that is not a video', async () => {
    await expect(processContent(await createJpeg())).rejects.toThrow('isn’t an MP4 or MOV video');
  });

  test('refuses a truncated video', async () => {
    const content = await createVideo({ durationSec: 10 });

    await expect(processContent(content.subarray(0, content.length / 2))).rejects.toThrow(
      'damaged',
    );
  });
});
