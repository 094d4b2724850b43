import { takeStorageTurn } from './tabs';

let last: Promise<unknown> = Promise.resolve();

/** Runs storage work one task at a time, in the order asked. A task must not wait for another. */
export function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = last.then(() => takeStorageTurn(task));
  last = result.catch(() => undefined);
  return result;
}
