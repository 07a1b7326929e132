import type { ReactElement } from 'react';

import { QueryState } from '@/shared/components/QueryState';
import type { QueryResult } from '@/shared/components/queryResult';
import { Screen } from '@/shared/components/Screen';
import { FormSkeleton } from '@/shared/components/Skeleton';
import { createApiError } from '@/store/apiError';

interface RecordLoaderProps<Item> {
  title: string;
  query: QueryResult<unknown>;
  /** The record to edit, taken from the query's data. */
  record: Item | undefined;
  children: (record: Item) => ReactElement;
}

/** Renders an edit form once its record has loaded, and a loading or error page until then. */
export function RecordLoader<Item>({ title, query, record, children }: RecordLoaderProps<Item>) {
  if (record) return children(record);
  const error = query.error ?? (query.currentData === undefined ? undefined : createApiError('NOT_FOUND'));
  return (
    <Screen narrow title={title}>
      <QueryState
        query={{ error, isFetching: query.isFetching, refetch: query.refetch }}
        skeleton={<FormSkeleton />}
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}
