import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import {
  currenciesInUse,
  NO_FILTERS,
  offerCategories,
  signalsInUse,
} from '@/domain/browse/filters';
import { SIGNAL_NAMES } from '@/domain/browse/signals';
import { amountAsText } from '@/domain/money/money';
import { PRIORITY_NAMES, STATUS_NAMES } from '@/domain/wish/status';
import {
  PRIORITIES,
  SIGNALS,
  STATUSES,
  type Filters,
  type Signal,
  type Wish,
} from '@/domain/types';
import { useToday } from '@/hooks/device/useToday';
import { usePriceHistories } from '@/hooks/library/useLibrary';
import { priceLimitSchema } from '@/schemas/filterForm';
import { deviceLocale } from '@/services/device/locale';
import { useSettingsStore } from '@/stores/preferences/settingsStore';
import { spacing } from '@/theme';
import { PriceLimit } from './PriceLimit';

interface Props {
  wishes: readonly Wish[];
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ wishes, filters, onApply, onClose }: Props): ReactElement {
  const [chosen, setChosen] = useState(filters);
  const offeredSignals = useOfferedSignals(wishes, filters.signals);
  const locale = deviceLocale();
  const defaultCurrency = useSettingsStore((settings) => settings.defaultCurrency);
  const currencies = [
    ...new Set([filters.priceUpTo?.currency ?? [], currenciesInUse(wishes)].flat()),
  ];
  const limit = useForm({
    resolver: zodResolver(priceLimitSchema(locale)),
    defaultValues: {
      amount: amountAsText(filters.priceUpTo?.amount ?? null, locale),
      currency: currencies[0] ?? defaultCurrency,
    },
  });
  const apply = (applied: Filters): void => {
    onClose();
    onApply(applied);
  };
  const applyChosen = (): void =>
    void limit.handleSubmit((priceUpTo) => apply({ ...chosen, priceUpTo }))();
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <>
          <Button
            kind="outlined"
            label="Reset"
            onPress={() => apply(NO_FILTERS)}
            style={styles.button}
          />
          <Button label="Apply" onPress={applyChosen} style={styles.button} />
        </>
      }
    >
      <Categories
        wishes={wishes}
        chosen={chosen.categories}
        onChange={(categories) => setChosen({ ...chosen, categories })}
      />
      <MultiSelect
        label="Status"
        options={STATUSES.map((key) => ({ key, name: STATUS_NAMES[key] }))}
        chosen={chosen.statuses}
        onChange={(statuses) => setChosen({ ...chosen, statuses })}
      />
      <MultiSelect
        label="Priority"
        options={PRIORITIES.map((key) => ({ key, name: PRIORITY_NAMES[key] }))}
        chosen={chosen.priorities}
        onChange={(priorities) => setChosen({ ...chosen, priorities })}
      />
      <PriceLimit form={limit} currencies={currencies} onSubmit={applyChosen} />
      {offeredSignals.length > 0 && (
        <MultiSelect
          label="Marked as"
          options={offeredSignals.map((key) => ({ key, name: SIGNAL_NAMES[key] }))}
          chosen={chosen.signals}
          onChange={(signals) => setChosen({ ...chosen, signals })}
        />
      )}
    </Sheet>
  );
}

/** An applied signal is offered even if no wish has it, so that it can be turned off. */
function useOfferedSignals(wishes: readonly Wish[], applied: readonly Signal[]): Signal[] {
  const today = useToday();
  const histories = usePriceHistories();
  const inUse = useMemo(() => signalsInUse(wishes, today, histories), [wishes, today, histories]);
  return SIGNALS.filter((signal) => inUse.includes(signal) || applied.includes(signal));
}

const FIRST_CATEGORIES = 12;

type CategoriesProps = Pick<Props, 'wishes'> &
  Pick<MultiSelectProps<string>, 'chosen' | 'onChange'>;

/** With many categories, it shows the most used, a search box and a button for more. */
function Categories({ wishes, chosen, onChange }: CategoriesProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [most, setMost] = useState(FIRST_CATEGORIES);
  const { offered, more } = offerCategories(wishes, chosen, typed, most);
  const [many] = useState(more);
  return (
    <>
      <MultiSelect label="Category" options={offered} chosen={chosen} onChange={onChange}>
        {many && (
          <SearchBox
            label="Find a category"
            value={typed}
            onChange={setTyped}
            style={styles.search}
          />
        )}
        {offered.length === 0 && (
          <Text quiet>{many ? 'No category has that name.' : 'No wish here has one yet.'}</Text>
        )}
      </MultiSelect>
      {more && (
        <Button
          kind="plain"
          label="More categories"
          onPress={() => setMost(most + 2 * FIRST_CATEGORIES)}
        />
      )}
    </>
  );
}

interface MultiSelectProps<Key> {
  label: string;
  options: { key: Key; name: string }[];
  chosen: Key[];
  onChange: (chosen: Key[]) => void;
  /** Rendered above the options. */
  children?: ReactNode;
}

function MultiSelect<Key extends string | number>({
  label,
  options,
  chosen,
  onChange,
  children,
}: MultiSelectProps<Key>): ReactElement {
  return (
    <Field label={label}>
      {children}
      <ChipRow role="group" label={label}>
        {options.map(({ key, name }) => (
          <Chip
            key={key}
            role="checkbox"
            label={name}
            chosen={chosen.includes(key)}
            onPress={() =>
              onChange(
                chosen.includes(key) ? chosen.filter((one) => one !== key) : [...chosen, key]
              )
            }
          />
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  search: { marginBottom: spacing.xs },
});
