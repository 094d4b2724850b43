import type { ReactElement } from 'react';
import type { Wishlist } from '@/domain/types';
import { useLists } from '@/hooks/library/useLibrary';
import { reorderLists } from '@/stores/actions/listActions';
import { ListTag } from './ListTag';
import { OrderSheet } from './OrderSheet';

interface Props {
  /** The list that the arrows move at first. */
  listId: string;
  onClose: () => void;
}

const getLabel = ({ name }: Wishlist): string => name;
const renderTag = ({ tag }: Wishlist): ReactElement => <ListTag tag={tag} />;

export function ReorderSheet({ listId, onClose }: Props): ReactElement {
  return (
    <OrderSheet
      title="Reorder lists"
      noun="list"
      items={useLists()}
      initialId={listId}
      getLabel={getLabel}
      renderLeading={renderTag}
      onMove={({ order }) => reorderLists(order.map(({ id }) => id))}
      onClose={onClose}
    />
  );
}
