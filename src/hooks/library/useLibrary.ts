import type { PriceHistory, Wish, Wishlist } from '@/domain/types';
import { useLibraryStore } from '@/stores/library/libraryStore';
import { useLoadStore } from '@/stores/library/loadStore';

export function useWishesReady(): boolean {
  return useLoadStore((state) => state.phase === 'ready');
}

export function useWishes(): readonly Wish[] {
  return useLibraryStore((library) => library.wishes);
}

export function useWish(id: string): Wish | undefined {
  return useLibraryStore((library) => library.wishById.get(id));
}

/** By wish id. A wish whose price has never changed has none. */
export function usePriceHistories(): ReadonlyMap<string, PriceHistory> {
  return useLibraryStore((library) => library.histories);
}

export function useLists(): readonly Wishlist[] {
  return useLibraryStore((library) => library.lists);
}

export function useList(id: string): Wishlist | undefined {
  return useLibraryStore((library) => library.lists.find((list) => list.id === id));
}
