import type { ImageSource } from 'expo-image';
import { PixelRatio } from 'react-native';
import type { Schemas } from '@/services/api/types';

type Image = Schemas['Image'];

export interface Size {
  width: number;
  height: number;
}

const LANDSCAPE_MIN_ASPECT_RATIO = 1.05;

export function isLandscape({ width, height }: Size): boolean {
  return width / height > LANDSCAPE_MIN_ASPECT_RATIO;
}

/** Returns the image's width in pixels once it is scaled to cover, or to fit inside, `viewSize`. */
export function getDisplayedWidthPx(image: Size, viewSize: Size, fit: 'cover' | 'contain'): number {
  const widthAtViewHeight = (viewSize.height * image.width) / image.height;
  const width = Math[fit === 'cover' ? 'max' : 'min'](viewSize.width, widthAtViewHeight);
  return width * PixelRatio.get();
}

/** Returns the smallest variant that is at least `widthPx` wide, or else the largest. */
export function selectVariantUrl({ variants }: Image, widthPx: number): string | undefined {
  return (variants.find((variant) => variant.width >= widthPx) ?? variants.at(-1))?.url;
}

/** The signature in a URL's query string changes, so the cache key leaves it out. */
export function toImageSource(apiUrl: string, url: string): ImageSource {
  const uri = apiUrl + url;
  return { uri, cacheKey: uri.split('?')[0] };
}
