import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { cn } from '@/lib/cn';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { getVisibleData, QueryFallback, type QueryState } from './query-view';

const GRID_ROWS_PER_SCREEN = 3;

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

interface CellProps<Item> extends Required<
  Pick<PagedListProps<Item>, 'renderItem' | 'layout' | 'columnCount'>
> {
  item: Item;
  index: number;
  isLast: boolean;
}

function Cell<Item>({ item, index, isLast, renderItem, layout, columnCount }: CellProps<Item>): ReactElement {
  const isFirst = index === 0;
  const isGrid = columnCount > 1;
  if (layout === 'cards' || isGrid) {
    return (
      <View className={cn('pb-3', isGrid && 'px-1.5')} style={{ width: `${100 / columnCount}%` }}>
        {renderItem(item, index)}
      </View>
    );
  }
  return (
    <View
      className={cn(
        'border-x border-outline bg-card px-4',
        isFirst && 'rounded-t-2xl border-t pt-1',
        isLast && 'rounded-b-2xl border-b pb-1',
      )}
    >
      <View className={cn(!isFirst && 'border-t border-divider')}>{renderItem(item, index)}</View>
    </View>
  );
}

// Scrolling renders only the cells that it mounts. `memo` drops the type parameter, hence the cast.
const MemoizedCell = memo(Cell) as typeof Cell;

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

  return (
    <FlatList
      // FlatList cannot change its column count while mounted.
      key={columnCount}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <MemoizedCell
          item={item}
          index={index}
          isLast={item === items?.at(-1)}
          renderItem={renderItem}
          layout={layout}
          columnCount={columnCount}
        />
      )}
      numColumns={columnCount}
      columnWrapperStyle={isGrid ? { marginHorizontal: -6 } : undefined}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={items ? <EmptyState {...empty} /> : <QueryFallback query={query} />}
      ListFooterComponent={items && query.hasNextPage ? <QueryFallback query={query} /> : null}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage?.()}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={isGrid ? GRID_ROWS_PER_SCREEN : undefined}
      maxToRenderPerBatch={isGrid ? GRID_ROWS_PER_SCREEN : undefined}
      windowSize={5}
      tabIndex={0}
    />
  );
}
