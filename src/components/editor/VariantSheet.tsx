import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Row } from '@/components/ui/Rows';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { VariantOption } from '@/domain/draft/variantOptions';
import { optionKey, type VariantField } from '@/domain/page/variants';

export const OPTION_NOUNS: Record<VariantField, string> = { size: 'size', color: 'colour' };

export const AVAILABILITY_NOTES: Record<VariantOption['availability'], string | undefined> = {
  available: undefined,
  soldOut: 'sold out',
  unlisted: 'not listed',
};

interface Props {
  field: VariantField;
  options: VariantOption[];
  chosen?: VariantOption;
  onChoose: (value: string) => void;
  onClose: () => void;
}

/** Every size or colour, for when they are too many for a row of chips. */
export function VariantSheet(props: Props): ReactElement {
  return (
    <Sheet tall title={`Choose a ${OPTION_NOUNS[props.field]}`} onClose={props.onClose}>
      <OptionSearch {...props} />
    </Sheet>
  );
}

function OptionSearch({ field, options, chosen, onChoose, onClose }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const sought = optionKey(query);
  const noun = OPTION_NOUNS[field];
  return (
    <>
      <SearchBox label={`Find a ${noun}`} value={query} onChange={setQuery} />
      <FlatList
        data={options.filter(({ value }) => optionKey(value).includes(sought))}
        keyExtractor={({ value }) => value}
        initialNumToRender={14}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Text quiet>{`The page lists no such ${noun}.`}</Text>}
        renderItem={({ item }) => (
          <Row
            label={item.value}
            value={AVAILABILITY_NOTES[item.availability]}
            chosen={item === chosen}
            onPress={() => {
              onChoose(item.value);
              onClose();
            }}
          />
        )}
      />
    </>
  );
}
