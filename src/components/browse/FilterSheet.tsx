import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { categoriesInUse, NO_FILTERS } from '@/domain/browse/filters';
import { PRIORITY_NAMES, STATUS_NAMES } from '@/domain/status';
import { PRIORITIES, STATUSES, type Filters, type Wish } from '@/domain/types';

interface Props {
  wishes: readonly Wish[];
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ wishes, filters, onApply, onClose }: Props): ReactElement {
  const [chosen, setChosen] = useState(filters);
  const [categories] = useState(() => categoriesInUse(wishes));
  const apply = (applied: Filters): void => {
    onClose();
    onApply(applied);
  };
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
          <Button label="Apply" onPress={() => apply(chosen)} style={styles.button} />
        </>
      }
    >
      <AnyOf
        label="Priority"
        options={PRIORITIES.map((key) => ({ key, name: PRIORITY_NAMES[key] }))}
        chosen={chosen.priorities}
        onChange={(priorities) => setChosen({ ...chosen, priorities })}
      />
      <AnyOf
        label="Status"
        options={STATUSES.map((key) => ({ key, name: STATUS_NAMES[key] }))}
        chosen={chosen.statuses}
        onChange={(statuses) => setChosen({ ...chosen, statuses })}
      />
      <AnyOf
        label="Category"
        options={categories}
        chosen={chosen.categories}
        onChange={(keys) => setChosen({ ...chosen, categories: keys })}
      />
    </Sheet>
  );
}

interface AnyOfProps<Key> {
  label: string;
  options: { key: Key; name: string }[];
  chosen: Key[];
  onChange: (chosen: Key[]) => void;
}

function AnyOf<Key extends string | number>({
  label,
  options,
  chosen,
  onChange,
}: AnyOfProps<Key>): ReactElement {
  return (
    <Field label={label}>
      {options.length === 0 && <Text quiet>No wish here has one yet.</Text>}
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

const styles = StyleSheet.create({ button: { flex: 1 } });
