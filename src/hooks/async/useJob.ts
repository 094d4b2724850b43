import { useCallback, useEffect, useRef, useState } from 'react';

export interface Job<Progress> {
  /** What the work last reported, or null while none runs. */
  progress: Progress | null;
  /**
   * Cancels any earlier work. `work` should resolve soon after its signal aborts. Resolves to its
   * result, or to null if the component has unmounted or newer work has begun.
   */
  start: <Result>(
    progress: Progress,
    work: (signal: AbortSignal, report: (progress: Progress) => void) => Promise<Result>
  ) => Promise<Result | null>;
  cancel: () => void;
}

/** Runs long work that reports progress and can be cancelled. Unmounting cancels it. */
export function useJob<Progress>(): Job<Progress> {
  const [progress, setProgress] = useState<Progress | null>(null);
  const current = useRef<AbortController>(null);
  const cancel = useCallback(() => current.current?.abort(), []);

  useEffect(
    () => () => {
      cancel();
      current.current = null;
    },
    [cancel]
  );

  const start: Job<Progress>['start'] = useCallback(
    async (initialProgress, work) => {
      cancel();
      const controller = (current.current = new AbortController());
      const report = (latest: Progress | null): void => {
        if (current.current === controller) setProgress(latest);
      };
      report(initialProgress);
      const result = await work(controller.signal, report).finally(() => report(null));
      return current.current === controller ? result : null;
    },
    [cancel]
  );

  return { progress, start, cancel };
}
