import { copyWithStructuralSharing, skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';

import { api, getEndpointDefinition } from './api';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

interface ListEndpoint {
  name: string;
  Types: { QueryArg: object; ResultType: Page };
}

const { useListPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<Page, { endpointName: string; args: object }, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor },
      query: ({ queryArg: { endpointName, args }, pageParam }) =>
        getEndpointDefinition(endpointName).query({ ...args, cursor: pageParam ?? undefined }),
      providesTags: (_result, _error, { endpointName }) =>
        getEndpointDefinition(endpointName).providesTags ?? [],
    }),
  }),
});

/** Keeps the first page's other fields, such as counts. */
function mergePages(pages: Page[] | undefined): Page | undefined {
  const lastPage = pages?.at(-1);
  if (!pages || !lastPage) return undefined;
  return { ...pages[0], items: pages.flatMap((page) => page.items), nextCursor: lastPage.nextCursor };
}

/** Reports whether `args` has a search, and equals the arguments that last loaded in everything else. */
function useIsSearchOfLoadedList(args: object | typeof skipToken, isLoaded: boolean): boolean {
  const { search, ...otherArgs }: { search?: string } = args === skipToken ? {} : args;
  const listKey = JSON.stringify(otherArgs);
  const [loadedListKey, setLoadedListKey] = useState<string>();
  if (isLoaded && listKey !== loadedListKey) setLoadedListKey(listKey);
  return Boolean(search) && listKey === loadedListKey;
}

/** Returns `value` with the previous value's objects wherever they are equal, so that memoised rows are skipped. */
function useStructuralSharing<Value>(value: Value): Value {
  const [previous, setPrevious] = useState({ value, sharedValue: value });
  if (value === previous.value) return previous.sharedValue;
  const sharedValue = copyWithStructuralSharing(previous.sharedValue, value);
  setPrevious({ value, sharedValue });
  return sharedValue;
}

/**
 * Pages through any `{items, nextCursor}` endpoint, such as `api.endpoints.listMembers`.
 * The result is a query for `ListScreen`, whose `currentData.items` holds all loaded pages.
 */
export function usePagedList<Endpoint extends ListEndpoint>(
  endpoint: Endpoint,
  args: Omit<Endpoint['Types']['QueryArg'], 'cursor'> | typeof skipToken,
) {
  const query = useListPagesInfiniteQuery(
    args === skipToken ? skipToken : { endpointName: endpoint.name, args },
    {
      // Without the request's id and status, so that the screen does not render again when a request starts.
      selectFromResult: (result) => ({
        data: result.data,
        currentData: result.currentData,
        error: result.error,
        isFetching: result.isFetching || (result.isUninitialized && args !== skipToken),
        isFetchingNextPage: result.isFetchingNextPage,
        hasNextPage: result.hasNextPage,
      }),
    },
  );
  // The previous rows stay while a search loads, because updating rows costs far less than mounting them again.
  const keepsRows = useIsSearchOfLoadedList(args, query.currentData !== undefined) && query.isFetching;
  const pages = useStructuralSharing((keepsRows ? query.data : query.currentData)?.pages);
  const currentData = useMemo(() => mergePages(pages), [pages]);

  return {
    currentData: currentData as Endpoint['Types']['ResultType'] | undefined,
    error: query.error,
    isFetching: query.isFetching,
    isLoadingMore: query.isFetchingNextPage,
    hasMore: query.hasNextPage,
    refetch: query.refetch,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
