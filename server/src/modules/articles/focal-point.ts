import sharp from 'sharp';

const SAMPLE_EDGE_PX = 128;

/**
 * Returns the subject's horizontal position, from 0 to 1, by libvips's attention heuristic. Its
 * vertical estimate favours bright clothing over faces, so it is not used.
 */
export async function findFocalX(source: Buffer | string): Promise<number> {
  // On a square sample, the crop below needs no scaling and reports sample coordinates.
  const sample = await sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(SAMPLE_EDGE_PX, SAMPLE_EDGE_PX, { fit: 'fill' })
    .toBuffer();
  const { info } = await sharp(sample)
    .resize(SAMPLE_EDGE_PX / 2, SAMPLE_EDGE_PX, { position: sharp.strategy.attention })
    .toBuffer({ resolveWithObject: true });
  return (info.attentionX ?? SAMPLE_EDGE_PX / 2) / SAMPLE_EDGE_PX;
}
