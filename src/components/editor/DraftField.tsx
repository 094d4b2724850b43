import type { ReactElement } from 'react';
import { TextField, type FormFieldProps } from '@/components/ui/FormField';
import type { TextFieldName } from '@/domain/draft/drafts';
import { isFromWebsite } from '@/domain/draft/draftView';
import { editFields } from '@/stores/edit';
import { useDraftView, useInput, type Editor } from './useEditor';

export interface DraftFieldProps extends FormFieldProps {
  editor: Editor;
  name: TextFieldName;
  /** The field that the keyboard's Next key goes to. */
  next?: TextFieldName;
  onLeave?: () => void;
}

function describeTooLong(limit: number | undefined): string {
  const advice =
    limit === undefined ? '' : ` Use at most ${limit.toLocaleString('en')} characters.`;
  return `That text is too long to add.${advice}`;
}

/** A text field whose value lives in the draft. */
export function DraftField(props: DraftFieldProps): ReactElement {
  const { editor, next, onChangeText, onLeave, ...field } = props;
  const { name, limit } = field;
  const fromWebsite = useDraftView(editor, (view) => isFromWebsite(view, name));
  const { value, error, register } = useInput(editor, name);
  return (
    <TextField
      ref={register}
      value={value}
      error={error}
      fromWebsite={fromWebsite}
      onChangeText={(text) => {
        if (editFields(editor.id, { [name]: text })) onChangeText?.(text);
        else editor.showError(name, describeTooLong(limit));
      }}
      onBlur={() => {
        onLeave?.();
        if (value !== '') editor.validate(name);
      }}
      {...(next && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        // A browser goes by this instead, and submits a field that wraps only when it is set.
        blurOnSubmit: field.wraps === true,
        onSubmitEditing: () => editor.focus(next),
      })}
      {...field}
    />
  );
}
