import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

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
      providesTags: (_result, _error, { endpointName }) => getEndpointDefinition(endpointName).providesTags ?? [],
    }),
  }),
});

/**
 * Pages through any `{items, nextCursor}` endpoint, such as `api.endpoints.listMembers`.
 * The result has a query's fields; `data` is the items of all loaded pages.
 */
export function usePagedList<Endpoint extends ListEndpoint>(
  endpoint: Endpoint,
  args: Omit<Endpoint['Types']['QueryArg'], 'cursor'> | typeof skipToken,
) {
  type EndpointPage = Endpoint['Types']['ResultType'];

  const query = useListPagesInfiniteQuery(args === skipToken ? skipToken : { endpointName: endpoint.name, args });
  // While new arguments load, the previous items stay. If they fail to load, only the error shows.
  const pages = (query.isError ? query.currentData : query.data)?.pages as EndpointPage[] | undefined;
  const data = useMemo(() => pages?.flatMap((page) => page.items) as EndpointPage['items'] | undefined, [pages]);

  return {
    data,
    /** For the fields that a list has beside its items, such as counts. */
    firstPage: pages?.[0],
    error: query.error,
    isError: query.isError,
    isLoading: query.isLoading,
    isFetching: query.isFetching,
    isLoadingMore: query.isFetchingNextPage,
    hasMore: query.hasNextPage,
    refetch: query.refetch,
    /** Safe to pass as `onEndReached`. */
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
