import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { countWishes, quoted } from '@/domain/text';
import type { Wishlist } from '@/domain/types';
import { useLists } from '@/hooks/useLibrary';
import { deviceLocale } from '@/services/device/locale';
import { tellIfFails, showMessage } from '@/stores/messageStore';
import { deleteList } from '@/stores/listActions';
import { ListEditor } from './ListEditor';
import { ListPicker } from './ListPicker';

export type ListStep = 'menu' | 'rename' | 'delete' | 'move';

interface Props {
  list: Wishlist;
  count: number;
  firstStep: ListStep;
  onClose: () => void;
}

/** Renaming and deleting a list, one sheet at a time. */
export function ListMenu({ list, count, firstStep, onClose }: Props): ReactElement {
  const [step, setStep] = useState(firstStep);
  const onlyList = useLists().length === 1;

  const remove = async (moveTo: string | null): Promise<void> => {
    onClose();
    if (await tellIfFails(deleteList(list.id, moveTo), moveTo ? 'moved' : 'deleted'))
      showMessage(`Deleted ${quoted(list.name)}`);
  };

  if (step === 'rename') return <ListEditor list={list} onClose={onClose} />;
  if (step === 'move') {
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
  if (step === 'menu') {
    return (
      <Sheet title={list.name} onClose={onClose}>
        <RowGroup>
          <Row icon="create-outline" label="Rename" onPress={() => setStep('rename')} />
          <Row danger icon="trash-outline" label="Delete" onPress={() => setStep('delete')} />
        </RowGroup>
      </Sheet>
    );
  }
  return (
    <Sheet key="delete" title={`Delete ${quoted(list.name)}?`} onClose={onClose}>
      <Text>
        {count === 0
          ? 'This list is empty.'
          : `It holds ${countWishes(count, deviceLocale())}. Deleted wishes can't be brought back.`}
      </Text>
      {count > 0 && (
        <Button
          label={`Move wishes to ${onlyList ? 'a new' : 'another'} list`}
          onPress={() => setStep('move')}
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
