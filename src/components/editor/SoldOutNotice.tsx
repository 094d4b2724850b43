import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { DraftView } from '@/domain/draft/draftView';
import { isOtherVariant } from '@/domain/page/variants';
import { markInStock } from '@/stores/edit';
import { useDraftView, type Editor } from './useEditor';

function describeSoldOut({ soldOutOn, wish, draft, form }: DraftView): string | null {
  if (soldOutOn !== undefined) return soldOutOn && 'The page says that this is sold out.';
  if (!wish?.soldOutOn) return null;
  // Saving another link, size or colour ends the mark.
  return 'url' in draft.changes || isOtherVariant(wish, form) ? null : 'This is marked sold out.';
}

/** Shows while saving would leave the wish marked sold out. The user may know better. */
export function SoldOutNotice({ editor }: { editor: Editor }): ReactElement | null {
  const text = useDraftView(editor, describeSoldOut);
  if (text === null) return null;
  return (
    <Notice text={text}>
      <Button kind="outlined" label="It's in stock" onPress={() => markInStock(editor.id)} />
    </Notice>
  );
}
