import { withFields } from '@/domain/draft/draftEdits';
import type { WishForm } from '@/domain/draft/drafts';
import { LIMITS } from '@/domain/limits';
import { allDrafts } from '../library/draftStore';
import { updateDraft } from './draftStorage';

/** Returns false, and changes nothing, for text too long to keep in a draft. */
export function editFields(id: string, fields: Partial<WishForm>): boolean {
  if (Object.values(fields).some((value) => String(value).length > LIMITS.typed)) return false;
  void updateDraft(id, (view) => withFields(view, fields));
  return true;
}

export async function moveNewDrafts(fromListId: string, wishlistId: string): Promise<void> {
  const moving = allDrafts().filter((one) => one.isNew && one.changes.wishlistId === fromListId);
  await Promise.all(
    moving.map(({ id }) => updateDraft(id, (view) => withFields(view, { wishlistId })))
  );
}
