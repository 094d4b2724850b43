import { useState, type ReactElement } from 'react';
import { SortSheet } from '@/components/browse/SortSheet';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { Row, RowGroup } from '@/components/ui/Rows';
import { SORT_WORDS } from '@/domain/browse/orders';
import { changeSetting, useSettingsStore } from '@/stores/preferences/settingsStore';
import { showErrorOnFailure } from '@/stores/screen/messageStore';

export function DefaultsGroup(): ReactElement {
  const { defaultCurrency, defaultSort } = useSettingsStore();
  const [sheet, setSheet] = useState<'currency' | 'sort' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <>
      <RowGroup caption="Defaults">
        <Row
          label="Default currency"
          value={defaultCurrency}
          onPress={() => setSheet('currency')}
        />
        <Row
          label="Default sort"
          value={SORT_WORDS[defaultSort].name}
          onPress={() => setSheet('sort')}
        />
      </RowGroup>
      {sheet === 'currency' && (
        <CurrencySheet
          title="Default currency"
          value={defaultCurrency}
          onChoose={(code) => showErrorOnFailure(changeSetting('defaultCurrency', code))}
          onClose={close}
        />
      )}
      {sheet === 'sort' && (
        <SortSheet
          title="Default sort"
          order={{ sort: defaultSort, reversed: false }}
          onChoose={({ sort }) => showErrorOnFailure(changeSetting('defaultSort', sort))}
          onClose={close}
        />
      )}
    </>
  );
}
