import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, type RefObject } from 'react';

type PlaceProps<Item> = Pick<FlashListProps<Item>, 'initialScrollIndex' | 'onScroll'> & {
  ref: RefObject<FlashListRef<Item> | null>;
};

/**
 * Props for a list that is remounted when its `columns` change: the new one starts at the item
 * that was on top. A new `arrangement` (sort, tab, search or filters) starts at the top instead.
 */
export function usePlace<Item>(columns: number, arrangement: string): PlaceProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const topIndex = useRef(0);

  useLayoutEffect(() => {
    topIndex.current = 0;
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [arrangement]);

  const initialScrollIndex = useMemo(
    () => (topIndex.current >= columns ? topIndex.current : undefined),
    [columns]
  );

  const onScroll: PlaceProps<Item>['onScroll'] = ({ nativeEvent: { contentOffset } }) => {
    const list = ref.current;
    if (!list) return;
    const isOnTop = (index: number): boolean => {
      const { y = 0, height = 0 } = list.getLayout(index) ?? {};
      return y <= contentOffset.y + 1 && contentOffset.y + 1 < y + height;
    };
    // Staying on the same item of a grid line lets a toggle and a toggle back end where they began.
    if (!isOnTop(topIndex.current)) topIndex.current = Math.max(0, list.getFirstVisibleIndex());
  };

  return { ref, initialScrollIndex, onScroll };
}
