import { useEffect, useState } from 'react';

/** Tab also comes into a page from the browser's own controls, where no key of it is heard. */
const EVENTS = ['keydown', 'blur', 'focus'];

/** Whether the keyboard has come into play during this watch. It is drawn before the key acts. */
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
