import { withStorageLock } from './tabs';

let last: Promise<unknown> = Promise.resolve();

/** Runs storage work one task at a time, in the order asked. A task must not wait for another. */
export function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = last.then(() => withStorageLock(task));
  last = result.catch(() => undefined);
  return result;
}
