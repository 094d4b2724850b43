import { useState, type ReactElement } from 'react';
import { deviceLocale } from '@/services/device/locale';
import { Button } from './Button';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 50;

interface Props<Item> {
  items: readonly Item[];
  /** Must give its element a key. */
  renderItem: (item: Item) => ReactElement;
}

/** A list of any length inside a scroll view. It draws its first few items, and more on request. */
export function ExpandableList<Item>({ items, renderItem }: Props<Item>): ReactElement {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  // One last item takes less room than the button would.
  const shown = items.length === limit + 1 ? items.length : limit;
  const more = Math.min(items.length - shown, SHOWN_PER_TAP);
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {more > 0 && (
        <Button
          kind="plain"
          label={`Show ${more.toLocaleString(deviceLocale())} more`}
          onPress={() => setLimit(shown + more)}
        />
      )}
    </>
  );
}
