import { useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Rows';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ALL_WISHES, summarizeLists } from '@/domain/library/lists';
import { countWishes, fold } from '@/domain/text/text';
import type { Wishlist } from '@/domain/types';
import { useLists, useWishes } from '@/hooks/library/useLibrary';
import { deviceLocale } from '@/services/device/locale';
import { ListEditor } from './ListEditor';
import { ListTag } from './ListTag';

/** About a screenful. */
const MOST_UNSEARCHED = 12;

type Option = Pick<Wishlist, 'id' | 'name' | 'tag'>;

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
  const options: Option[] = withAllWishes
    ? [{ id: ALL_WISHES, name: 'All wishes', tag: null }, ...lists]
    : lists;
  const wishes = useWishes();
  const summaries = useMemo(() => summarizeLists(wishes), [wishes]);
  const countListWishes = (id: string): number =>
    id === ALL_WISHES ? wishes.length : (summaries.get(id)?.count ?? 0);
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

  const choice = ({ id, name, tag }: Option): ReactElement => (
    <Row
      key={id}
      label={name}
      note={countWishes(countListWishes(id), deviceLocale())}
      leading={<ListTag tag={tag} />}
      chosen={id === value}
      onPress={() => {
        onClose();
        onChoose(id);
      }}
    />
  );
  const many = options.length > MOST_UNSEARCHED;
  return (
    <Sheet tall={many} title={title} onClose={onClose}>
      {many ? (
        <ListSearch options={options} draw={choice} />
      ) : (
        <RowGroup>{options.map(choice)}</RowGroup>
      )}
      <Button kind="dashed" icon="add" label="New list" onPress={() => setCreating(true)} />
    </Sheet>
  );
}

interface SearchProps {
  options: Option[];
  draw: (option: Option) => ReactElement;
}

function ListSearch({ options, draw }: SearchProps): ReactElement {
  const [typed, setTyped] = useState('');
  const sought = fold(typed.trim());
  return (
    <>
      <SearchBox label="Find a list" value={typed} onChange={setTyped} />
      <FlatList
        data={sought === '' ? options : options.filter(({ name }) => fold(name).includes(sought))}
        initialNumToRender={MOST_UNSEARCHED}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Text quiet>No list has that name.</Text>}
        renderItem={({ item }) => draw(item)}
      />
    </>
  );
}
