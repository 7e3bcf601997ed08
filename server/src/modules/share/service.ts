import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { listModels } from '../models/list-service.js';
import { listFeaturedPhotos } from '../models/photos.js';
import { getModel } from '../models/read-service.js';
import type { Model, ModelSummary } from '../models/schemas.js';
import { renderPreviewImage } from './preview-image.js';

// Links are passed on to anyone, so each function reads as a visitor, whoever the caller is.

export function getSharedModel(dependencies: Dependencies, modelId: string): Promise<Model> {
  return getModel(null, dependencies, modelId);
}

/** Returns the published models among `ids`, in that order, or throws a 404 when there is none. */
export async function listSharedModels(
  dependencies: Dependencies,
  ids: string[],
): Promise<ModelSummary[]> {
  const { items } = await listModels(null, dependencies, { ids, limit: ids.length });
  if (items.length === 0) throw new ApiError(404, 'No one on this shortlist is on our roster now.');
  return items.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}

export async function createModelPreview(
  dependencies: Dependencies,
  modelId: string,
): Promise<Buffer> {
  const model = await getSharedModel(dependencies, modelId);
  return renderPreviewImage(dependencies.mediaStorage, listFeaturedPhotos(model));
}

export async function createShortlistPreview(
  dependencies: Dependencies,
  ids: string[],
): Promise<Buffer> {
  const models = await listSharedModels(dependencies, ids);
  const covers = models.flatMap(({ cover }) => cover ?? []);
  return renderPreviewImage(dependencies.mediaStorage, covers);
}
