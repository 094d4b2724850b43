import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Rows';
import { wishesToShare } from '@/domain/export/text';
import type { Wish, Wishlist } from '@/domain/types';
import { useLists, useWishes } from '@/hooks/library/useLibrary';
import { exportWishes, shareWishes } from './send';

interface Props {
  /** Without a list, the row acts on all wishes. */
  list?: Wishlist;
  /** Closes the menu that holds the row. */
  onDone?: () => void;
}

const inList = (wishes: readonly Wish[], list?: Wishlist): readonly Wish[] =>
  list ? wishes.filter((wish) => wish.wishlistId === list.id) : wishes;

export function ShareListRow({ list, onDone }: Props): ReactElement {
  const wishes = useWishes();
  const share = (): void => {
    onDone?.();
    void shareWishes(wishesToShare(inList(wishes, list)), list?.name ?? 'My wishes');
  };
  return <Row icon="share-outline" label="Share as text" onPress={share} />;
}

export function ExportRow({ list, onDone }: Props): ReactElement {
  const wishes = useWishes();
  const lists = useLists();
  const save = (): void => {
    onDone?.();
    void exportWishes(inList(wishes, list), lists, list?.name ?? 'All wishes');
  };
  return (
    <Row
      icon="document-text-outline"
      label={list ? 'Export as CSV' : 'Export all as CSV'}
      onPress={save}
    />
  );
}
