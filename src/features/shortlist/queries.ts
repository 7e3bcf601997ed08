import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MAX_IDS_PER_REQUEST } from '@/features/models/queries';
import { useApi } from '@/services/context';
import { updateShortlistSnapshots, useShortlistStore } from '@/stores/shortlist';

/** Refreshes the stored copy of each shortlisted model. The store holds the result. */
export function useShortlistRefresh(): UseQueryResult<null> {
  const api = useApi();
  return useQuery({
    queryKey: ['models', 'shortlist'],
    initialData: null,
    staleTime: 0,
    async queryFn({ signal }) {
      const modelIds = useShortlistStore.getState().items.map((item) => item.modelId);
      for (let startIndex = 0; startIndex < modelIds.length; startIndex += MAX_IDS_PER_REQUEST) {
        const ids = modelIds.slice(startIndex, startIndex + MAX_IDS_PER_REQUEST);
        const page = await api.get('/models', {
          query: { ids, limit: MAX_IDS_PER_REQUEST },
          signal,
        });
        updateShortlistSnapshots(ids, page.items);
      }
      return null;
    },
  });
}
