import { usePathname } from 'expo-router';
import { useEffect } from 'react';

let holder: { path: string; onBack: () => void } | null = null;
let returning = false;

// Listeners on the window run in the order added, so this module must load before the router starts.
window.addEventListener('popstate', (event) => {
  const leaving = holder !== null && location.pathname !== holder.path;
  if (!leaving && !returning) return;
  event.stopImmediatePropagation();
  returning = leaving;
  // Only once the browser is back, or a quick answer would move it while it is still on its way.
  if (leaving) history.forward();
  else holder?.onBack();
});

/** While `held`, the browser's Back button, which the router does not guard, calls `onBack`. */
export function useBrowserBack(held: boolean, onBack: () => void): void {
  const path = usePathname();
  useEffect(() => {
    if (!held) return;
    holder = { path, onBack };
    return () => {
      holder = null;
      returning = false;
    };
  }, [held, path, onBack]);
}
