import { useNavigation } from 'expo-router';
import { goBack, goHome, openView } from '@/services/navigation';
import { ALL_WISHES } from '@/domain/lists';
import type { Wish } from '@/domain/types';

/** Leaves the import for the list that took the wishes, or All wishes where several did. */
export function useShowImported(): (wishes: readonly Wish[]) => void {
  const navigation = useNavigation();
  return (wishes) => {
    // Links shared in can open the import over an editor, which must stay open.
    if (navigation.getState()?.routes.some(({ name }) => name.startsWith('wish/'))) return goBack();
    const listId = wishes[0]?.wishlistId ?? ALL_WISHES;
    goHome();
    openView(wishes.every(({ wishlistId }) => wishlistId === listId) ? listId : ALL_WISHES);
  };
}
