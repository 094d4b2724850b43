import { router } from 'expo-router';
import { openView } from '@/components/frame/navigation';
import { ALL_WISHES } from '@/domain/lists';
import type { Wish } from '@/domain/types';

/** Leaves the import for the list that took the wishes, or All wishes where several did. */
export function showImported(wishes: readonly Wish[]): void {
  const listId = wishes[0]?.wishlistId ?? ALL_WISHES;
  router.dismissTo('/');
  openView(wishes.every(({ wishlistId }) => wishlistId === listId) ? listId : ALL_WISHES);
}
