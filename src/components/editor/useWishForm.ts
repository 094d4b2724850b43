import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { differences, hasUnsavedWork, PRICED_FIELDS, type WishForm } from '@/domain/draft/drafts';
import type { WishFields } from '@/domain/wish/wishes';
import { wishFormSchema } from '@/schemas/forms';
import { deviceLocale } from '@/services/device/locale';
import { openEdit } from '@/stores/actions/editActions';
import { getFormFields, findDraft, useDraftStore } from '@/stores/edit';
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
  const changed = differences(getFormFields(id), form.getValues());
  const names = Object.keys(changed) as (keyof WishForm)[];
  for (const name of names) form.setValue(name, changed[name] as never);

  if ('currency' in changed) names.push('price');
  if ('paidCurrency' in changed) names.push('amountPaid');
  const checked = names.filter((name) => form.getFieldState(name).invalid);
  if ('currency' in changed) checked.push('priceComfort');
  if (checked.length > 0) void form.trigger(checked);
}

/** The rules are built when they first judge something, which opening the editor need not wait for. */
const resolver: Resolver<WishForm, unknown, WishFields> = (...given) =>
  zodResolver(wishFormSchema(deviceLocale()))(...given);

export function useWishForm(id: string): Editor {
  const [options] = useState(() => ({
    defaultValues: getFormFields(id),
    resolver,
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
  // The wish's currency may have changed since the draft was left.
  useEffect(() => {
    if (editor.resumed) void form.trigger([...PRICED_FIELDS]);
  }, [editor, form]);
  return editor;
}
