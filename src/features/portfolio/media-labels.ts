import type { Media } from './queries';

export const KIND_LABELS: Record<Media['kind'], string> = { photo: 'Photo', video: 'Video' };

/** "Photo 3 of 8" */
export function formatMediaPosition(item: Media, index: number, itemCount: number): string {
  return `${KIND_LABELS[item.kind]} ${index + 1} of ${itemCount}`;
}
