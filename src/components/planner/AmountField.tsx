import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { FormField, type FormFieldProps } from '@/components/ui/FormField';

interface Props<Form extends FieldValues, Read> extends FormFieldProps {
  control: Control<Form, unknown, Read>;
}

/** The `amount` of a sheet's form. */
export function AmountField<Form extends { amount: string }, Read>(
  props: Props<Form, Read>
): ReactElement {
  return (
    <FormField
      name={'amount' as Path<Form>}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      {...props}
    />
  );
}
