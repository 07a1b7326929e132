import { useCallback, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme/tokens';
import { useIsWide } from '@/shared/theme/useIsWide';

import { OfflineBanner } from './OfflineBanner';
import { hasFailedToLoad, type QueryResult } from './queryResult';
import { QueryState } from './QueryState';
import { contentStyles, ScreenFrame, useContentBottomPadding, type ScreenFrameProps } from './ScreenFrame';
import { Spinner } from './Spinner';
import { TableHeader, TableRow, type TableColumn } from './Table';
import { useRefreshControl } from './useRefreshControl';
import { VirtualList } from './VirtualList';

export interface ListQueryResult<Item> extends QueryResult<{ items: readonly Item[] }> {
  /** Requests the next page, if there is one. */
  loadMore?: () => unknown;
  isLoadingMore?: boolean;
}

interface ListScreenProps<Item> extends ScreenFrameProps {
  query: ListQueryResult<Item>;
  /** The query that `children` show. It is refetched with `query`, and when both fail they share one error card. */
  summaryQuery?: QueryResult<unknown>;
  /** Replaces the query's items, for a list that is filtered or sorted on the device. */
  items?: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled: give a row that has state of its own a `key`. A stable function skips unchanged rows. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** Replaces `renderItem` on wide windows. */
  table?: { columns: readonly TableColumn<Item>[]; onPressRow?: (item: Item) => void };
  /** An `EmptyState`, shown only when the query succeeded with no items. */
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Replaces the default, which refetches the queries. */
  onRefresh?: () => unknown;
  /** Limits the content to the width of a form on wide windows. */
  narrow?: boolean;
  /** Content above the rows, such as search and filters. It stays mounted while `query` loads or fails. */
  children?: ReactNode;
  /** Content below the rows. */
  listFooter?: ReactNode;
}

/** Pixels of rows to mount beyond each edge of the window. FlashList's default is this on phones, and 500 on the web. */
const DRAW_DISTANCE = 250;

/** A page whose main content is a virtualised, paged list, with its loading, error and empty states. */
export function ListScreen<Item>({
  query,
  summaryQuery,
  items = query.currentData?.items ?? [],
  getKey,
  renderItem,
  table,
  empty,
  skeleton,
  onRefresh,
  narrow = false,
  children,
  listFooter,
  ...frame
}: ListScreenProps<Item>) {
  const refetch = () => Promise.all([query.refetch(), summaryQuery?.refetch()]);
  const sharesErrorCard = summaryQuery !== undefined && [query, summaryQuery].every(hasFailedToLoad);
  const refreshControl = useRefreshControl(onRefresh ?? refetch);
  const paddingBottom = useContentBottomPadding(frame);
  const activeTable = useIsWide() ? table : undefined;
  const column = [contentStyles.column, narrow && contentStyles.narrow];

  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <View style={[contentStyles.column, narrow && contentStyles.narrow, !activeTable && styles.spaced]}>
        {activeTable ? (
          <TableRow
            columns={activeTable.columns}
            item={item}
            isLast={index === items.length - 1}
            onPress={activeTable.onPressRow}
          />
        ) : (
          renderItem(item, index)
        )}
      </View>
    ),
    [activeTable, items.length, narrow, renderItem],
  );

  return (
    <ScreenFrame narrow={narrow} {...frame}>
      <VirtualList
        data={items}
        keyExtractor={getKey}
        renderItem={renderRow}
        drawDistance={DRAW_DISTANCE}
        onEndReached={() => void query.loadMore?.()}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        maintainVisibleContentPosition={{ disabled: true }}
        tabIndex={0}
        ListHeaderComponent={
          <>
            {frame.header}
            <View style={[column, contentStyles.stack]}>
              <OfflineBanner />
              {!sharesErrorCard && children}
              <QueryState query={{ ...query, refetch }} skeleton={skeleton}>
                {() =>
                  items.length === 0 ? (
                    empty
                  ) : (
                    <View>{activeTable && <TableHeader columns={activeTable.columns} />}</View>
                  )
                }
              </QueryState>
            </View>
          </>
        }
        ListFooterComponent={
          <View style={[column, styles.footer, { paddingBottom }]}>
            {query.isLoadingMore && <Spinner />}
            {listFooter}
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.sm },
});
