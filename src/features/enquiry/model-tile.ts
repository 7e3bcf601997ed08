import { getDisplayedWidthPx, selectVariantUrl, type Size } from '@/components/ui/image-source';
import { PORTRAIT_ASPECT_RATIO } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';

const TILE_WIDTH = 62;

/** A model's picture in the enquiry form. */
export const TILE_SIZE: Size = { width: TILE_WIDTH, height: TILE_WIDTH / PORTRAIT_ASPECT_RATIO };

/** The variant that the form displayed, which is therefore cached when the phone is offline. */
export function getTileUrl(cover: Schemas['Image'] | null): string | undefined {
  if (!cover) return undefined;
  return selectVariantUrl(cover, getDisplayedWidthPx(cover, TILE_SIZE, 'cover'));
}
