import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/store/useIsOnline';

import { ErrorCard } from './ErrorCard';
import { Notice } from './Notice';
import type { QueryResult } from './queryResult';
import { ListSkeleton, SkeletonGroup } from './Skeleton';

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  /** Shaped like the content; rows of a list by default. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/**
 * Renders a query's data, or a skeleton or an error card in its place. A slow request ends in the error card,
 * because the base query times out after 15 seconds.
 */
export function QueryState<Data>({ query, skeleton = <ListSkeleton />, children }: QueryStateProps<Data>) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  const hasFailed = Boolean(query.error) && !query.isFetching;

  if (query.currentData === undefined) {
    return hasFailed ? (
      <ErrorCard error={query.error} onRetry={query.refetch} />
    ) : (
      <SkeletonGroup>{skeleton}</SkeletonGroup>
    );
  }
  return (
    <>
      {hasFailed && isOnline && (
        <Notice
          tone="warning"
          message={t('states.refreshFailed')}
          action={{ label: t('actions.retry'), onPress: query.refetch }}
        />
      )}
      {children(query.currentData)}
    </>
  );
}
