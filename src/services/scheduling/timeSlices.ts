const SLICE_MS = 12;

let onScreen = true;
const watchers = new Set<(onScreen: boolean) => void>();
const resting = new Set<() => void>();

/** Android stops all timers while the app is in the background, so work then goes on unrested. */
export function noteOnScreen(now: boolean): void {
  onScreen = now;
  if (!now) resting.forEach((resume) => resume());
  watchers.forEach((watcher) => watcher(now));
}

/** Reports whether the app is on screen, now and later, until the returned function is called. */
export function watchOnScreen(watcher: (onScreen: boolean) => void): () => void {
  watchers.add(watcher);
  watcher(onScreen);
  return () => void watchers.delete(watcher);
}

export function untilOnScreen(): Promise<void> {
  if (onScreen) return Promise.resolve();
  return new Promise((resolve) => {
    const stop = watchOnScreen((back) => back && resolve(stop()));
  });
}

function nextTurn(): Promise<void> {
  return new Promise((resolve) => {
    const resume = (): void => {
      resting.delete(resume);
      resolve();
    };
    resting.add(resume);
    setTimeout(resume, 0);
  });
}

/**
 * Shares the thread during long work. Call `due` between small steps, and await `rest` when it
 * says so; touches and drawing get their turn meanwhile.
 */
export function timeSlices(): { due: () => boolean; rest: () => Promise<void> } {
  let started = Date.now();
  return {
    due: () => Date.now() - started >= SLICE_MS,
    rest: async () => {
      if (onScreen) await nextTurn();
      started = Date.now();
    },
  };
}

/** Does work that cannot be sliced, and rests afterwards if it took a slice or more. */
export async function restAfterLongWork<Result>(work: () => Result): Promise<Result> {
  const slices = timeSlices();
  const result = work();
  if (slices.due()) await slices.rest();
  return result;
}
