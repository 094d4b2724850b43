import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { quoted } from '@/domain/text/text';
import type { Wish } from '@/domain/types';

interface Props {
  wish: Wish;
  /** Offered instead of deleting, if pausing would change the wish. */
  onPause?: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function DeleteWishSheet({ wish, onPause, onDelete, onClose }: Props): ReactElement {
  const closing = (act: () => unknown) => () => {
    onClose();
    act();
  };
  return (
    <Sheet title={`Delete ${quoted(wish.name)}?`} onClose={onClose}>
      <Text>{`A deleted wish can't be brought back.${onPause ? ' Pausing keeps it out of the way while you cool off.' : ''}`}</Text>
      {onPause && (
        <Button
          label={wish.status === 'paused' ? 'Leave it paused' : 'Pause instead'}
          onPress={closing(onPause)}
        />
      )}
      <Button kind="danger" label="Delete wish" onPress={closing(onDelete)} />
      <Button kind="outlined" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
