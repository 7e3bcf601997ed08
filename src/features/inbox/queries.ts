import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PagedQuery } from '@/components/ui/QueryList';
import type { Query, Schemas } from '@/services/api/types';
import { useApi } from '@/services/context';
import { CURSOR_PAGING, PERSISTED_QUERY } from '@/services/query-client';

export type InboxEnquiry = Schemas['InboxEnquiry'];
export type EnquiryDetail = Schemas['EnquiryDetail'];
type EnquiryFilters = Pick<Query<'get', '/enquiries'>, 'status' | 'search'>;

const enquiryKeys = {
  list: (filters: EnquiryFilters): unknown[] => ['enquiries', 'list', filters],
  detail: (enquiryId: string): unknown[] => ['enquiries', 'detail', enquiryId],
};

export function useEnquiries(filters: EnquiryFilters): PagedQuery<InboxEnquiry> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    ...(filters.search ? {} : PERSISTED_QUERY),
    queryKey: enquiryKeys.list(filters),
    queryFn: ({ pageParam, signal }) =>
      api.get('/enquiries', { query: { ...filters, cursor: pageParam }, signal }),
  });
}

export function useEnquiry(enquiryId: string): UseQueryResult<EnquiryDetail> {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: enquiryKeys.detail(enquiryId),
    queryFn: ({ signal }) => api.get('/enquiries/{id}', { params: { id: enquiryId }, signal }),
  });
}
