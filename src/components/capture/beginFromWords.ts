import { LIMITS } from '@/domain/limits';
import { asName } from '@/domain/links/nameFromLink';
import { tidyName } from '@/domain/text/text';
import { beginWish } from '@/stores/actions/editActions';
import { editFields } from '@/stores/edit';

export const TOO_LONG_FOR_A_WISH = 'That text is too long for a wish.';

/** Begins a wish named by the words, or none if they are too many. What a name can't hold goes into the notes. */
export function beginFromWords(words: string, listId?: string): string | null {
  if (words.length > LIMITS.typed) return null;
  const name = asName(words) ?? '';
  const id = beginWish({ listId, name });
  if (name !== tidyName(words)) editFields(id, { notes: words });
  return id;
}
