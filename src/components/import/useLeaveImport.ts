import { useNavigation } from 'expo-router';
import { ALL_WISHES } from '@/domain/library/lists';
import type { Wish } from '@/domain/types';
import { goBack, goHome, openView } from '@/services/navigation';

/** `show` leaves for the list that took the wishes, or All wishes where several did. */
export function useLeaveImport(): {
  show: (wishes: readonly Wish[]) => void;
  leaveMadeList: () => void;
} {
  // Links shared in can open the import over an editor, which must stay open.
  const overEditor = useNavigation()
    .getState()
    ?.routes.some(({ name }) => name.startsWith('wish/'));
  return {
    show: (wishes) => {
      if (overEditor) return goBack();
      const listId = wishes[0]?.wishlistId ?? ALL_WISHES;
      goHome();
      openView(wishes.every(({ wishlistId }) => wishlistId === listId) ? listId : ALL_WISHES);
    },
    leaveMadeList: () => void (overEditor || goHome()),
  };
}
