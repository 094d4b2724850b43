import type { ReactElement } from 'react';
import { changeStatus } from '@/components/browse/changeStatus';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { quoted } from '@/domain/text';
import type { Wish } from '@/domain/types';

interface Props {
  wish: Wish;
  onDelete: () => void;
  onClose: () => void;
}

export function DeleteWishSheet({ wish, onDelete, onClose }: Props): ReactElement {
  const pausable = wish.status !== 'paused';
  const closing = (act: () => unknown) => () => {
    onClose();
    act();
  };
  return (
    <Sheet title={`Delete ${quoted(wish.name)}?`} onClose={onClose}>
      <Text>{`A deleted wish can't be brought back.${pausable ? ' Pausing keeps it out of the way while you cool off.' : ''}`}</Text>
      {pausable && (
        <Button label="Pause instead" onPress={closing(() => changeStatus(wish, 'paused'))} />
      )}
      <Button kind="danger" label="Delete wish" onPress={closing(onDelete)} />
      <Button kind="outlined" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
