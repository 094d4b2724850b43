import { useIsFocused, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useLibraryStore } from '@/stores/library/libraryStore';

/** Once a wish that was there has been deleted, its screens leave the stack as this one shows. */
export function useCloseWithWish(id: string): void {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const exists = useLibraryStore(({ wishById }) => wishById.has(id));
  const existed = useRef(false);

  useEffect(() => {
    existed.current ||= exists;
    if (exists || !existed.current || !focused) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ params }) => (params as { id?: string })?.id !== id);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [id, exists, focused, navigation]);
}
