import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { differences, formOf, hasUnsavedWork, stillLoaded, type WishForm } from '@/domain/drafts';
import type { WishFields } from '@/domain/wishes';
import { wishFormSchema } from '@/schemas/forms';
import { deviceLocale } from '@/services/device/locale';
import { changeDraft, findDraft, putDraft } from '@/stores/draftStore';
import { draftToOpen, presetListId, releaseDraft } from '@/stores/editorActions';
import { findWish } from '@/stores/wishStore';

/** Stays the same object while the editor is open, so passing it down re-renders nothing. */
export interface Editor {
  id: string;
  isNew: boolean;
  /** It opened on unsaved changes to a saved wish. */
  resumed: boolean;
  form: UseFormReturn<WishForm, unknown, WishFields>;
}

/** The form of one wish. Every change goes on to its draft, which outlives the app. */
export function useWishForm(id: string): Editor {
  const [{ draft, saved, defaultValues, resolver }] = useState(() => {
    const draft = draftToOpen(id);
    const saved = formOf(findWish(id), deviceLocale());
    const values = { ...saved, ...draft.changes };
    return {
      draft,
      saved,
      defaultValues: { ...values, wishlistId: presetListId(values.wishlistId) },
      resolver: zodResolver(wishFormSchema(deviceLocale())),
    };
  });
  const form = useForm<WishForm, unknown, WishFields>({ defaultValues, resolver });

  useEffect(() => {
    const record = (values: WishForm): void => {
      const before = findDraft(id);
      if (!before) return;
      const changes = differences(values, saved);
      void changeDraft(id, {
        changes,
        loaded: stillLoaded(before.loaded, values),
        websiteImageUrl: changes.url === before.changes.url ? before.websiteImageUrl : null,
      });
    };
    if (!findDraft(id)) void putDraft(draft);
    record(form.getValues());
    const stop = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => record(values),
    });
    return () => {
      stop();
      releaseDraft(id);
    };
  }, [id, draft, saved, form]);

  const [editor] = useState(() => ({
    id,
    isNew: draft.isNew,
    resumed: !draft.isNew && hasUnsavedWork(draft),
    form,
  }));
  return editor;
}
