import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Counter } from '@/components/ui/Counter';
import { ErrorText, Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextBox } from '@/components/ui/TextBox';
import { LIMITS } from '@/domain/limits';
import type { Wishlist } from '@/domain/types';
import { useSingleRun } from '@/hooks/useSingleRun';
import { listFormSchema, type ListForm } from '@/schemas/forms';
import { createList, editList } from '@/stores/listActions';
import { saveFailureText } from '@/stores/messageStore';
import { spacing } from '@/theme';
import { TagPicker } from './TagPicker';

interface Props {
  /** None makes a new list. */
  list?: Wishlist;
  /** Why a list is asked for. */
  reason?: string;
  onSaved?: (list: Wishlist) => void;
  onClose: () => void;
}

export function ListEditor({ list, reason, onSaved, onClose }: Props): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm<ListForm>({
    resolver: zodResolver(listFormSchema),
    defaultValues: { name: list?.name ?? '', tag: list?.tag ?? null },
  });
  const [saving, run] = useSingleRun();

  const store = async (form: ListForm): Promise<void> => {
    try {
      const saved = await (list ? editList(list.id, form) : createList(form));
      onClose();
      onSaved?.(saved);
    } catch (error) {
      setError('root', { message: saveFailureText(error) });
    }
  };
  const save = (): void => run(handleSubmit(store));

  return (
    <Sheet
      title={list ? 'Rename list' : 'New list'}
      onClose={onClose}
      holdsWork={formState.isDirty}
      footer={
        <View style={styles.footer}>
          <ErrorText>{formState.errors.root?.message}</ErrorText>
          <Button label="Save" busy={saving} onPress={save} />
        </View>
      }
    >
      {reason !== undefined && <Text quiet>{reason}</Text>}
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState: { error } }) => (
          <Field
            label="Name"
            error={error?.message}
            aside={<Counter text={field.value} limit={LIMITS.listName} />}
          >
            <TextBox
              ref={field.ref}
              label="Name"
              placeholder="Birthday, Home office…"
              autoFocus
              returnKeyType="done"
              invalid={error !== undefined}
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={save}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="tag"
        render={({ field }) => <TagPicker value={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: spacing.sm } });
