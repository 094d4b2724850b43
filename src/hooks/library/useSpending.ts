import { useMemo } from 'react';
import { calculateSpending, type Spending } from '@/domain/planning/budget';
import type { Wishlist } from '@/domain/types';
import { useLibraryStore } from '@/stores/library/libraryStore';
import { useToday } from '../device/useToday';
import { useWishesReady } from './useLibrary';

/** Null until the wishes have loaded, and for a list with no budget, which then never re-renders. */
export function useSpending(list: Wishlist | undefined): Spending | null {
  const today = useToday();
  const ready = useWishesReady();
  const wishes = useLibraryStore((library) => (ready && list?.budget ? library.wishes : null));
  return useMemo(
    () => (wishes && list?.budget ? calculateSpending(list.id, list.budget, wishes, today) : null),
    [list, wishes, today]
  );
}
