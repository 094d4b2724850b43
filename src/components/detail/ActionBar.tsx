import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openEditor, wishRoute } from '@/services/navigation';
import { ListPicker } from '@/components/lists/ListPicker';
import { shareWishes } from '@/components/send/send';
import { BarButton } from '@/components/ui/BarButton';
import { FootBar } from '@/components/ui/Screen';
import { statusChanges } from '@/domain/decisions';
import type { Wish } from '@/domain/types';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useToday } from '@/hooks/useToday';
import { tellIfFails, showMessage } from '@/stores/screen/messageStore';
import { changeStatus } from '@/stores/actions/planActions';
import { moveToList } from '@/stores/actions/listActions';
import { duplicateWish } from '@/stores/actions/wishActions';
import { row, tones } from '@/theme';
import { DeleteWishSheet } from './DeleteWishSheet';

export function ActionBar({ wish, onDelete }: { wish: Wish; onDelete: () => void }): ReactElement {
  const { id } = wish;
  const [sheet, setSheet] = useState<'move' | 'delete' | null>(null);
  const [, runOnce] = useSingleRun();
  const canPause = statusChanges(wish, 'paused', useToday()) !== null;
  const close = (): void => setSheet(null);

  const move = (wishlistId: string): void => {
    if (wishlistId !== wish.wishlistId) void moveToList([wish], wishlistId);
  };
  const duplicate = async (): Promise<void> => {
    const copy = await duplicateWish(id);
    router.replace(wishRoute(copy.id));
    showMessage('Duplicated. This is the copy.');
  };

  return (
    <FootBar>
      <View style={styles.bar}>
        <BarButton icon="create-outline" label="Edit" onPress={() => openEditor(id, false)} />
        <BarButton icon="share-outline" label="Share" onPress={() => shareWishes([wish])} />
        <BarButton
          icon="albums-outline"
          label="Move"
          spokenLabel="Move to list"
          onPress={() => setSheet('move')}
        />
        <BarButton
          icon="copy-outline"
          label="Duplicate"
          onPress={() => runOnce(() => tellIfFails(duplicate()))}
        />
        <BarButton
          icon="trash-outline"
          label="Delete"
          color={tones.red.text}
          onPress={() => setSheet('delete')}
        />
      </View>
      {sheet === 'move' && (
        <ListPicker title="Move to list" value={wish.wishlistId} onChoose={move} onClose={close} />
      )}
      {sheet === 'delete' && (
        <DeleteWishSheet
          wish={wish}
          onPause={canPause ? () => changeStatus(wish, 'paused') : undefined}
          onDelete={onDelete}
          onClose={close}
        />
      )}
    </FootBar>
  );
}

const styles = StyleSheet.create({ bar: row });
