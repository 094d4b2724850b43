import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { describeOrder, nameSort, SORT_WORDS, type Tab } from '@/domain/browse/orders';
import { GROUPING_NAMES } from '@/domain/browse/sections';
import { GROUPINGS, SORTS, type Grouping, type Order } from '@/domain/types';
import { useSettingsStore } from '@/stores/preferences/settingsStore';

interface Props {
  title: string;
  order: Order;
  tab?: Tab;
  reversible?: boolean;
  onChoose: (order: Order) => void;
  /** Offered to a view that has a sort of its own. */
  onFollowDefault?: () => void;
  grouping?: Grouping;
  onGroup?: (grouping: Grouping) => void;
  onClose: () => void;
}

export function SortSheet(props: Props): ReactElement {
  const { title, order, tab = 'all', reversible, onChoose, onFollowDefault, onClose } = props;
  const { grouping = 'none', onGroup } = props;
  const defaultSort = useSettingsStore((settings) => settings.defaultSort);
  const choose = (chosen: Order): void => {
    onClose();
    onChoose(chosen);
  };
  const opposite = { ...order, reversed: !order.reversed };
  const groupBy = onGroup && (
    <View style={styles.fill}>
      <Choices
        label="Group by"
        values={GROUPINGS}
        names={GROUPING_NAMES}
        value={grouping}
        onChange={(chosen) => {
          onClose();
          onGroup(chosen);
        }}
      />
    </View>
  );
  return (
    <Sheet title={title} footer={groupBy} onClose={onClose}>
      <RowGroup>
        {SORTS.map((sort) => {
          const offered = sort === order.sort ? order : { sort, reversed: false };
          return (
            <Row
              key={sort}
              label={nameSort(sort, tab, grouping)}
              hint={describeOrder(offered, tab)}
              chosen={sort === order.sort}
              onPress={() => choose(offered)}
            />
          );
        })}
      </RowGroup>
      {reversible && (
        <Button
          kind="outlined"
          icon="swap-vertical"
          label="Reverse order"
          spokenLabel={`Reverse order: ${describeOrder(opposite, tab)}`}
          onPress={() => choose(opposite)}
        />
      )}
      {onFollowDefault && (
        <Button
          kind="plain"
          label={`Follow the default sort (${SORT_WORDS[defaultSort].name})`}
          onPress={() => {
            onClose();
            onFollowDefault();
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
