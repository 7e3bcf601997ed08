import type { Schemas } from '@/services/api/types';

/** "03 / 14" */
export function formatPosition(index: number, itemCount: number): string {
  return [index + 1, itemCount].map((value) => String(value).padStart(2, '0')).join(' / ');
}

/** "Photo 3 of 14", for screen readers. */
export function describeItem(
  kind: Schemas['Media']['kind'],
  index: number,
  itemCount: number,
): string {
  return `${kind === 'video' ? 'Video' : 'Photo'} ${index + 1} of ${itemCount}`;
}
