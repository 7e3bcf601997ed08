import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { findKnownModel, MAX_IDS_PER_REQUEST } from '@/features/models/queries';
import { useApi } from '@/services/context';
import { toEnquiryModel, type EnquiryModel } from './enquiry-form-schema';

/**
 * Resolves comma-separated ids, with a request only for those that the phone does not know. Models
 * that are unavailable or cannot be loaded are left out. Returns `undefined` while loading.
 */
export function useRequestedModels(modelIdsParam: string): EnquiryModel[] | undefined {
  const api = useApi();
  const queryClient = useQueryClient();
  const modelIds = [...new Set(modelIdsParam.split(',').filter(Boolean))];
  const [knownModels] = useState(() =>
    modelIds.flatMap((id) => findKnownModel(queryClient, id) ?? []),
  );
  const unknownIds = modelIds.filter((id) => !knownModels.some((model) => model.id === id));
  const query = useQuery({
    queryKey: ['models', 'requested', unknownIds],
    queryFn: ({ signal }) =>
      api.get('/models', { query: { ids: unknownIds, limit: MAX_IDS_PER_REQUEST }, signal }),
    enabled: unknownIds.length > 0,
  });
  if (query.isLoading && !query.isFetched) return undefined;

  const models = [...knownModels, ...(query.data?.items ?? [])];
  return modelIds
    .flatMap((id) => models.find((model) => model.id === id && model.published) ?? [])
    .map(toEnquiryModel);
}
