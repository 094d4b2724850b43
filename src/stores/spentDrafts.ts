import { formOf, pictureOf, type Draft, type WishForm } from '@/domain/drafts';
import type { Wish } from '@/domain/types';
import { wishFormSchema } from '@/schemas/forms';
import { deviceLocale } from '@/services/device/locale';
import { tables } from '@/services/storage/tables';
import { allDrafts, retireDrafts } from './draftStore';
import { findWish } from './wishStore';

function changesNothing(draft: Draft, wish: Wish): boolean {
  if (draft.awaitingPhoto || pictureOf(draft, wish) !== wish.imagePath) return false;
  const locale = deviceLocale();
  const { data } = wishFormSchema(locale).safeParse({ ...formOf(wish, locale), ...draft.changes });
  const fields = Object.keys(draft.changes) as (keyof WishForm)[];
  return data !== undefined && fields.every((field) => data[field] === wish[field]);
}

/** Its wish was saved or deleted. Judged by content, as the clock may have been set back. */
function isSpent(draft: Draft): boolean {
  const wish = findWish(draft.id);
  if (wish) return draft.isNew || changesNothing(draft, wish);
  return !draft.isNew && tables.wishes.unreadableCount === 0;
}

/** A stop may come between a wish's write and its draft's removal. For the turn of the load. */
export async function retireSpentDrafts(): Promise<void> {
  const spent = allDrafts().filter(isSpent);
  await retireDrafts(spent.map(({ id }) => id));
}
