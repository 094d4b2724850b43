import { startTransition, useEffect, useState } from 'react';

/**
 * False until the first frame has been drawn, if `waits`. React's own deferred renders start at
 * once, and so hold that frame back.
 */
export function useAfterPaint(waits: boolean): boolean {
  const [painted, setPainted] = useState(!waits);
  useEffect(() => {
    if (painted) return;
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setPainted(true)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [painted]);
  return painted;
}
