import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Query, Row } from '@/domain/browse/pipeline';
import type { Layout, Wish } from '@/domain/types';
import { useColumns } from '@/hooks/useColumns';
import { usePlace } from '@/hooks/usePlace';
import { spacing } from '@/theme';
import { DividerRow } from './DividerRow';
import { WishMenu } from './WishMenu';
import { WishRow } from './WishRow';
import { WishTile } from './WishTile';

interface Props {
  rows: Row[];
  query: Query;
  layout: Layout;
  onUnfold: (unfolded: boolean) => void;
}

const keyOf = (row: Row): string => row.id;
const typeOf = (row: Row): string => ('divider' in row ? 'divider' : 'wish');

function spanOf(layout: { span?: number }, row: Row, _index: number, columns: number): void {
  layout.span = 'divider' in row ? columns : 1;
}

// Otherwise the list would follow its old first wish to wherever a new sort puts it.
const FIXED_OFFSET = { disabled: true };

/** The virtualised grid or list. */
export function WishCollection({ rows, query, layout, onUnfold }: Props): ReactElement {
  const { order, today, tab, search, filters } = query;
  const gridColumns = useColumns();
  const columns = layout === 'grid' ? gridColumns : 1;
  const [menuFor, setMenuFor] = useState<Wish | null>(null);
  const place = usePlace<Row>(columns, JSON.stringify([order, tab, search, filters]));

  const renderItem: ListRenderItem<Row> = useCallback(
    ({ item }) => {
      if ('divider' in item) return <DividerRow row={item} layout={layout} onUnfold={onUnfold} />;
      const cell = { wish: item, today, onLongPress: setMenuFor };
      return layout === 'grid' ? <WishTile {...cell} sort={order.sort} /> : <WishRow {...cell} />;
    },
    [layout, order.sort, today, onUnfold]
  );

  return (
    <View style={[styles.frame, layout === 'grid' && styles.grid]}>
      <FlashList
        key={columns}
        {...place}
        testID="wishes"
        data={rows}
        numColumns={columns}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        overrideItemLayout={layout === 'grid' ? spanOf : undefined}
        maintainVisibleContentPosition={FIXED_OFFSET}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {menuFor && <WishMenu wish={menuFor} onClose={() => setMenuFor(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  grid: { paddingHorizontal: spacing.sm },
  content: { paddingBottom: spacing.md },
});
