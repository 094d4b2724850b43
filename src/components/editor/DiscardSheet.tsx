import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface Props {
  isNew: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ isNew, onDiscard, onClose }: Props): ReactElement {
  return (
    <Sheet title={isNew ? 'Discard this wish?' : 'Discard your changes?'} onClose={onClose}>
      <Text>{isNew ? "It hasn't been saved." : 'The wish stays as it was last saved.'}</Text>
      <Button label="Keep editing" onPress={onClose} />
      <Button
        kind="danger"
        label="Discard"
        onPress={() => {
          onClose();
          onDiscard();
        }}
      />
    </Sheet>
  );
}
