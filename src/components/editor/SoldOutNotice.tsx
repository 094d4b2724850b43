import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { usePageOf } from './useDraft';
import { useWish } from '@/hooks/library/useLibrary';
import { markInStock } from '@/stores/edit';

/** Shows while saving would leave the wish marked sold out. The user may know better. */
export function SoldOutNotice({ id }: { id: string }): ReactElement | null {
  const saved = useWish(id)?.soldOutOn;
  const text = usePageOf(id, ({ soldOutOn, changes }) => {
    if (soldOutOn !== undefined) return soldOutOn && 'The page says that this is sold out.';
    // Another link ends the mark by itself.
    return saved && !('url' in changes) ? 'This is marked sold out.' : null;
  });
  if (!text) return null;
  return (
    <Notice text={text}>
      <Button kind="outlined" label="It's in stock" onPress={() => markInStock(id)} />
    </Notice>
  );
}
