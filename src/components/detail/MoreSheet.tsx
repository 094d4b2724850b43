import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AddWishSheet } from '@/components/capture/AddWishSheet';
import { ListPicker } from '@/components/lists/ListPicker';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { statusChanges } from '@/domain/planning/decisions';
import type { Wish } from '@/domain/types';
import { useSingleRun } from '@/hooks/async/useSingleRun';
import { useToday } from '@/hooks/device/useToday';
import { wishRoute } from '@/services/navigation';
import { moveToList } from '@/stores/actions/listActions';
import { changeStatus } from '@/stores/actions/planActions';
import { duplicateWish } from '@/stores/actions/wishActions';
import { showMessage, showErrorOnFailure } from '@/stores/screen/messageStore';
import { DeleteWishSheet } from './DeleteWishSheet';

interface Props {
  wish: Wish;
  onDelete: () => void;
  onClose: () => void;
}

/** What is done with a wish less often, one sheet at a time. */
export function MoreSheet({ wish, onDelete, onClose }: Props): ReactElement {
  const [step, setStep] = useState<'menu' | 'alternative' | 'move' | 'delete'>('menu');
  const [, runOnce] = useSingleRun();
  const canPause = statusChanges(wish, 'paused', useToday()) !== null;

  const move = (wishlistId: string): void => {
    if (wishlistId !== wish.wishlistId) void moveToList([wish], wishlistId);
  };
  const duplicate = async (): Promise<void> => {
    const copy = await duplicateWish(wish.id);
    onClose();
    router.replace(wishRoute(copy.id));
    showMessage('Duplicated. This is the copy.');
  };

  if (step === 'alternative') {
    return <AddWishSheet listId={wish.wishlistId} alternativeTo={wish.id} onClose={onClose} />;
  }
  if (step === 'move') {
    return (
      <ListPicker title="Move to list" value={wish.wishlistId} onChoose={move} onClose={onClose} />
    );
  }
  if (step === 'delete') {
    const pause = canPause ? () => changeStatus(wish, 'paused') : undefined;
    return <DeleteWishSheet wish={wish} onPause={pause} onDelete={onDelete} onClose={onClose} />;
  }
  return (
    <Sheet title={wish.name} onClose={onClose}>
      <RowGroup>
        <Row
          icon="git-compare-outline"
          label="Add an alternative"
          onPress={() => setStep('alternative')}
        />
        <Row icon="albums-outline" label="Move to list" onPress={() => setStep('move')} />
        <Row
          icon="copy-outline"
          label="Duplicate"
          onPress={() => runOnce(() => showErrorOnFailure(duplicate()))}
        />
        <Row danger icon="trash-outline" label="Delete" onPress={() => setStep('delete')} />
      </RowGroup>
    </Sheet>
  );
}
