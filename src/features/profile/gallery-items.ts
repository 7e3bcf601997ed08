import type { Model } from '@/features/models/queries';
import type { Schemas } from '@/services/api/types';

type Media = Schemas['Media'];

/** The approved portfolio with the cover first, so that the profile opens on the card's picture. */
export function getGalleryItems({ media, cover }: Model): Media[] {
  const approvedItems = media.filter((item) => item.status === 'approved');
  return [
    ...approvedItems.filter((item) => item.url === cover?.url),
    ...approvedItems.filter((item) => item.url !== cover?.url),
  ];
}
