import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Android's back key closes a sheet instead of the screen under it. */
export function useEscapeToDismiss(onDismiss: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
}
