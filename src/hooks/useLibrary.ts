import type { Wish, Wishlist } from '@/domain/types';
import { useListStore } from '@/stores/listStore';
import { useLoadStore } from '@/stores/loadStore';
import { useWishStore } from '@/stores/wishStore';

export function useWishesReady(): boolean {
  return useLoadStore((state) => state.phase === 'ready');
}

export function useWishes(): readonly Wish[] {
  return useWishStore((state) => state.wishes);
}

export function useWish(id: string): Wish | undefined {
  return useWishStore((state) => state.wishes.find((wish) => wish.id === id));
}

export function useLists(): readonly Wishlist[] {
  return useListStore((state) => state.lists);
}

export function useList(id: string): Wishlist | undefined {
  return useListStore((state) => state.lists.find((list) => list.id === id));
}
