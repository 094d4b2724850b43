import type { Steps } from '@/domain/utils/steps';
import { timeSlices } from './timeSlices';

/** Runs the steps in time slices, and rejects once `signal` aborts. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  signal?: AbortSignal
): Promise<Result> {
  const slices = timeSlices();
  for (;;) {
    if (signal?.aborted) throw signal.reason ?? new Error('Aborted');
    const step = steps.next();
    if (step.done) return step.value;
    if (slices.shouldYield()) await slices.yieldThread();
  }
}
