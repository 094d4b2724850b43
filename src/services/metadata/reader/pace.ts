import { timeSlices } from '../../timeSlices';

/** Work written as a generator, which yields wherever it may be put aside for a moment. */
export type Steps<Result = void> = Generator<void, Result, void>;

/** Runs the steps without holding the thread, and gives up once `signal` aborts. */
export async function pace<Result>(steps: Steps<Result>, signal?: AbortSignal): Promise<Result> {
  const slices = timeSlices();
  for (;;) {
    if (signal?.aborted) throw signal.reason ?? new Error('Aborted');
    const step = steps.next();
    if (step.done) return step.value;
    if (slices.due()) await slices.rest();
  }
}
