import { useState, type ReactElement, type ReactNode } from 'react';
import { CheckPricesSheet } from '@/components/planner/CheckPricesSheet';
import { ExportRow, ShareListRow } from '@/components/send/SendRows';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import type { Wish, Wishlist } from '@/domain/types';
import { useLists } from '@/hooks/library/useLibrary';
import { DeleteListSheet } from './DeleteListSheet';
import { ListEditor } from './ListEditor';
import { ReorderSheet } from './ReorderSheet';

export type ListStep = 'menu' | 'rename' | 'delete' | 'reorder' | 'prices';

interface Props {
  /** None for All wishes. */
  list?: Wishlist;
  /** All that the list holds. */
  wishes: readonly Wish[];
  /** Those whose prices to check, where a view shows only some. */
  shown?: readonly Wish[];
  firstStep?: ListStep;
  /** A row to stand first. */
  children?: ReactNode;
  onClose: () => void;
}

/** What can be done with a list, from its card or its view, one sheet at a time. */
export function ListMenu(props: Props): ReactElement {
  const { list, wishes, shown = wishes, firstStep = 'menu', children, onClose } = props;
  const [step, setStep] = useState(firstStep);
  const several = useLists().length > 1;

  if (step === 'prices') return <CheckPricesSheet wishes={shown} onClose={onClose} />;
  if (list) {
    if (step === 'rename') return <ListEditor list={list} onClose={onClose} />;
    if (step === 'reorder') return <ReorderSheet listId={list.id} onClose={onClose} />;
    if (step === 'delete')
      return <DeleteListSheet list={list} count={wishes.length} onClose={onClose} />;
  }
  return (
    <Sheet title={list?.name ?? 'All wishes'} onClose={onClose}>
      {wishes.length > 0 && (
        <RowGroup>
          {children}
          <Row icon="refresh-outline" label="Check prices" onPress={() => setStep('prices')} />
          <ShareListRow list={list} onDone={onClose} />
          <ExportRow list={list} onDone={onClose} />
        </RowGroup>
      )}
      {list && (
        <RowGroup>
          <Row
            icon="create-outline"
            label="Rename or set budget"
            onPress={() => setStep('rename')}
          />
          {several && (
            <Row icon="swap-vertical" label="Reorder lists" onPress={() => setStep('reorder')} />
          )}
          <Row danger icon="trash-outline" label="Delete" onPress={() => setStep('delete')} />
        </RowGroup>
      )}
    </Sheet>
  );
}
