import type { WatchedJob } from '../files/types';
import { timeSlices } from '../scheduling/timeSlices';

/**
 * Await it between small steps. It yields to the UI when due, and throws once the job is cancelled.
 */
export type Checkpoint = () => Promise<void>;

export function createCheckpoint({ signal }: WatchedJob): Checkpoint {
  const slices = timeSlices();
  return async () => {
    if (slices.shouldYield()) await slices.yieldThread();
    if (signal.aborted) throw new Error('Cancelled');
  };
}
