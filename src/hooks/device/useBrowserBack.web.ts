import { usePathname } from 'expo-router';
import { useEffect } from 'react';

let guard: { path: string; onBack: () => void } | null = null;
let returning = false;

// Listeners on the window run in the order added, so this module must load before the router starts.
window.addEventListener('popstate', (event) => {
  const leaving = guard !== null && location.pathname !== guard.path;
  if (!leaving && !returning) return;
  event.stopImmediatePropagation();
  returning = leaving;
  // Undoes the Back first, so that `onBack` cannot navigate while the browser is still moving.
  if (leaving) history.forward();
  else guard?.onBack();
});

/** While `enabled`, the browser's Back button calls `onBack` instead of leaving the screen. */
export function useBrowserBack(enabled: boolean, onBack: () => void): void {
  const path = usePathname();
  useEffect(() => {
    if (!enabled) return;
    guard = { path, onBack };
    return () => {
      guard = null;
      returning = false;
    };
  }, [enabled, path, onBack]);
}
