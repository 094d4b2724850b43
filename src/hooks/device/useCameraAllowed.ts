import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { hasCameraAccess } from '@/services/images/cameraAccess';

/** Calls back when the user returns to the app with the camera allowed. It never asks for it. */
export function useCameraAllowed(onAllowed: () => void): void {
  const report = useEffectEvent(onAllowed);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await hasCameraAccess().catch(() => false))) report();
    });
    return () => subscription.remove();
  }, []);
}
