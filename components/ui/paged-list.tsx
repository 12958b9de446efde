import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { cn } from '@/lib/cn';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { getVisibleData, QueryFallback, type QueryState } from './query-view';

interface PagedListProps<Item> {
  /** From `createPagedHook` or `createFullListHook`. */
  query: QueryState<Item[]> & { hasNextPage?: boolean; fetchNextPage?(): Promise<unknown> };
  renderItem(item: Item, index: number): ReactNode;
  empty: EmptyStateProps;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  /** `rows` joins the items in one card; `cards` spaces items that draw their own. */
  layout?: 'rows' | 'cards';
  /** More than 1 makes a grid of `cards`. */
  columnCount?: number;
}

function GroupedRow({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      className={cn(
        'border-x border-outline bg-card px-4',
        isFirst && 'rounded-t-2xl border-t pt-1',
        isLast && 'rounded-b-2xl border-b pb-1',
      )}
    >
      <View className={cn(!isFirst && 'border-t border-divider')}>{children}</View>
    </View>
  );
}

/** The one long list: virtualised, paged on scroll, with pull to refresh. Its `Screen` has `isScrollable={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  layout = 'rows',
  columnCount = 1,
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl();
  const items = getVisibleData(query);
  const isGrid = columnCount > 1;

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    if (layout === 'rows' && !isGrid) {
      return (
        <GroupedRow isFirst={index === 0} isLast={item === items?.at(-1)}>
          {renderItem(item, index)}
        </GroupedRow>
      );
    }
    return (
      <View className={cn('pb-3', isGrid && 'px-1.5')} style={{ width: `${100 / columnCount}%` }}>
        {renderItem(item, index)}
      </View>
    );
  }

  return (
    <FlatList
      // FlatList cannot change its column count while mounted.
      key={columnCount}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderCell}
      numColumns={columnCount}
      columnWrapperStyle={isGrid ? { marginHorizontal: -6 } : undefined}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={items ? <EmptyState {...empty} /> : <QueryFallback query={query} />}
      ListFooterComponent={items && query.hasNextPage ? <QueryFallback query={query} /> : null}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage?.()}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      tabIndex={0}
    />
  );
}
