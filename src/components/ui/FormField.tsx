import type { ReactElement, ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Counter, mayBeNearLimit } from './Counter';
import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export interface FormFieldProps extends TextBoxProps, Omit<FieldProps, 'error'> {
  /** The maximum length in characters. A counter appears close to it. */
  limit?: number;
  /** Renders content under the input, given its current text. */
  below?: (text: string) => ReactNode;
}

interface Props<Form extends FieldValues, Read> extends FormFieldProps {
  control: Control<Form, unknown, Read>;
  name: Path<Form>;
}

/** A text field of a react-hook-form form. A given `onChangeText` must set the value. */
export function FormField<Form extends FieldValues, Read>(props: Props<Form, Read>): ReactElement {
  const { control, name, ...rest } = props;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField ref={ref} value={value} error={error?.message} onChangeText={onChange} {...rest} />
  );
}

/** A text box with its label, counter and error. */
export function TextField(props: FormFieldProps & Pick<FieldProps, 'error'>): ReactElement {
  const { value = '', error, limit, below, aside, fromWebsite, narrow, hint, ...box } = props;
  return (
    <Field
      label={box.label}
      fromWebsite={fromWebsite}
      narrow={narrow}
      hint={hint}
      error={error}
      aside={
        limit !== undefined && mayBeNearLimit(value, limit) ? (
          <Counter text={value} limit={limit} />
        ) : (
          aside
        )
      }
    >
      <TextBox value={value} invalid={error !== undefined} autoComplete="off" {...box} />
      {below?.(value)}
    </Field>
  );
}
