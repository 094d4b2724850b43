import { useRef, useState } from 'react';

/** Ignores calls while one is under way, so that a double tap acts once. */
export function useSingleRun(): [running: boolean, run: (work: () => Promise<unknown>) => void] {
  const guard = useRef(false);
  const [running, setRunning] = useState(false);
  const run = (work: () => Promise<unknown>): void => {
    if (guard.current) return;
    guard.current = true;
    setRunning(true);
    void work().finally(() => {
      guard.current = false;
      setRunning(false);
    });
  };
  return [running, run];
}
