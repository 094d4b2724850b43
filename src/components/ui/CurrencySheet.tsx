import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { searchCurrencies } from '@/domain/money/currencies';
import { ownCurrencies } from '@/stores/preferences/ownCurrencies';
import { Row } from './Rows';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  value: string;
  onChoose: (code: string) => void;
  onClose: () => void;
}

export function CurrencySheet(props: Props): ReactElement {
  return (
    <Sheet tall title={props.title} onClose={props.onClose}>
      <CurrencySearch {...props} />
    </Sheet>
  );
}

function CurrencySearch({ value, onChoose, onClose }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const [own] = useState(() => [value, ...ownCurrencies()]);
  return (
    <>
      <SearchBox label="Search by code or name" value={query} onChange={setQuery} />
      <FlatList
        data={searchCurrencies(query, own)}
        keyExtractor={({ code }) => code}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Text quiet>No currency has that code or name.</Text>}
        renderItem={({ item: { code, name } }) => (
          <Row
            label={code}
            hint={name}
            chosen={code === value}
            onPress={() => {
              onChoose(code);
              onClose();
            }}
          />
        )}
      />
    </>
  );
}
