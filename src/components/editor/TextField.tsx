import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Counter } from '@/components/ui/Counter';
import { Field } from '@/components/ui/Field';
import { TextBox, type TextBoxProps } from '@/components/ui/TextBox';
import type { TextFieldName } from '@/domain/drafts';
import { useDraft } from '@/hooks/useDraft';
import type { Editor } from '@/hooks/useWishForm';
import { editFields } from '@/stores/edit';
import { spacing } from '@/theme';

export interface TextFieldProps extends TextBoxProps {
  editor: Editor;
  name: TextFieldName;
  limit?: number;
  /** The field that the keyboard's Next key goes to. */
  next?: TextFieldName;
  /** A control on the same line. */
  beside?: ReactNode;
  /** Stands over that control. */
  aside?: ReactNode;
}

function tooLongToTake(limit: number | undefined): string {
  const advice =
    limit === undefined ? '' : ` Use at most ${limit.toLocaleString('en')} characters.`;
  return `That text is too long to add.${advice}`;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { editor, name, limit, next, beside, aside, onChangeText, ...box } = props;
  const { id, form } = editor;
  const { field, fieldState } = useController({ control: form.control, name });
  const fromWebsite = useDraft(id, (draft) => name in draft.loaded);
  return (
    <Field
      label={box.label}
      fromWebsite={fromWebsite}
      error={fieldState.error?.message}
      aside={limit === undefined ? aside : <Counter text={field.value} limit={limit} />}
    >
      <View style={styles.line}>
        <TextBox
          ref={field.ref}
          value={field.value}
          invalid={fieldState.invalid}
          autoComplete="off"
          onChangeText={(text) => {
            if (editFields(id, { [name]: text })) onChangeText?.(text);
            else form.setError(name, { message: tooLongToTake(limit) });
          }}
          onBlur={() => field.value !== '' && form.trigger(name)}
          {...(next && {
            returnKeyType: 'next',
            submitBehavior: 'submit',
            // A browser goes by this instead, and submits a field that wraps only when it is set.
            blurOnSubmit: box.wraps === true,
            onSubmitEditing: () => form.setFocus(next),
          })}
          style={styles.box}
          {...box}
        />
        {beside}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minWidth: 0 },
});
