import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/domain/limits';
import { isNameInUse } from '@/domain/lists';
import type { Wishlist } from '@/domain/types';
import { listFormSchema, type ListForm } from '@/schemas/forms';
import { allLists } from '@/stores/library/libraryStore';
import { createList, editList } from '@/stores/actions/listActions';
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
  const form = useForm<ListForm>({
    resolver: zodResolver(listFormSchema),
    defaultValues: { name: list?.name ?? '', tag: list?.tag ?? null },
  });
  const { control } = form;
  // As they were before Save, which would have the new list take its own name.
  const [lists] = useState(allLists);
  const saved = useRef<Wishlist>(null);

  const store = async (values: ListForm): Promise<void> => {
    saved.current = await (list ? editList(list.id, values) : createList(values));
  };
  const close = (): void => {
    onClose();
    if (saved.current) onSaved?.(saved.current);
  };

  return (
    <FormSheet title={list ? 'Rename list' : 'New list'} form={form} store={store} onClose={close}>
      {(save) => (
        <>
          {reason !== undefined && <Text quiet>{reason}</Text>}
          <FormField
            control={control}
            name="name"
            label="Name"
            limit={LIMITS.listName}
            placeholder="Birthday, Home office…"
            autoFocus
            returnKeyType="done"
            onSubmitEditing={save}
            below={(name) =>
              isNameInUse(lists, name, list?.id) && (
                <Notice text="Another list already has this name." />
              )
            }
          />
          <Controller
            control={control}
            name="tag"
            render={({ field }) => <TagPicker value={field.value} onChange={field.onChange} />}
          />
        </>
      )}
    </FormSheet>
  );
}
