/**
 * Wraps `work` so that its runs never overlap. All calls made before a run begins share that run,
 * so each call resolves after a run that began later than the call.
 */
export function coalesceCalls<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | undefined;
  return () => {
    if (waiting) return waiting;
    waiting = last.then(() => {
      waiting = undefined;
      return work();
    });
    last = waiting.catch(() => undefined);
    return waiting;
  };
}
