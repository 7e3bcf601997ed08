import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from '../query-client';
import { getPageCount, MAX_RETAINED_PAGES, truncateCachedPages } from '../query-pages';

const ONE_MINUTE_MS = 60_000;

const queryClient = createQueryClient();

afterEach(() => queryClient.clear());

function cacheList(key, pageCount, ageMs = 0) {
  const pageParams = Array.from({ length: pageCount }, (_, index) => index);
  const pages = pageParams.map((index) => ({ items: [index] }));
  return queryClient.setQueryData([key], { pages, pageParams }, { updatedAt: Date.now() - ageMs });
}

test.each([
  [1, ONE_MINUTE_MS, true],
  [20, ONE_MINUTE_MS, false],
  [20, 11 * ONE_MINUTE_MS, true],
])('a list of %i pages fetched %i ms ago has isStale %s', (pageCount, ageMs, expected) => {
  cacheList('roster', pageCount, ageMs);

  const observer = new QueryObserver(queryClient, { queryKey: ['roster'] });

  expect(observer.getCurrentResult().isStale).toBe(expected);
});

test('truncation keeps the first pages of the list', () => {
  truncateCachedPages(queryClient, cacheList('roster', 20));

  expect(queryClient.getQueryData(['roster'])).toEqual(cacheList('expected', MAX_RETAINED_PAGES));
});

test('truncation leaves other lists whole', () => {
  cacheList('clients', 20);

  truncateCachedPages(queryClient, cacheList('roster', 20));

  expect(getPageCount(queryClient.getQueryData(['clients']))).toBe(20);
});
