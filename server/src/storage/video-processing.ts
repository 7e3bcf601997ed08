import { open, type FileHandle } from 'node:fs/promises';
import {
  Conversion,
  CustomSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  type InputTrack,
} from 'mediabunny';
import { ApiError, createFieldError } from '../http/errors.js';
import { isSystemError } from './system-errors.js';

export const MAX_VIDEO_DURATION_SEC = 60;
// A recording trimmed to 60 s ends on a frame boundary, slightly later.
const DURATION_TOLERANCE_SEC = 0.5;
const MAX_EDGE_PX = 8192;
// The codecs that both iOS and Android play.
const ACCEPTED_CODECS = ['avc', 'hevc'];
const WRITE_CHUNK_BYTES = 256 * 1024;
const DAMAGED_MESSAGE = 'This video is damaged and can’t be played.';

export interface VideoProperties {
  width: number;
  height: number;
  durationSec: number;
}

/** `FilePathSource` reads 64 KB per event loop iteration, which is slow on a busy server. */
function createPrefetchingSource(file: FileHandle): CustomSource {
  return new CustomSource({
    getSize: async () => (await file.stat()).size,
    async read(start, end) {
      const { buffer, bytesRead } = await file.read(Buffer.alloc(end - start), { position: start });
      return buffer.subarray(0, bytesRead);
    },
    prefetchProfile: 'network',
  });
}

async function validateVideo(input: Input, field: string): Promise<VideoProperties> {
  const track = (await input.canRead()) ? await input.getPrimaryVideoTrack() : null;
  if (!track) throw createFieldError(field, 'This file isn’t an MP4 or MOV video.');
  if (!ACCEPTED_CODECS.includes((await track.getCodec()) ?? '')) {
    throw createFieldError(field, 'This video’s format won’t play on phones. Use H.264 or HEVC.');
  }
  const durationSec = await input.computeDuration();
  const declaredDurationSec = (await input.getDurationFromMetadata()) ?? durationSec;
  const isTruncated = declaredDurationSec - durationSec > DURATION_TOLERANCE_SEC;
  if (durationSec <= 0 || isTruncated) throw createFieldError(field, DAMAGED_MESSAGE);
  if (durationSec > MAX_VIDEO_DURATION_SEC + DURATION_TOLERANCE_SEC) {
    throw createFieldError(
      field,
      `This video is ${Math.round(durationSec)} seconds long. Trim it to ${MAX_VIDEO_DURATION_SEC} seconds or less.`,
    );
  }
  const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
  if (Math.max(width, height) > MAX_EDGE_PX) {
    throw createFieldError(field, 'This video’s resolution is over 8K.');
  }
  return { width, height, durationSec };
}

async function getTrackOptions(track: InputTrack): Promise<{ maximumPacketCount: number }> {
  const { packetCount } = await track.computePacketStats();
  return { maximumPacketCount: packetCount };
}

async function remuxVideo(input: Input, outputPath: string): Promise<void> {
  const output = new Output({
    // `reserve` puts the index first, so playback starts early, without buffering the samples.
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new FilePathTarget(outputPath, { chunkSize: WRITE_CHUNK_BYTES }),
  });
  try {
    const conversion = await Conversion.init({
      input,
      output,
      tracks: 'primary',
      video: getTrackOptions,
      audio: getTrackOptions,
      copy: { mode: 'forced' },
      tags: {},
      showWarnings: false,
    });
    if (!conversion.utilizedTracks.some((track) => track.isVideoTrack())) {
      throw new Error('The video track cannot be copied to MP4');
    }
    await conversion.execute();
  } catch (error) {
    await output.cancel();
    throw error;
  }
}

/**
 * Checks the video at `sourcePath` and copies its tracks into an MP4 at `outputPath`, without
 * metadata such as GPS tags. `field` names the request field in a refusal.
 */
export async function processVideo(
  sourcePath: string,
  outputPath: string,
  field: string,
): Promise<VideoProperties> {
  const file = await open(sourcePath);
  const input = new Input({ formats: [MP4, QTFF], source: createPrefetchingSource(file) });
  try {
    const properties = await validateVideo(input, field);
    await remuxVideo(input, outputPath);
    return properties;
  } catch (error) {
    if (error instanceof ApiError || isSystemError(error)) throw error;
    throw createFieldError(field, DAMAGED_MESSAGE);
  } finally {
    input.dispose();
    await file.close();
  }
}
