const SLICE_MS = 12;

let inForeground = true;
const watchers = new Set<(inForeground: boolean) => void>();
const waiting = new Set<() => void>();

/** Android stops all timers while the app is in the background, so work there never yields. */
export function setForeground(now: boolean): void {
  inForeground = now;
  if (!now) waiting.forEach((resume) => resume());
  watchers.forEach((watcher) => watcher(now));
}

/** Reports whether the app is in the foreground, now and later, until the returned function is called. */
export function watchForeground(watcher: (inForeground: boolean) => void): () => void {
  watchers.add(watcher);
  watcher(inForeground);
  return () => void watchers.delete(watcher);
}

export function untilForeground(): Promise<void> {
  if (inForeground) return Promise.resolve();
  return new Promise((resolve) => {
    const stop = watchForeground((back) => back && resolve(stop()));
  });
}

function nextTask(): Promise<void> {
  return new Promise((resolve) => {
    const resume = (): void => {
      waiting.delete(resume);
      resolve();
    };
    waiting.add(resume);
    setTimeout(resume, 0);
  });
}

/**
 * Keeps touches and drawing responsive during long work. Call `shouldYield` between small steps,
 * and await `yieldThread` when it returns true.
 */
export function timeSlices(): { shouldYield: () => boolean; yieldThread: () => Promise<void> } {
  let started = Date.now();
  return {
    shouldYield: () => Date.now() - started >= SLICE_MS,
    yieldThread: async () => {
      if (inForeground) await nextTask();
      started = Date.now();
    },
  };
}

/** Does work that cannot be sliced, and yields the thread afterwards if it took a slice or more. */
export async function yieldAfterLongWork<Result>(work: () => Result): Promise<Result> {
  const slices = timeSlices();
  const result = work();
  if (slices.shouldYield()) await slices.yieldThread();
  return result;
}
