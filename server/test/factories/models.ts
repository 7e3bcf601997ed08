import { randomUUID } from 'node:crypto';
import { media } from '../../src/modules/media/table.js';
import { models } from '../../src/modules/models/table.js';
import { normalizeSearchText } from '../../src/text/search.js';

export async function insertModel({ database }, values = {}) {
  const displayName = values.displayName ?? 'Meher Sethi';
  const [model] = await database
    .insert(models)
    .values({
      displayName,
      searchName: normalizeSearchText(displayName),
      division: 'women',
      heightCm: 177,
      hair: 'Black',
      eyes: 'Brown',
      city: 'Mumbai',
      published: true,
      ...values,
    })
    .returning();
  return model;
}

/** Inserts an approved photo's row, without files. */
export async function insertMedia({ database }, modelId, values = {}) {
  const id = randomUUID();
  const [row] = await database
    .insert(media)
    .values({
      id,
      modelId,
      kind: 'photo',
      storagePath: `media/${id}/full.jpg`,
      width: 1536,
      height: 2048,
      variantWidths: [160, 540, 1080],
      thumbHash: 'XRgKHQZ3h3h/h3iHeHiHh3eAhQhX',
      order: 0,
      status: 'approved',
      ...values,
    })
    .returning();
  return row;
}
