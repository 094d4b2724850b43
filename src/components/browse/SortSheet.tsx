import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { describeOrder, getRanking, SORT_WORDS, type Tab } from '@/domain/browse/orders';
import { SORTS, type Order } from '@/domain/types';
import { useSettingsStore } from '@/stores/preferences/settingsStore';

interface Props {
  title: string;
  order: Order;
  tab?: Tab;
  reversible?: boolean;
  onChoose: (order: Order) => void;
  /** Offered to a view that has a sort of its own. */
  onFollowDefault?: () => void;
  onClose: () => void;
}

export function SortSheet(props: Props): ReactElement {
  const { title, order, tab = 'all', reversible, onChoose, onFollowDefault, onClose } = props;
  const defaultSort = useSettingsStore((settings) => settings.defaultSort);
  const choose = (chosen: Order): void => {
    onClose();
    onChoose(chosen);
  };
  const opposite = { ...order, reversed: !order.reversed };
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {SORTS.map((sort) => {
          const offered = sort === order.sort ? order : { sort, reversed: false };
          return (
            <Row
              key={sort}
              label={SORT_WORDS[getRanking(sort, tab)].name}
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
