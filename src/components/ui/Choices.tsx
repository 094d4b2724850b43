import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Chip, ChipRow } from './Chip';
import { Field } from './Field';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  names: Record<Value & PropertyKey, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few values. Four stand two by two on a phone, so that none is left alone on a line. */
export function Choices<Value extends string | number>(props: Props<Value>): ReactElement {
  const { label, values, names, value, onChange } = props;
  return (
    <Field label={label}>
      <ChipRow role="radiogroup" label={label}>
        {values.map((one) => (
          <Chip
            key={one}
            role="radio"
            label={names[one]}
            chosen={one === value}
            onPress={() => onChange(one)}
            style={values.length > 3 ? styles.half : styles.share}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  share: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: spacing.xs },
  half: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: spacing.xs },
});
