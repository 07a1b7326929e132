import type { ReactNode } from 'react';

import type { QueryResult } from '@/shared/components/queryResult';
import { QueryState } from '@/shared/components/QueryState';
import { Screen } from '@/shared/components/Screen';
import { FormSkeleton } from '@/shared/components/Skeleton';

interface LoadedFormProps<Data> {
  title: string;
  query: QueryResult<Data>;
  /** Renders a `FormScreen`, whose default values can then come from the data. */
  children: (data: Data) => ReactNode;
}

/** Shows a titled skeleton or error until the data of a form has arrived. */
export function LoadedForm<Data>({ title, query, children }: LoadedFormProps<Data>) {
  if (query.currentData !== undefined) return children(query.currentData);
  return (
    <Screen title={title} narrow>
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
