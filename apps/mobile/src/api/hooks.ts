import {
  isApiError,
  type InputOf,
  type ItemOf,
  type ListRouteName,
  type Page,
  type ResponseOf,
  type RouteName,
} from '@company-manager/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../services/context';
import type { ApiClient } from './client';

/** Queries whose key starts with this are kept on the phone for offline reading. */
export const API_QUERY_KEY = 'api';

interface QueryOptions<Data> {
  enabled?: boolean;
  /** Returns the polling interval in milliseconds, or false to stop polling. */
  getRefetchInterval?: (data: Data | undefined) => number | false;
}

export function useRouteQuery<Name extends RouteName>(
  routeName: Name,
  input: InputOf<Name>,
  { enabled, getRefetchInterval }: QueryOptions<ResponseOf<Name>> = {},
) {
  const { api } = useServices();
  return useQuery<ResponseOf<Name>>({
    queryKey: [API_QUERY_KEY, routeName, input],
    queryFn: () => api.callRoute(routeName, input),
    refetchInterval: (query) => getRefetchInterval?.(query.state.data),
    enabled,
  });
}

/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    placeholderData: keepPreviousData,
    ...(queryKey[0] !== API_QUERY_KEY && { gcTime: 0 }),
  });
}

export function fetchRoutePage<Name extends ListRouteName>(
  api: ApiClient,
  routeName: Name,
  input: InputOf<Name>,
  paging: { cursor?: string; search?: string },
): Promise<Page<ItemOf<Name>>> {
  const pageInput = { ...input, query: { ...(input.query as object), ...paging } } as InputOf<Name>;
  return api.callRoute(routeName, pageInput) as Promise<Page<ItemOf<Name>>>;
}

export function useRouteList<Name extends ListRouteName>(
  routeName: Name,
  input: InputOf<Name>,
): PagedQuery<ItemOf<Name>> {
  const { api } = useServices();
  return usePagedQuery([API_QUERY_KEY, routeName, input, 'pages'], (cursor) =>
    fetchRoutePage(api, routeName, input, { cursor }),
  );
}

/**
 * Runs `writeData` as a mutation of `routeName`. One posting can change stock, balances and reports, so success marks
 * every query as stale and refreshes the session and the sale cache.
 */
export function useWriteMutation<Input, Result>(routeName: RouteName, writeData: (input: Input) => Promise<Result>) {
  const { synchroniser } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: [routeName],
    mutationFn: writeData,
    onSettled(_result, error) {
      // A conflict shows that an earlier attempt was stored.
      if (!error || isApiError(error, 'idempotency_conflict')) {
        void queryClient.invalidateQueries({ queryKey: [API_QUERY_KEY] });
        void synchroniser.synchroniseNow();
      }
    },
  });
}

/** Calls a route that writes. */
export function useRouteMutation<Name extends RouteName>(routeName: Name) {
  const { api } = useServices();
  return useWriteMutation(routeName, (input: InputOf<Name>) => api.callRoute(routeName, input));
}
