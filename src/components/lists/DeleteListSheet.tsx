import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { goHome } from '@/services/navigation';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { countWishes, inSentence, quoted } from '@/domain/text/text';
import type { Wishlist } from '@/domain/types';
import { useLists } from '@/hooks/library/useLibrary';
import { deviceLocale } from '@/services/device/locale';
import { findList } from '@/stores/library/libraryStore';
import { deleteList } from '@/stores/actions/listActions';
import { showMessage, showErrorOnFailure } from '@/stores/screen/messageStore';
import { ListPicker } from './ListPicker';

interface Props {
  list: Wishlist;
  count: number;
  onClose: () => void;
}

export function DeleteListSheet({ list, count, onClose }: Props): ReactElement {
  const [moving, setMoving] = useState(false);
  const onlyList = useLists().length === 1;
  const atHome = usePathname() === '/';
  const held = countWishes(count, deviceLocale());

  const remove = async (moveTo: string | null): Promise<void> => {
    onClose();
    if (!atHome) goHome();
    if (!(await showErrorOnFailure(deleteList(list.id, moveTo), moveTo ? 'moved' : 'deleted')))
      return;
    const target = moveTo === null ? undefined : findList(moveTo);
    showMessage(
      target ? `${held} moved to ${inSentence(target.name)}` : `Deleted ${quoted(list.name)}`
    );
  };

  if (moving) {
    return (
      <ListPicker
        title="Move wishes to"
        except={list.id}
        reason={`Name the list that takes the wishes from ${quoted(list.name)}.`}
        onChoose={remove}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={`Delete ${quoted(list.name)}?`} onClose={onClose}>
      <Text>
        {count === 0
          ? 'This list is empty.'
          : `It holds ${held}. Deleted wishes can't be brought back.`}
      </Text>
      {count > 0 && (
        <Button
          label={`Move wishes to ${onlyList ? 'a new' : 'another'} list`}
          onPress={() => setMoving(true)}
        />
      )}
      <Button
        kind="danger"
        label={count > 0 ? 'Delete list and wishes' : 'Delete list'}
        onPress={() => remove(null)}
      />
      <Button kind="outlined" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
