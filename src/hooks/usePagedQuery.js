import { useInfiniteQuery } from '@tanstack/react-query';

const flattenPages = data => data.pages.flatMap(page => page.items);

/** An infinite query over `fetchPage(cursor)`, whose `data` is the items loaded so far. */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}

export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetching) {
    query.fetchNextPage();
  }
}
