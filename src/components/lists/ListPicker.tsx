import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { ALL_WISHES } from '@/domain/lists';
import { useLists } from '@/hooks/useLibrary';
import { ListEditor } from './ListEditor';
import { ListTag } from './ListTag';

interface Props {
  title: string;
  value?: string;
  /** A list not to offer. */
  except?: string;
  withAllWishes?: boolean;
  /** Shown when there is no list to choose and one has to be made. */
  reason?: string;
  onChoose: (listId: string) => void;
  onClose: () => void;
}

export function ListPicker(props: Props): ReactElement {
  const { title, value, except, withAllWishes, reason, onChoose, onClose } = props;
  const lists = useLists().filter(({ id }) => id !== except);
  const options = withAllWishes
    ? [{ id: ALL_WISHES, name: 'All wishes', tag: null }, ...lists]
    : lists;
  const [noneAtFirst] = useState(options.length === 0);
  const [creating, setCreating] = useState(noneAtFirst);

  if (creating) {
    return (
      <ListEditor
        reason={noneAtFirst ? reason : undefined}
        onSaved={({ id }) => onChoose(id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map(({ id, name, tag }) => (
          <Row
            key={id}
            label={name}
            leading={<ListTag tag={tag} />}
            chosen={id === value}
            onPress={() => {
              onClose();
              onChoose(id);
            }}
          />
        ))}
      </RowGroup>
      <Button kind="dashed" icon="add" label="New list" onPress={() => setCreating(true)} />
    </Sheet>
  );
}
