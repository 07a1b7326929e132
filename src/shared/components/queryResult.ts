import { createApiError } from '@/store/apiError';

/** The part of an RTK Query hook's result that `QueryState` and `ListScreen` read. */
export interface QueryResult<Data> {
  /** The data for the current arguments. `data` is not used, as it can belong to the previous arguments. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Reports whether the query has failed and has no data to show. */
export function hasFailedToLoad({ currentData, error, isFetching }: QueryResult<unknown>): boolean {
  return currentData === undefined && Boolean(error) && !isFetching;
}

type CombinedData<Queries> = {
  [Key in keyof Queries]: Queries[Key] extends QueryResult<unknown>
    ? NonNullable<Queries[Key]['currentData']>
    : never;
};

/** Joins several queries into one result that has data once all of them do. None may be skipped. */
export function combineQueries<Queries extends object>(queries: Queries): QueryResult<CombinedData<Queries>> {
  // With QueryResult as the constraint, a hook called inside the argument would infer its data as unknown.
  const entries = Object.entries(queries) as [string, QueryResult<unknown>][];
  const results = entries.map(([, query]) => query);
  const isComplete = results.every((query) => query.currentData !== undefined);
  const data = Object.fromEntries(entries.map(([key, query]) => [key, query.currentData]));
  return {
    currentData: isComplete ? (data as CombinedData<Queries>) : undefined,
    error: results.find((query) => query.error)?.error,
    isFetching: results.some((query) => query.isFetching),
    refetch: () => Promise.all(results.map((query) => query.refetch())),
  };
}

/** Narrows a list query to the item with `id`. A loaded list that lacks it becomes a NOT_FOUND error. */
export function selectItem<Item extends { id: string }>(
  { currentData, error, isFetching, refetch }: QueryResult<{ items: readonly Item[] }>,
  id: string,
): QueryResult<Item> {
  const item = currentData?.items.find((candidate) => candidate.id === id);
  const isMissing = currentData !== undefined && item === undefined;
  return {
    currentData: item,
    error: error ?? (isMissing ? createApiError('NOT_FOUND') : undefined),
    isFetching,
    refetch,
  };
}
