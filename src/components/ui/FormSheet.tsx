import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSingleRun } from '@/hooks/async/useSingleRun';
import { describeSaveError } from '@/stores/screen/messageStore';
import { spacing } from '@/theme';
import { Button } from './Button';
import { ErrorText } from './Field';
import { Sheet } from './Sheet';

interface Props<Form extends FieldValues, Read> {
  title: string;
  form: UseFormReturn<Form, unknown, Read>;
  /** If it rejects, the sheet says why and keeps what was typed. */
  store: (values: Read) => Promise<unknown>;
  onClose: () => void;
  children: (save: () => void) => ReactNode;
}

/** A short form with Save at its foot, which closes once it is stored. */
export function FormSheet<Form extends FieldValues, Read>(props: Props<Form, Read>): ReactElement {
  const { title, form, store, onClose, children } = props;
  const { isDirty, errors } = useFormState({ control: form.control });
  const [saving, run] = useSingleRun();
  const save = (): void =>
    run(
      form.handleSubmit((values) =>
        store(values).then(onClose, (error: unknown) =>
          form.setError('root', { message: describeSaveError(error) })
        )
      )
    );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      holdsWork={isDirty}
      footer={
        <View style={styles.footer}>
          <ErrorText>{errors.root?.message}</ErrorText>
          <Button label="Save" busy={saving} onPress={save} />
        </View>
      }
    >
      {children(save)}
    </Sheet>
  );
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: spacing.sm } });
