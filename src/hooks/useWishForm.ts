import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { AMOUNTS_IN_CURRENCY, differences, hasUnsavedWork, type WishForm } from '@/domain/drafts';
import type { WishFields } from '@/domain/wishes';
import { wishFormSchema } from '@/schemas/forms';
import { deviceLocale } from '@/services/device/locale';
import { fieldsOf, findDraft, openEdit, useDraftStore } from '@/stores/edit';
import { findWish, useLibraryStore } from '@/stores/library/libraryStore';

type Form = UseFormReturn<WishForm, unknown, WishFields>;

/** Stays the same object while the editor is open, so passing it down re-renders nothing. */
export interface Editor {
  id: string;
  isNew: boolean;
  /** It opened on unsaved changes to a saved wish. */
  resumed: boolean;
  /** Shows the draft, and holds its errors and focus. Change a field with `editFields`. */
  form: Form;
}

/** An error is checked again as its field changes, and a new currency may mend or cause one. */
function showDraft(id: string, form: Form): void {
  if (!findDraft(id)) return;
  const changed = differences(fieldsOf(id), form.getValues());
  const names = Object.keys(changed) as (keyof WishForm)[];
  for (const name of names) form.setValue(name, changed[name] as never);

  const newCurrency = changed.currency !== undefined;
  const checked = [...names, ...(newCurrency ? (['price'] as const) : [])].filter(
    (name) => form.getFieldState(name).invalid
  );
  if (newCurrency) checked.push(...AMOUNTS_IN_CURRENCY);
  if (checked.length > 0) void form.trigger(checked);
}

export function useWishForm(id: string): Editor {
  const [options] = useState(() => ({
    defaultValues: fieldsOf(id),
    resolver: zodResolver(wishFormSchema(deviceLocale())),
  }));
  const form = useForm<WishForm, unknown, WishFields>(options);

  useLayoutEffect(() => {
    const show = (): void => showDraft(id, form);
    const stops = [useDraftStore.subscribe(show), useLibraryStore.subscribe(show), openEdit(id)];
    return () => stops.forEach((stop) => stop());
  }, [id, form]);

  const [editor] = useState(() => {
    const draft = findDraft(id);
    const isNew = draft?.isNew ?? !findWish(id);
    return { id, isNew, resumed: !isNew && draft !== undefined && hasUnsavedWork(draft), form };
  });
  return editor;
}
