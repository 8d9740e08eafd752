import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';

import { GAP } from '../../theme/tokens';
import { PullToRefresh } from './PullToRefresh';

type Props<Item> = {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled: a row's local state outlives its item. */
  renderCard: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list. Its children are spaced like cards. */
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
};

function CardGap() {
  return <View style={styles.gap} />;
}

/** A virtualized column of cards, for a `Page` with `isScrollable={false}`. */
export function CardList<Item>({
  items,
  getKey,
  renderCard,
  header,
  footer,
  emptyState,
  onRefresh,
  onEndReached,
}: Props<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderCard(item, index)}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Anchoring would scroll past rows that a filter change or an edit puts first.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GAP.lg, paddingTop: GAP.md, paddingBottom: GAP.lg },
  gap: { height: GAP.md },
  header: { gap: GAP.md, paddingBottom: GAP.md },
  footer: { gap: GAP.md, paddingTop: GAP.md },
});
