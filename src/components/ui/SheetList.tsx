import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Caption } from './Rows';
import { Sheet } from './Sheet';
import { deviceLocale } from '@/services/device/locale';
import { colors, spacing } from '@/theme';

/** Up to this many rows are all drawn, in a sheet that is only as tall as they need. */
const FEW_ROWS = 12;

interface Props<Item> {
  title: string;
  header: ReactNode;
  /** An empty group is left out. */
  groups: (readonly [caption: string, items: readonly Item[]])[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  footer: ReactNode;
  holdsWork?: boolean;
  covered?: boolean;
  onClose: () => void;
}

/** A sheet of grouped rows, with a count in each caption. A long list is virtualized. */
export function SheetList<Item extends object>(props: Props<Item>): ReactElement {
  const { header, groups, keyOf, renderItem, ...sheet } = props;
  const rows = ([] as (Item | string)[]).concat(
    ...groups.flatMap(([caption, items]) =>
      items.length > 0 ? [`${caption} · ${items.length.toLocaleString(deviceLocale())}`, items] : []
    )
  );
  const keyOfRow = (row: Item | string): string => (typeof row === 'string' ? row : keyOf(row));
  const draw = (row: Item | string): ReactElement => (
    <View key={keyOfRow(row)} style={typeof row === 'string' ? styles.caption : styles.row}>
      {typeof row === 'string' ? <Caption>{row}</Caption> : renderItem(row)}
    </View>
  );
  const tall = rows.length > FEW_ROWS;
  return (
    <Sheet {...sheet} tall={tall}>
      {tall ? (
        <FlatList
          data={rows}
          keyExtractor={keyOfRow}
          renderItem={({ item }) => draw(item)}
          initialNumToRender={FEW_ROWS}
          windowSize={5}
          ListHeaderComponent={<View>{header}</View>}
          // Lets a keyboard scroll the list even when its rows hold no controls.
          tabIndex={0}
        />
      ) : (
        <View>
          {header}
          {rows.map(draw)}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { borderTopWidth: 1, borderColor: colors.hairline },
});
