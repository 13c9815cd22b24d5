import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { NotLoaded, StaleNotice, type Loadable } from './Loaded';
import { Skeleton } from './Skeleton';
import { useTabBarClearance } from './tabBarMetrics';

interface PagedListProps<Item> {
  query: Loadable<readonly Item[]> & { loadMore?: () => void; loadingMore?: boolean };
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the rows, above the first. */
  header?: ReactNode;
}

/** A recycling list of cards with its loading, empty and error states, pull to refresh, and paging. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { query, renderItem, empty, header } = props;
  const [pulled, setPulled] = useState(false);
  const { brand } = usePalette();
  const paddingBottom = useTabBarClearance();
  const stale = Boolean(query.data && query.error);

  const refresh = async (): Promise<void> => {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  };

  return (
    <FlashList
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View className="pb-3">{renderItem(item)}</View>}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      // Holding the position would hide a new first row above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ padding: 16, paddingBottom }}
      refreshControl={
        <RefreshControl refreshing={pulled} onRefresh={() => void refresh()} tintColor={brand} colors={[brand]} />
      }
      ListHeaderComponent={
        stale || header ? (
          <View className="gap-3">
            {stale && <StaleNotice query={query} />}
            {header}
            {/* Makes the gap above the first row, but none for a header that draws nothing. */}
            <View />
          </View>
        ) : null
      }
      ListEmptyComponent={query.data ? <EmptyState {...empty} /> : <NotLoaded query={query} />}
      ListFooterComponent={query.loadingMore ? <Skeleton cards={1} /> : null}
    />
  );
}
