import { useLingui } from '@lingui/react/macro';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PagedQuery } from '@/api/paging';

import { Button } from './Button';
import { QueryView } from './QueryView';
import { Column } from './Stack';

interface Props<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  keyOf: (item: Item) => string;
  empty: ReactNode;
  header?: ReactNode;
  skeleton?: ReactNode;
  columns?: number;
  /** Runs with pull-to-refresh, for what the header shows. */
  onRefresh?: () => unknown;
}

function DrawnItem<Item>({
  item,
  renderItem,
}: { item: Item } & Pick<Props<Item>, 'renderItem'>): ReactElement {
  return renderItem(item);
}

// The list draws all its rows again whenever it adds a batch.
const Cell = memo(DrawnItem) as typeof DrawnItem;

/** Fills a `<Screen scroll={false}>`, and brings the side padding itself. */
export function PagedList<Item>({
  query,
  renderItem,
  keyOf,
  empty,
  header,
  skeleton,
  columns = 1,
  onRefresh,
}: Props<Item>): ReactElement {
  const { t } = useLingui();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await Promise.all([query.refetch(), onRefresh?.()]);
    setRefreshing(false);
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) void query.fetchNextPage();
  }

  return (
    <FlatList
      // FlatList cannot change its number of columns while mounted.
      key={columns}
      data={query.data}
      numColumns={columns}
      // Counted in rows, and a grid's rows are tall.
      initialNumToRender={columns > 1 ? 2 : 10}
      maxToRenderPerBatch={columns > 1 ? 3 : 10}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={columns > 1 ? styles.cell(columns, index % columns) : styles.line}>
          <Cell item={item} renderItem={renderItem} />
        </View>
      )}
      ListHeaderComponent={
        <Column gap="lg" style={header ? styles.header : undefined}>
          {header}
        </Column>
      }
      ListEmptyComponent={
        <View style={styles.line}>
          <QueryView query={query} skeleton={skeleton}>
            {() => empty}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.hasNextPage && (
            <Button
              variant="quiet"
              label={t`Show more`}
              busy={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </View>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshing={refreshing}
      onRefresh={() => void refresh()}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingHorizontal: theme.space.lg, paddingTop: theme.space.sm, paddingBottom: theme.space.lg },
  line: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.sm },
  cell: (columns: number, column: number) => ({
    width: `${100 / columns}%`,
    // Equal cells, with the screen's padding outside and one gutter between them.
    paddingLeft: theme.space.lg - (column * (2 * theme.space.lg - theme.space.sm)) / columns,
    paddingRight: theme.space.lg - ((columns - 1 - column) * (2 * theme.space.lg - theme.space.sm)) / columns,
    paddingBottom: theme.space.lg,
  }),
  footer: { padding: theme.space.sm },
}));
