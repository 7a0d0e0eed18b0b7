import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type PagedList<Item> = UseInfiniteQueryResult<Item[]> & { loadMore: () => void };

/** Joins the pages of one of the server's lists. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  fetchPage: (query: { cursor?: string }) => Promise<{ items: Item[]; nextCursor?: string }>,
): PagedList<Item> {
  const list = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
  function loadMore(): void {
    if (list.hasNextPage && !list.isFetching) void list.fetchNextPage();
  }
  return { ...list, loadMore };
}
