import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { LIMITS } from '@/contract/limits';
import type { RouteInput, RouteName, RouteOutput } from '@/contract/routes';
import { MINUTE_MS } from '@/contract/rules/time';
import type { Page, PageInput } from '@/contract/schemas';
import type { Topic } from '@/contract/topics';
import { useFetchOnFocus } from '@/hooks/useFetchOnFocus';
import { callApi } from '@/lib/api/client';

type ListRouteName = {
  [Name in RouteName]: RouteOutput<Name> extends Page<unknown> ? Name : never;
}[RouteName];
type ListItem<Name extends ListRouteName> = RouteOutput<Name> extends Page<infer Item> ? Item : never;

interface QueryDefinition<Input> {
  /** The query refetches when a write or a live update makes one of these stale. */
  topics: readonly Topic[];
  /** Whether the result is kept on the device for the offline view. */
  isSavedOffline?: boolean | ((input: Input) => boolean);
  /** Keeps the last result on screen while a new input loads, as in search. */
  keepsPreviousData?: boolean;
  staleTime?: number;
}

/** A null input pauses the query. */
type QueryHook<Input, Result> = (input: Input | null) => Result;

interface CommonOptions {
  queryKey: unknown[];
  meta: { topics: readonly Topic[]; isSavedOffline: boolean };
  staleTime: number;
  enabled(): boolean;
}

function useCommonOptions<Input>(
  key: string,
  input: Input | null,
  definition: QueryDefinition<Input>,
): CommonOptions {
  const { topics, isSavedOffline: savingRule = false, keepsPreviousData, staleTime = MINUTE_MS } = definition;
  const queryKey = [key, input];
  const isSavedOffline =
    input !== null && (typeof savingRule === 'function' ? savingRule(input) : savingRule);
  return {
    queryKey,
    meta: { topics, isSavedOffline },
    staleTime,
    enabled: useFetchOnFocus(queryKey, staleTime),
    ...(isSavedOffline && { gcTime: Infinity }),
    ...(keepsPreviousData && { placeholderData: keepPreviousData }),
  };
}

function fetchPage<Name extends ListRouteName>(
  name: Name,
  input: RouteInput<Name>,
  page: Partial<PageInput>,
  signal: AbortSignal,
): Promise<Page<ListItem<Name>>> {
  return callApi(name, { ...input, ...page }, { signal }) as Promise<Page<ListItem<Name>>>;
}

/** A hook for one record or one page. */
export function createQueryHook<Name extends RouteName>(
  name: Name,
  definition: QueryDefinition<RouteInput<Name>>,
): QueryHook<RouteInput<Name>, UseQueryResult<RouteOutput<Name>>> {
  return function useRouteQuery(input) {
    return useQuery<RouteOutput<Name>>({
      ...useCommonOptions(name, input, definition),
      queryFn: input === null ? skipToken : ({ signal }) => callApi(name, input, { signal }),
    });
  };
}

/** Pages after the first are as large as allowed, because a refetch requests every loaded page again, in sequence. */
function getPageInput(cursor: string | undefined): Partial<PageInput> {
  return cursor ? { cursor, limit: LIMITS.pageSize } : {};
}

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A hook for a list that pages on scroll, in a `PagedList`. Its data is the items loaded so far. */
export function createPagedHook<Name extends ListRouteName>(
  name: Name,
  definition: QueryDefinition<RouteInput<Name>>,
): QueryHook<RouteInput<Name>, UseInfiniteQueryResult<ListItem<Name>[]>> {
  return function usePagedQuery(input) {
    return useInfiniteQuery<Page<ListItem<Name>>, Error, ListItem<Name>[], unknown[], string | undefined>({
      ...useCommonOptions(`${name}:paged`, input, definition),
      queryFn:
        input === null
          ? skipToken
          : ({ pageParam, signal }) => fetchPage(name, input, getPageInput(pageParam), signal),
      initialPageParam: undefined,
      getNextPageParam: (page) => page.nextCursor,
      select: flattenPages,
    });
  };
}

/** A hook for every item of a short list, such as the branches in a picker. */
export function createFullListHook<Name extends ListRouteName>(
  name: Name,
  definition: QueryDefinition<RouteInput<Name>>,
): QueryHook<RouteInput<Name>, UseQueryResult<ListItem<Name>[]>> {
  async function fetchAllItems(
    input: RouteInput<Name>,
    signal: AbortSignal,
    cursor?: string,
  ): Promise<ListItem<Name>[]> {
    const { items, nextCursor } = await fetchPage(name, input, { cursor, limit: LIMITS.pageSize }, signal);
    return nextCursor ? [...items, ...(await fetchAllItems(input, signal, nextCursor))] : items;
  }

  return function useFullListQuery(input) {
    return useQuery({
      ...useCommonOptions(`${name}:full`, input, definition),
      queryFn: input === null ? skipToken : ({ signal }) => fetchAllItems(input, signal),
    });
  };
}
