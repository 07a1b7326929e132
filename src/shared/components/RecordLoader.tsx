import type { ReactElement, ReactNode } from 'react';

import type { QueryResult } from './queryResult';
import { QueryState } from './QueryState';
import { Screen } from './Screen';
import type { ScreenFrameProps } from './ScreenFrame';
import { FormSkeleton } from './Skeleton';

interface RecordLoaderProps<Item> extends Pick<ScreenFrameProps, 'title' | 'header'> {
  query: QueryResult<Item>;
  skeleton?: ReactNode;
  /** Returns a whole screen. */
  children: (record: Item) => ReactElement;
}

/** Renders a screen that needs its record first, such as an edit form, and a loading or error page until then. */
export function RecordLoader<Item>({
  query,
  skeleton = <FormSkeleton />,
  children,
  ...frame
}: RecordLoaderProps<Item>) {
  if (query.currentData !== undefined) return children(query.currentData);

  return (
    <Screen narrow={frame.header === undefined} {...frame}>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
