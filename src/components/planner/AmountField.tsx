import type { ReactElement, ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { TextBox, type TextBoxProps } from '@/components/ui/TextBox';
import { spacing } from '@/theme';

interface Props<Form extends FieldValues, Read> extends TextBoxProps {
  control: Control<Form, unknown, Read>;
  /** The currency, or its picker. */
  beside: ReactNode;
}

/** The `amount` of a sheet's form. */
export function AmountField<Form extends { amount: string }, Read>(
  props: Props<Form, Read>
): ReactElement {
  const { control, beside, onChangeText, ...box } = props;
  const { field, fieldState } = useController({ control, name: 'amount' as Path<Form> });
  return (
    <Field label={box.label} error={fieldState.error?.message}>
      <View style={styles.line}>
        <TextBox
          ref={field.ref}
          value={field.value}
          invalid={fieldState.invalid}
          inputMode="decimal"
          autoComplete="off"
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={(text) => {
            onChangeText?.(text);
            field.onChange(text);
          }}
          style={styles.box}
          {...box}
        />
        {beside}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  box: { flex: 1, minWidth: 0 },
});
