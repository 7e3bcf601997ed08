import * as z from 'zod';
import { MAX_IDS_PER_REQUEST } from '@/features/models/queries';

/** A shared shortlist loads in one request. */
export const MAX_SHARED_MODELS = MAX_IDS_PER_REQUEST;

export function createModelLink(apiUrl: string, modelId: string): string {
  return `${apiUrl}/share/models/${modelId}`;
}

export function createShortlistLink(apiUrl: string, modelIds: string[]): string {
  return `${apiUrl}/share/shortlist?ids=${modelIds.join(',')}`;
}

export function createCompCardLink(apiUrl: string, modelId: string): string {
  return `${apiUrl}/models/${modelId}/comp-card.pdf`;
}

/** Reads a link's `ids` parameter, skipping repeated and malformed ids. */
export function parseSharedIds(parameter: string | string[] = ''): string[] {
  const ids = String(parameter)
    .toLowerCase()
    .split(',')
    .filter((id) => z.uuid().safeParse(id).success);
  return [...new Set(ids)].slice(0, MAX_SHARED_MODELS);
}
