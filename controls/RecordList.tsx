import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { createPageLoader, type PagingState } from '../contexts/queries/paging';
import { spacing } from '../theme';
import { QueryView, type QueryState } from './QueryView';

interface RecordListProps<Item> {
  query: QueryState<Item[]> & PagingState;
  renderItem(item: Item): ReactElement;
  /** Scrolls with the rows. */
  header?: ReactNode;
  emptyState: ReactElement;
}

/** A virtualized list of a query's records. Use it in a Screen with `isScrollable={false}`. */
export function RecordList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  emptyState,
}: RecordListProps<Item>) {
  const loadNextPage = createPageLoader(query);
  return (
    <QueryView query={query}>
      {items => (
        <FlatList
          data={items}
          renderItem={({ item }) => renderItem(item)}
          ListHeaderComponent={
            header ? <View style={styles.header}>{header}</View> : null
          }
          ListEmptyComponent={emptyState}
          onEndReached={loadNextPage}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  header: { gap: spacing.md, paddingVertical: spacing.sm },
});
