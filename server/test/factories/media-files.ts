import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  FilePathSource,
  Input,
  MovOutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';
import { ARTWORK_DIRECTORY } from '../../dev/seed/pictures.js';

/** A sharp pipeline for a plain picture; finish it with a format and `toBuffer`. */
export function createPicture({ width = 60, height = 80, background = '#d9963b' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function createJpeg(options) {
  return createPicture(options).jpeg().toBuffer();
}

/** Builds a QuickTime file that repeats one H.264 key frame of the artwork's showreel. */
export async function createVideo({ durationSec = 2, rotation = 0, tags = {} } = {}) {
  const showreel = new Input({
    formats: ALL_FORMATS,
    source: new FilePathSource(`${ARTWORK_DIRECTORY}/woman-01/showreel.mp4`),
  });
  const track = await showreel.getPrimaryVideoTrack();
  const keyFrame = await new EncodedPacketSink(track).getFirstPacket();
  const decoderConfig = await track.getDecoderConfig();
  showreel.dispose();

  const output = new Output({ format: new MovOutputFormat(), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, { rotation });
  output.setMetadataTags(tags);
  await output.start();
  for (let second = 0; second < durationSec; second += 1) {
    await source.add(new EncodedPacket(keyFrame.data, 'key', second, 1), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

export function openVideo(content) {
  return new Input({ formats: ALL_FORMATS, source: new BufferSource(content) });
}

/** Starts a `POST /media` request. */
export function postMedia(agent, modelId, content, kind = 'photo') {
  return agent.post('/media').field({ modelId, kind }).attach('file', content, 'upload');
}
