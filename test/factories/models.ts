export function buildMedia(id, values = {}) {
  return {
    id,
    modelId: 'meher',
    kind: 'photo',
    url: `/files/media/${id}/full.jpg`,
    width: 1536,
    height: 2048,
    thumbHash: null,
    variants: [160, 540, 1080].map((width) => ({
      width,
      url: `/files/media/${id}/w${width}.webp`,
    })),
    durationSec: null,
    order: 0,
    status: 'approved',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...values,
  };
}

/** A whole profile, which also serves as a summary. */
export function buildModel(values = {}) {
  const cover = buildMedia('cover');
  return {
    id: 'meher',
    displayName: 'Meher Sethi',
    division: 'women',
    heightCm: 177,
    bustCm: 84,
    waistCm: 62,
    hipsCm: 90,
    shoeEu: 39,
    hair: 'Black',
    eyes: 'Dark brown',
    city: 'Mumbai',
    bio: 'Trained in Kathak.',
    instagram: null,
    published: true,
    coverMediaId: null,
    cover,
    media: [cover],
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...values,
  };
}
