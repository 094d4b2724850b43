import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { afterNativeMount } from '@/services/scheduling/afterNativeMount';
import { useLibraryStore } from '@/stores/library/libraryStore';
import { isLibraryOpen } from '@/stores/library/loadStore';

/** A long page is measured a few lines at a time. It has ended once it stops growing for so long. */
const SETTLES_MS = 1000;

/** Scrolls to the end of the cards, where a new list stands. Gives the page's `onContentSizeChange`. */
export function useShowingNewList(
  scroller: RefObject<FlatList | null>
): (width: number, height: number) => void {
  const until = useRef(0);
  useEffect(
    () =>
      useLibraryStore.subscribe((now, before) => {
        if (!isLibraryOpen() || now.lists.length !== before.lists.length + 1) return;
        until.current = Date.now() + SETTLES_MS;
        // A card that only fills a line makes the page no longer.
        scroller.current?.scrollToEnd({ animated: false });
      }),
    [scroller]
  );
  return (_width, height) => {
    if (Date.now() >= until.current) return;
    until.current = Date.now() + SETTLES_MS;
    afterNativeMount(() => scroller.current?.scrollToOffset({ offset: height, animated: false }));
  };
}
