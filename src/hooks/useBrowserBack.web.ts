import { useEffect } from 'react';

let holder: (() => void) | null = null;
let returning = false;

// Listeners on the window run in the order added, so this module must load before the router starts.
window.addEventListener('popstate', (event) => {
  if (!holder && !returning) return;
  event.stopImmediatePropagation();
  returning = !returning;
  if (!returning) return;
  history.forward();
  holder?.();
});

/** While `held`, the browser's Back button, which the router does not guard, calls `onBack`. */
export function useBrowserBack(held: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!held) return;
    holder = onBack;
    return () => {
      holder = null;
      returning = false;
    };
  }, [held, onBack]);
}
