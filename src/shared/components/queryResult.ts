/** The part of an RTK Query hook's result that `QueryState` and `ListScreen` read. */
export interface QueryResult<Data> {
  /** The data for the current arguments. `data` is not used, as it can belong to the previous arguments. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

type CombinedData<Queries extends Record<string, QueryResult<unknown>>> = {
  [Key in keyof Queries]: NonNullable<Queries[Key]['currentData']>;
};

/** Joins several queries into one result that has data once all of them do. None may be skipped. */
export function combineQueries<Queries extends Record<string, QueryResult<unknown>>>(
  queries: Queries,
): QueryResult<CombinedData<Queries>> {
  const results = Object.values(queries);
  const entries = Object.entries(queries).map(([key, query]) => [key, query.currentData] as const);
  const isComplete = entries.every(([, data]) => data !== undefined);
  return {
    currentData: isComplete ? (Object.fromEntries(entries) as CombinedData<Queries>) : undefined,
    error: results.find((query) => query.error)?.error,
    isFetching: results.some((query) => query.isFetching),
    refetch: () => Promise.all(results.map((query) => query.refetch())),
  };
}
