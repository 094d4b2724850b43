import { useEffect, useState } from 'react';

/** Tabbing in from the browser's own controls sends a focus event, but no key event. */
const EVENTS = ['keydown', 'blur', 'focus'];

/**
 * Whether the keyboard has been used since `watching` became true. It renders before Tab moves the
 * focus.
 */
export function useKeyboardInUse(watching: boolean): boolean {
  const [used, setUsed] = useState(false);
  if (used && !watching) setUsed(false);

  useEffect(() => {
    if (!watching) return;
    const onEvent = ({ type, target }: Event): void => {
      if (type === 'keydown' || target === window) setUsed(true);
    };
    // Text fields stop key events from bubbling.
    for (const name of EVENTS) window.addEventListener(name, onEvent, { capture: true });
    return () =>
      EVENTS.forEach((name) => window.removeEventListener(name, onEvent, { capture: true }));
  }, [watching]);

  return used;
}
