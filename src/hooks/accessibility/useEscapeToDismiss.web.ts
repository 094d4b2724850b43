import { useEffect, useState } from 'react';

/** Escape closes a sheet, and the keyboard's focus then goes back to what opened it. */
export function useEscapeToDismiss(onDismiss: () => void): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useEffect(() => {
    const isCovered = (): boolean => Boolean(opener?.closest('[aria-hidden=true]'));
    opener?.blur();
    return () => {
      // Waits until the screen can take the focus again. Another sheet may have covered it by then.
      setTimeout(() => {
        if (document.activeElement === document.body && !isCovered())
          opener?.focus({ preventScroll: true });
      });
    };
  }, [opener]);

  useEffect(() => {
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') onDismiss();
    };
    // Text fields stop key events from bubbling.
    window.addEventListener('keydown', onKey, { capture: true });
    return () => window.removeEventListener('keydown', onKey, { capture: true });
  }, [onDismiss]);
}
