import type { Size } from '@/components/ui/image-source';
import type { ArticleImage } from './types';

/** Returns the horizontal crop position that brings the subject closest to the middle of `frame`. */
export function getCropLeftPercent(
  image: Pick<ArticleImage, 'width' | 'height' | 'focalX'>,
  frame: Size,
): number {
  const scaledWidth = (frame.height * image.width) / image.height;
  const overflowWidth = scaledWidth - frame.width;
  if (overflowWidth <= 0) return 50;
  const offset = image.focalX * scaledWidth - frame.width / 2;
  return Math.round(100 * Math.min(1, Math.max(0, offset / overflowWidth)));
}
