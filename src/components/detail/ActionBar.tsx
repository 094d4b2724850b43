import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack, openEditor, wishRoute } from '@/components/frame/navigation';
import { ListPicker } from '@/components/lists/ListPicker';
import { BarButton } from '@/components/ui/BarButton';
import { FootBar } from '@/components/ui/Screen';
import type { Wish } from '@/domain/types';
import { useSingleRun } from '@/hooks/useSingleRun';
import { openWebLink } from '@/services/device/system';
import { findList } from '@/stores/libraryStore';
import { tellIfFails, showMessage } from '@/stores/messageStore';
import { changeWish, deleteWishes, duplicateWish } from '@/stores/wishActions';
import { row, tones } from '@/theme';
import { DeleteWishSheet } from './DeleteWishSheet';

export function ActionBar({ wish }: { wish: Wish }): ReactElement {
  const { id, url } = wish;
  const [sheet, setSheet] = useState<'move' | 'delete' | null>(null);
  const [, runOnce] = useSingleRun();
  const close = (): void => setSheet(null);

  const move = async (wishlistId: string): Promise<void> => {
    if (await tellIfFails(changeWish(id, { wishlistId })))
      showMessage(`Moved to ${findList(wishlistId)?.name}`);
  };
  const duplicate = async (): Promise<void> => {
    const copy = await duplicateWish(id);
    router.replace(wishRoute(copy.id));
    showMessage('Duplicated. This is the copy.');
  };
  const remove = async (): Promise<void> => {
    await deleteWishes([id]);
    goBack();
    showMessage('Wish deleted');
  };

  return (
    <FootBar>
      <View style={styles.bar}>
        <BarButton icon="create-outline" label="Edit" onPress={() => openEditor(id, false)} />
        {url !== null && (
          <BarButton
            icon="open-outline"
            label="Open link"
            onPress={() => openWebLink(url).catch(() => showMessage("Couldn't open the link."))}
          />
        )}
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
        <DeleteWishSheet wish={wish} onDelete={() => tellIfFails(remove())} onClose={close} />
      )}
    </FootBar>
  );
}

const styles = StyleSheet.create({ bar: row });
