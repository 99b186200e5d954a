import { useLingui } from '@lingui/react/macro';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { radii, sizes } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TextButton } from './Button';
import { CARD_PADDING, Divider } from './Card';
import { useBottomInset } from './Screen';
import { useColors } from './theme';
import { usePullToRefresh } from './usePullToRefresh';

/** The paging fields of an infinite query. */
type Paging = {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
};

// By default, a row is viewable from its first pixel on, and is reported 250 ms later.
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 90, minimumViewTime: 0 };

type PagedListProps<Item> = Pick<FlashListProps<Item>, 'onViewableItemsChanged'> & {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactNode;
  paging?: Paging;
  onRefresh?: () => Promise<unknown>;
};

/** A virtualized list that looks like one CardList. */
export function PagedList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
  paging,
  onRefresh,
  onViewableItemsChanged,
}: PagedListProps<Item>): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);
  const canLoadNextPage = paging?.hasNextPage && !paging.isFetching && !paging.isFetchNextPageError;
  const loadNextPage = (): void => void paging?.fetchNextPage();

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: colors.surface, borderColor: colors.border },
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={<View>{emptyState}</View>}
      ListFooterComponent={
        <View style={styles.footer}>
          {paging?.isFetchingNextPage && <ActivityIndicator aria-label={t`Loading`} color={colors.textMuted} />}
          {paging?.isFetchNextPageError && !paging.isFetching && (
            <TextButton label={t`Couldn’t load more. Try again`} onPress={loadNextPage} />
          )}
          {footer}
        </View>
      }
      // FlashList reports each arrival at the end once. Without a handler during a refetch, it reports it afterwards.
      onEndReached={canLoadNextPage ? loadNextPage : undefined}
      onEndReachedThreshold={0.8}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={onViewableItemsChanged}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: sizes.screenMargin, paddingTop: 4, paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  header: { gap: sizes.cardGap, paddingBottom: sizes.cardGap },
  footer: { gap: sizes.cardGap, paddingVertical: sizes.cardGap },
});
