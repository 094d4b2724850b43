import type { ReactElement } from 'react';
import { FormField, type FormFieldProps } from '@/components/ui/FormField';
import type { TextFieldName } from '@/domain/draft/drafts';
import { usePageOf } from './useDraft';
import type { Editor } from './useWishForm';
import { editFields } from '@/stores/edit';

export interface DraftFieldProps extends FormFieldProps {
  editor: Editor;
  name: TextFieldName;
  /** The field that the keyboard's Next key goes to. */
  next?: TextFieldName;
  onLeave?: () => void;
}

function tooLongToTake(limit: number | undefined): string {
  const advice =
    limit === undefined ? '' : ` Use at most ${limit.toLocaleString('en')} characters.`;
  return `That text is too long to add.${advice}`;
}

/** A text field whose value lives in the draft. */
export function DraftField(props: DraftFieldProps): ReactElement {
  const { editor, next, onChangeText, onLeave, ...field } = props;
  const { id, form } = editor;
  const { name, limit } = field;
  const fromWebsite = usePageOf(id, (draft) => name in draft.loaded);
  return (
    <FormField
      control={form.control}
      fromWebsite={fromWebsite}
      onChangeText={(text) => {
        if (editFields(id, { [name]: text })) onChangeText?.(text);
        else form.setError(name, { message: tooLongToTake(limit) });
      }}
      onBlur={() => {
        onLeave?.();
        if (form.getValues(name) !== '') void form.trigger(name);
      }}
      {...(next && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        // A browser goes by this instead, and submits a field that wraps only when it is set.
        blurOnSubmit: field.wraps === true,
        onSubmitEditing: () => form.setFocus(next),
      })}
      {...field}
    />
  );
}
