import type { RequestOf } from '@scooter/core/api';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ItemOf, ListKey, PagedList } from '../../types/data';
import { useSession } from '../useContexts';
import { RECORDS } from './useApiQuery';

const EMPTY_QUEUE_POLL_MS = 5000;

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

interface Options {
  /**
   * A queue changes only after the agent's own decision, or while it is empty. Otherwise a key
   * meant for one item could land on the next.
   */
  isQueue?: boolean;
}

function withCursor<Request>(request: Request | undefined, cursor: string | undefined): Request {
  const { query } = (request ?? {}) as { query?: object };
  return { ...request, query: { ...query, cursor } } as Request;
}

/** A list that the server pages by cursor. */
export function useApiList<K extends ListKey>(
  key: K,
  request?: RequestOf<K>,
  { isQueue = false }: Options = {},
): PagedList<ItemOf<K>> {
  const { api } = useSession();
  const query = useInfiniteQuery({
    queryKey: [RECORDS, key, request, 'pages'],
    queryFn: ({ pageParam, signal }) =>
      api.call(key, withCursor(request, pageParam), { signal }) as Promise<Page<ItemOf<K>>>,
    meta: { isQueue },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...(isQueue && { gcTime: 0, refetchOnWindowFocus: false, refetchOnReconnect: false }),
    refetchInterval: ({ state }) =>
      isQueue && state.data?.pages[0]?.items.length === 0 && EMPTY_QUEUE_POLL_MS,
  });
  return {
    data: query.data?.pages.flatMap((page) => page.items),
    error: query.error,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}
